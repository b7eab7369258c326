import { ADVISOR_JOBS } from "./advisorJobs.js";
import { ALERT_JOBS } from "./alertJobs.js";
import { AUTH_JOBS } from "./authJobs.js";
import { MONEY_JOBS } from "./moneyJobs.js";
import { PLAN_JOBS } from "./planJobs.js";
import { VAULT_JOBS } from "./vaultJobs.js";

/** job: `{ name, run(dependencies, payload), schedule? }`. `schedule` is a cron expression in UTC. */
export const JOBS = [
  ...ADVISOR_JOBS,
  ...ALERT_JOBS,
  ...AUTH_JOBS,
  ...MONEY_JOBS,
  ...PLAN_JOBS,
  ...VAULT_JOBS,
];
