// Limits guessing for every kind of code. `subjects` are strings that name what is being guessed
// at. An incorrect code counts against all of them, and any locked one blocks the attempt.
import { CODE_LOCKOUT_MS, MAX_CODE_ATTEMPTS } from "@bideworth/domain/auth";
import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  deleteLockouts,
  deleteLockoutsAttemptedBefore,
  listLockouts,
  updateLockouts,
  upsertLockouts,
} from "../../repositories/auth/codeLockoutRepository.js";
import { hashToken } from "../../utils/tokens.js";
import { runAuthTransaction } from "./authTransaction.js";
import { createRetryError } from "./rateLimitService.js";

const LOCKOUT_RETENTION_MS = DAY_MS;

function createLockoutError(remainingMs) {
  return createRetryError(
    "code_locked",
    `Code entry is locked after ${MAX_CODE_ATTEMPTS} incorrect codes`,
    remainingMs,
  );
}

function throwIfLocked(lockouts, now) {
  const activeLockout = lockouts.find((lockout) => lockout.lockedUntil > now);
  if (activeLockout) throw createLockoutError(activeLockout.lockedUntil - now);
}

/** Stores a failed attempt and returns the error to throw once the transaction has committed. */
async function recordFailedAttempt({ database, clock }, lockouts) {
  const subjectHashes = lockouts.map((lockout) => lockout.subjectHash);
  const failedAttemptCount = Math.max(...lockouts.map((lockout) => lockout.failedAttemptCount)) + 1;
  if (failedAttemptCount < MAX_CODE_ATTEMPTS) {
    await updateLockouts(database, { subjectHashes, failedAttemptCount, lockedUntil: null });
    return new AppError("code_incorrect", "code does not match", {
      remainingAttemptCount: MAX_CODE_ATTEMPTS - failedAttemptCount,
    });
  }
  const lockedUntil = addMilliseconds(clock.getNow(), CODE_LOCKOUT_MS);
  await updateLockouts(database, { subjectHashes, failedAttemptCount: 0, lockedUntil });
  return createLockoutError(CODE_LOCKOUT_MS);
}

export async function assertNotLocked({ database, clock }, subjects) {
  throwIfLocked(await listLockouts(database, subjects.map(hashToken)), clock.getNow());
}

/**
 * Runs redeemCode(transactionDependencies), one attempt at a time for each subject, and returns its
 * result. A falsy result is an incorrect code. onLockout runs when that starts a lockout.
 */
export async function runCodeAttempt(dependencies, { subjects, redeemCode, onLockout }) {
  const subjectHashes = subjects.map(hashToken);
  const now = dependencies.clock.getNow();
  const outcome = await runAuthTransaction(dependencies, async (transaction) => {
    const { database } = transaction;
    const lockouts = await upsertLockouts(database, { subjectHashes, lastAttemptAt: now });
    throwIfLocked(lockouts, now);

    const result = await redeemCode(transaction);
    if (result) {
      await deleteLockouts(database, subjectHashes);
      return { result };
    }
    const error = await recordFailedAttempt(transaction, lockouts);
    if (error.code === "code_locked") await onLockout?.(transaction);
    return { error };
  });
  if (outcome.error) throw outcome.error;
  return outcome.result;
}

export async function deleteExpiredLockouts({ database, clock }) {
  await deleteLockoutsAttemptedBefore(
    database,
    addMilliseconds(clock.getNow(), -LOCKOUT_RETENTION_MS),
  );
}
