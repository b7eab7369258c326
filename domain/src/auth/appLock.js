import { MINUTE_MS } from "../calendar/index.js";

const LOCK_TIMEOUT_MS = MINUTE_MS;

/** Returns true after LOCK_TIMEOUT_MS in the background, or when the clock was set back meanwhile. */
export function isLockDue({ backgroundedAtMs, nowMs }) {
  const elapsedMs = nowMs - backgroundedAtMs;
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}
