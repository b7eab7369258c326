import { SECOND_MS } from "@bideworth/domain/calendar";
import { runInWorker } from "../../utils/workerPool.js";

const SUMMARY_TASK = {
  moduleUrl: new URL("./summarizeAttachment.js", import.meta.url),
  exportName: "summarizeAttachment",
  timeoutMs: 30 * SECOND_MS,
};

/** Runs summarizeAttachment off the main thread, which a long statement would block. */
export function summarizeInWorker(input) {
  return runInWorker({ ...SUMMARY_TASK, input });
}
