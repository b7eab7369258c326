import { RateLimiterPostgres } from "rate-limiter-flexible";

/** Counts one attempt for key. Returns the count in the current window and the time until it ends. */
export async function incrementAttemptCount(database, { key, maxAttempts, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: "",
    points: maxAttempts,
    duration: windowSeconds,
  });
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  return { attemptCount: consumedPoints, remainingMs: msBeforeNext };
}

export async function deleteAttemptCount(database, key) {
  await database.query("DELETE FROM rate_limits WHERE key = $1", [key]);
}

export async function deleteAttemptCountsExpiredBefore(database, cutoffTime) {
  await database.query("DELETE FROM rate_limits WHERE expire < $1", [cutoffTime.getTime()]);
}
