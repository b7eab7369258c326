import { AUTH_JOBS } from "./authJobs.js";
import { MONEY_JOBS } from "./moneyJobs.js";

/** job: `{ name, run(dependencies, payload), schedule? }`. `schedule` is a cron expression in UTC. */
export const JOBS = [...AUTH_JOBS, ...MONEY_JOBS];
