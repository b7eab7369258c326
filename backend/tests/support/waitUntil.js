import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;

/** Polls getValue and returns its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = 20000 } = {}) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within timeoutMs ${timeoutMs}`);
}
