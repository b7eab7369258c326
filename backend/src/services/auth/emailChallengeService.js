// A challenge proves control of an e-mail address with a 6-digit code.
// challengeType: { purpose, isEligible(database, email), createCodeEmail(code), createIneligibleEmail() }
// An ineligible address gets an explanation instead of a code, and the API responses are identical.
import { createHmac, randomInt, timingSafeEqual } from "node:crypto";
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODE_LOCKOUT_MS,
  CODE_RESEND_DELAY_MS,
  MAX_CODE_ATTEMPTS,
} from "@bideworth/domain/auth";
import { addMilliseconds, DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { sendEmail } from "../../emails/sendEmail.js";
import {
  deleteChallenge,
  deleteChallengesSentBefore,
  findChallengeForUpdate,
  upsertChallenge,
} from "../../repositories/auth/emailChallengeRepository.js";
import { createToken, hashToken } from "../../utils/tokens.js";
import { consumeRateLimit, createRetryError } from "./rateLimitService.js";

const CHALLENGE_RETENTION_MS = DAY_MS;
const CODES_PER_EMAIL = { name: "codes_per_email", maxAttempts: 8, windowMs: HOUR_MS };
const CODES_PER_IP_ADDRESS = { name: "codes_per_ip_address", maxAttempts: 300, windowMs: HOUR_MS };

/** The key is the challenge token, which is not stored, so a stored hash cannot be brute-forced. */
function hashCode(token, code) {
  return createHmac("sha256", token).update(code).digest();
}

function createLockoutError(remainingMs) {
  return createRetryError(
    "code_locked",
    `Challenge is locked after ${MAX_CODE_ATTEMPTS} incorrect codes`,
    remainingMs,
  );
}

async function loadUnlockedChallenge({ database, clock }, { purpose }, token) {
  const challenge = await findChallengeForUpdate(database, {
    tokenHash: hashToken(token),
    purpose,
  });
  if (!challenge) throw new AppError("challenge_expired", `Token matches no ${purpose} challenge`);
  const now = clock.getNow();
  if (challenge.lockedUntil > now) throw createLockoutError(challenge.lockedUntil - now);
  return challenge;
}

async function issueCode(dependencies, challengeType, { token, challenge, ipAddress }) {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, CODES_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(dependencies, CODES_PER_EMAIL, challenge.email);

  const isEligible = await challengeType.isEligible(database, challenge.email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const content = isEligible
    ? challengeType.createCodeEmail(code)
    : challengeType.createIneligibleEmail();
  await sendEmail(dependencies, challenge.email, content);
  await upsertChallenge(database, {
    ...challenge,
    codeHash: isEligible ? hashCode(token, code) : null,
    codeSentAt: clock.getNow(),
  });
}

/** Stores a failed attempt and returns the error to throw once the transaction has committed. */
async function recordFailedAttempt({ database, clock }, challenge) {
  const failedAttemptCount = challenge.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_CODE_ATTEMPTS) {
    await upsertChallenge(database, { ...challenge, failedAttemptCount });
    return new AppError("code_incorrect", "code does not match", {
      remainingAttemptCount: MAX_CODE_ATTEMPTS - failedAttemptCount,
    });
  }
  const lockedUntil = addMilliseconds(clock.getNow(), CODE_LOCKOUT_MS);
  await upsertChallenge(database, {
    ...challenge,
    failedAttemptCount: 0,
    codeHash: null,
    lockedUntil,
  });
  return createLockoutError(CODE_LOCKOUT_MS);
}

/** Sends the first code and returns the challenge's token. `fields` are stored with the challenge. */
export async function startChallenge(dependencies, challengeType, { ipAddress, ...fields }) {
  const token = createToken();
  const challenge = {
    ...fields,
    tokenHash: hashToken(token),
    purpose: challengeType.purpose,
    failedAttemptCount: 0,
  };
  await issueCode(dependencies, challengeType, { token, challenge, ipAddress });
  return token;
}

/** Replaces the code. With a different `email`, the challenge moves to that address without delay. */
export async function resendCode(dependencies, challengeType, { token, email, ipAddress }) {
  await runInTransaction(dependencies.database, async (database) => {
    const transactionDependencies = { ...dependencies, database };
    const challenge = await loadUnlockedChallenge(transactionDependencies, challengeType, token);
    const recipient = email ?? challenge.email;
    const remainingDelayMs =
      CODE_RESEND_DELAY_MS - (dependencies.clock.getNow() - challenge.codeSentAt);
    if (recipient === challenge.email && remainingDelayMs > 0) {
      throw createRetryError(
        "resend_too_soon",
        `Resend is allowed in ${remainingDelayMs} ms`,
        remainingDelayMs,
      );
    }
    await issueCode(transactionDependencies, challengeType, {
      token,
      challenge: { ...challenge, email: recipient },
      ipAddress,
    });
  });
}

/**
 * Checks code. On success, deletes the challenge and returns the result of
 * `onConfirmed(transactionDependencies, challenge)`, which runs in the same transaction.
 */
export async function confirmChallenge(dependencies, challengeType, { token, code, onConfirmed }) {
  const { result, error } = await runInTransaction(dependencies.database, async (database) => {
    const transactionDependencies = { ...dependencies, database };
    const challenge = await loadUnlockedChallenge(transactionDependencies, challengeType, token);
    if (dependencies.clock.getNow() - challenge.codeSentAt >= CODE_LIFETIME_MS) {
      throw new AppError("code_expired", `code is older than CODE_LIFETIME_MS ${CODE_LIFETIME_MS}`);
    }
    if (!challenge.codeHash || !timingSafeEqual(challenge.codeHash, hashCode(token, code))) {
      return { error: await recordFailedAttempt(transactionDependencies, challenge) };
    }
    await deleteChallenge(database, challenge.tokenHash);
    return { result: await onConfirmed(transactionDependencies, challenge) };
  });
  if (error) throw error;
  return result;
}

export async function deleteExpiredChallenges({ database, clock }) {
  await deleteChallengesSentBefore(
    database,
    addMilliseconds(clock.getNow(), -CHALLENGE_RETENTION_MS),
  );
}
