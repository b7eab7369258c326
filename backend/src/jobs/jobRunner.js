import { parseCronItems, run } from "graphile-worker";
import { createWorkerLogger } from "../utils/logger.js";
import { JOBS } from "./index.js";

const JOB_CONCURRENCY = 4;
const MAX_SCHEDULED_ATTEMPTS = 3;

/** Starts the worker. Each scheduled job also runs once at start-up, which covers any downtime. */
export async function startJobRunner(dependencies, { hasSchedules }) {
  const cronItems = JOBS.filter((job) => hasSchedules && job.schedule).map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { jobKey: job.name, maxAttempts: MAX_SCHEDULED_ATTEMPTS },
  }));
  const runner = await run({
    pgPool: dependencies.database,
    logger: createWorkerLogger(dependencies.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload) => job.run(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { task, options } of cronItems) await runner.addJob(task, {}, options);
  return runner;
}
