import { Logger } from "graphile-worker";
import { pino } from "pino";

/** Keeps an error's type, code and stack frames. Its message and fields can hold personal data. */
function serializeError(error) {
  const stackFrames = String(error?.stack)
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return { type: error?.name, code: error?.code, stack: stackFrames.join("\n") };
}

/** Returns a JSON logger. Pass errors under the `error` key. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Forwards graphile-worker's warnings and errors without their text, which quotes error messages. */
export function createWorkerLogger(logger) {
  return new Logger((scope) => (level, _message, metadata) => {
    if (level !== "error" && level !== "warning") return;
    logger.warn(
      { error: metadata?.error, jobName: metadata?.job?.task_identifier, scope: scope.label },
      "job queue error",
    );
  });
}
