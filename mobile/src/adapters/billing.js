import { fetchSubscription } from "../services/planService";

export const billing = { getStatus: fetchSubscription };
