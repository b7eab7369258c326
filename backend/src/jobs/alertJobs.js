import { deliverAlert } from "../services/settings/alertDeliveryService.js";
import { DELIVER_ALERT_JOB } from "../services/settings/alertService.js";

export const ALERT_JOBS = [{ name: DELIVER_ALERT_JOB, run: deliverAlert }];
