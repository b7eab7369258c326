import { EventEmitter, once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { parseCronItems, run } from "graphile-worker";
import { releasePoolJobs } from "../services/system/jobService.js";
import { createWorkerLogger } from "../utils/logger.js";
import { JOBS } from "./index.js";

const JOB_CONCURRENCY = 4;
const MAX_SCHEDULED_ATTEMPTS = 3;
const RESTART_DELAY_MS = SECOND_MS;

// Without batching, graphile-worker leaves a failure to save a job's result as an unhandled
// rejection, which ends the process. With it, the failure stops only the runner.
const WORKER_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Returns graphile-worker's runner, with the poolId under which it locks jobs. */
async function createRunner(dependencies, cronItems) {
  let poolId;
  const events = new EventEmitter().once("pool:create", ({ workerPool }) => {
    poolId = workerPool.id;
  });
  const runner = await run({
    pgPool: dependencies.database,
    logger: createWorkerLogger(dependencies.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    preset: WORKER_PRESET,
    events,
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload) => job.run(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
  return { ...runner, poolId };
}

/**
 * Runs jobs until `stop` is called, and replaces a runner that a database failure has stopped.
 * Each scheduled job also runs once at start-up, which covers any downtime.
 */
export async function startJobRunner(dependencies, { hasSchedules }) {
  const cronItems = JOBS.filter((job) => hasSchedules && job.schedule).map((job) => ({
    task: job.name,
    match: job.schedule,
    options: { jobKey: job.name, maxAttempts: MAX_SCHEDULED_ATTEMPTS },
  }));
  let runner = await createRunner(dependencies, cronItems);
  const stopController = new AbortController();

  async function replaceRunner() {
    try {
      await releasePoolJobs(dependencies, { poolId: runner.poolId });
      runner = await createRunner(dependencies, cronItems);
    } catch (error) {
      dependencies.logger.warn({ error }, "job runner restart failed");
      await delay(RESTART_DELAY_MS);
    }
  }

  async function superviseRunner() {
    const stopRequest = once(stopController.signal, "abort");
    for (;;) {
      await Promise.race([runner.promise, stopRequest]);
      if (stopController.signal.aborted) return;
      await replaceRunner();
    }
  }

  for (const { task, options } of cronItems) await runner.addJob(task, {}, options);
  const supervision = superviseRunner();
  return {
    async stop() {
      stopController.abort();
      await supervision;
      // runner.stop rejects when a failure has already stopped the runner.
      await Promise.allSettled([runner.stop(), runner.promise]);
    },
  };
}
