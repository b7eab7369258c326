import { z } from "zod";

/** Maps each alert type to the link target that it opens unless the sender names another. */
export const DEFAULT_ALERT_TARGETS = {
  reconnect: "accounts",
  unexpected_charge: "transactions",
  advisor_message: "advisor",
  task: "advisor",
  residency_limit: "residency",
  checkup: "checkup",
};

export const ALERT_TYPES = Object.keys(DEFAULT_ALERT_TARGETS);

/** `{ [type]: enabled }` for any of the types. */
export const alertPreferencesSchema = z.partialRecord(z.enum(ALERT_TYPES), z.boolean());
