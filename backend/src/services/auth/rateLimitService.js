import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  deleteAttemptCount,
  deleteAttemptCountsExpiredBefore,
  incrementAttemptCount,
} from "../../repositories/auth/rateLimitRepository.js";
import { hashToken } from "../../utils/tokens.js";

// rateLimit: { name, maxAttempts, windowMs }. subject is what is limited, such as an IP address.

function getRateLimitKey(rateLimit, subject) {
  return `${rateLimit.name}:${hashToken(subject).toString("base64url")}`;
}

export function createRetryError(code, message, remainingMs) {
  return new AppError(code, message, { retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS) });
}

/** Counts one attempt, and throws rate_limited when it is over the limit. */
export async function consumeRateLimit({ database }, rateLimit, subject) {
  const { name, maxAttempts, windowMs } = rateLimit;
  const { attemptCount, remainingMs } = await incrementAttemptCount(database, {
    key: getRateLimitKey(rateLimit, subject),
    maxAttempts,
    windowSeconds: windowMs / SECOND_MS,
  });
  if (attemptCount > maxAttempts) {
    throw createRetryError(
      "rate_limited",
      `Rate limit ${name} exceeds maxAttempts ${maxAttempts}`,
      remainingMs,
    );
  }
}

export async function resetRateLimit({ database }, rateLimit, subject) {
  await deleteAttemptCount(database, getRateLimitKey(rateLimit, subject));
}

export async function deleteExpiredRateLimits({ database, clock }) {
  await deleteAttemptCountsExpiredBefore(database, clock.getNow());
}
