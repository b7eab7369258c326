import { availableParallelism } from "node:os";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import pLimit from "p-limit";
import { Piscina } from "piscina";

// Decoding one large image can take 1 GB of memory.
const MAX_THREAD_COUNT = 4;

// Idle piscina threads do not keep the process alive.
const pool = new Piscina({
  filename: new URL("./workerEntry.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
  idleTimeout: 5 * MINUTE_MS,
});
// Long tasks share half of the threads, so that short ones never wait behind them.
const limitLongTasks = pLimit(Math.ceil(pool.maxThreads / 2));

/**
 * Calls moduleUrl's exportName(input) on a worker thread. A Buffer arrives there as a Uint8Array.
 * After timeoutMs, including time in the queue, terminates the thread and throws file_too_complex.
 */
export async function runInWorker({ moduleUrl, exportName, input, timeoutMs, isLongRunning }) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const task = { moduleUrl: String(moduleUrl), exportName, input };
    const runTask = () => pool.run(task, { signal });
    const { result, appError } = await (isLongRunning ? limitLongTasks(runTask) : runTask());
    if (appError) throw new AppError(appError.code, appError.message, appError.details);
    return result;
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new AppError("file_too_complex", `${exportName} exceeded timeoutMs ${timeoutMs}`);
  }
}
