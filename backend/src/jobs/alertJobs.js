import { deliverAlert } from "../services/settings/alertDeliveryService.js";
import { DELIVER_ALERT_JOB } from "../services/settings/alertService.js";
import {
  sendCheckupAlerts,
  sendLimitWarnings,
  sendReconnectReminders,
} from "../services/settings/reminderService.js";

export const ALERT_JOBS = [
  { name: DELIVER_ALERT_JOB, run: deliverAlert },
  { name: "send_reconnect_reminders", schedule: "5 * * * *", run: sendReconnectReminders },
  { name: "send_limit_warnings", schedule: "35 * * * *", run: sendLimitWarnings },
  // At 12:00 UTC the previous UTC date has ended in every time zone, so it can count as unassigned.
  { name: "send_checkup_alerts", schedule: "0 12 * * *", run: sendCheckupAlerts },
];
