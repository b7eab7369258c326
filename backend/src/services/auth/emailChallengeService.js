// A challenge proves control of an e-mail address with a 6-digit code.
// challengeType: { purpose, needsRegisteredEmail, createCodeEmail(code, config), createIneligibleEmail() }
// An ineligible address gets an explanation instead of a code, and the API responses are identical.
import { createHmac, randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MS, CODE_RESEND_DELAY_MS } from "@bideworth/domain/auth";
import { addMilliseconds, DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { hash } from "@node-rs/argon2";
import { sendEmail } from "../../emails/sendEmail.js";
import {
  deleteChallengesSentBefore,
  deleteMatchingChallenge,
  findChallengeForUpdate,
  insertChallenge,
  updateChallengeCode,
} from "../../repositories/auth/emailChallengeRepository.js";
import { findCredentialsByEmail } from "../../repositories/auth/userRepository.js";
import { getNetworkKey } from "../../utils/networkKey.js";
import { createToken, hashToken } from "../../utils/tokens.js";
import { runAuthTransaction } from "./authTransaction.js";
import { assertNotLocked, runCodeAttempt } from "./codeLockoutService.js";
import { consumeRateLimit, createRetryError } from "./rateLimitService.js";

const CHALLENGE_RETENTION_MS = DAY_MS;
const HOURLY_CODES_PER_EMAIL = {
  name: "hourly_codes_per_email",
  maxAttempts: 8,
  windowMs: HOUR_MS,
};
const DAILY_CODES_PER_EMAIL = { name: "daily_codes_per_email", maxAttempts: 20, windowMs: DAY_MS };
const CODES_PER_NETWORK = { name: "codes_per_network", maxAttempts: 300, windowMs: HOUR_MS };

/** The key is the challenge token, which is not stored, so a stored hash cannot be brute-forced. */
function hashCode(token, code) {
  return createHmac("sha256", token).update(code).digest();
}

/** The count follows both the challenge to another address and the address to another challenge. */
function getLockoutSubjects(token, { purpose, email }) {
  return [token, `${purpose}:${email}`];
}

async function loadUnlockedChallenge(dependencies, { purpose }, { token, userId }) {
  const challenge = await findChallengeForUpdate(dependencies.database, {
    tokenHash: hashToken(token),
    purpose,
    userId,
  });
  if (!challenge) throw new AppError("challenge_expired", `Token matches no ${purpose} challenge`);
  await assertNotLocked(dependencies, getLockoutSubjects(token, challenge));
  return challenge;
}

/** Returns a new code's e-mail `content` and the `codeFields` to store. */
async function issueCode(dependencies, challengeType, { token, email, ipAddress }) {
  const { config, database, clock } = dependencies;
  const { purpose, needsRegisteredEmail, createCodeEmail, createIneligibleEmail } = challengeType;
  await assertNotLocked(dependencies, getLockoutSubjects(token, { purpose, email }));
  await consumeRateLimit(dependencies, CODES_PER_NETWORK, getNetworkKey(ipAddress));
  await consumeRateLimit(dependencies, HOURLY_CODES_PER_EMAIL, email);
  await consumeRateLimit(dependencies, DAILY_CODES_PER_EMAIL, email);

  const isRegistered = (await findCredentialsByEmail(database, email)) !== null;
  const isEligible = isRegistered === needsRegisteredEmail;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  return {
    content: isEligible ? createCodeEmail(code, config) : createIneligibleEmail(),
    codeFields: {
      tokenHash: hashToken(token),
      email,
      codeHash: isEligible ? hashCode(token, code) : null,
      codeSentAt: clock.getNow(),
    },
  };
}

function assertResendAllowed({ clock }, challenge) {
  const remainingMs = CODE_RESEND_DELAY_MS - (clock.getNow() - challenge.codeSentAt);
  if (remainingMs > 0) {
    throw createRetryError(
      "resend_too_soon",
      `Resend is allowed in ${remainingMs} ms`,
      remainingMs,
    );
  }
}

/** Sends the first code and returns the challenge's token. userId and password's hash are stored with it. */
export async function startChallenge(
  dependencies,
  challengeType,
  { email, userId, password, ipAddress },
) {
  const { purpose } = challengeType;
  const token = createToken();
  const { content, codeFields } = await issueCode(dependencies, challengeType, {
    token,
    email,
    ipAddress,
  });
  // Hashing is expensive, so it comes after the rate limits of issueCode.
  const passwordHash = password && (await hash(password));
  await sendEmail(dependencies, email, content);
  await insertChallenge(dependencies.database, { ...codeFields, purpose, userId, passwordHash });
  return token;
}

/** Replaces the code. With a different `email`, the challenge moves to that address without delay. */
export async function resendCode(dependencies, challengeType, { token, userId, email, ipAddress }) {
  const { previousChallenge, content, codeFields } = await runAuthTransaction(
    dependencies,
    async (transaction) => {
      const challenge = await loadUnlockedChallenge(transaction, challengeType, { token, userId });
      const recipient = email ?? challenge.email;
      if (recipient === challenge.email) assertResendAllowed(transaction, challenge);
      const issuedCode = await issueCode(transaction, challengeType, {
        token,
        email: recipient,
        ipAddress,
      });
      await updateChallengeCode(transaction.database, issuedCode.codeFields);
      return { ...issuedCode, previousChallenge: challenge };
    },
  );

  // Delivery is outside the transaction, so a slow mail server holds no database connection.
  try {
    await sendEmail(dependencies, codeFields.email, content);
  } catch (error) {
    await updateChallengeCode(dependencies.database, previousChallenge);
    throw error;
  }
}

/** Checks code, then deletes the challenge and returns it. A code never outlives a lockout. */
export async function confirmChallenge(dependencies, challengeType, { token, userId, code }) {
  const challenge = await loadUnlockedChallenge(dependencies, challengeType, { token, userId });
  if (dependencies.clock.getNow() - challenge.codeSentAt >= CODE_LIFETIME_MS) {
    throw new AppError("code_expired", `code is older than CODE_LIFETIME_MS ${CODE_LIFETIME_MS}`);
  }
  await runCodeAttempt(dependencies, {
    subjects: getLockoutSubjects(token, challenge),
    redeemCode: ({ database }) =>
      deleteMatchingChallenge(database, { ...challenge, codeHash: hashCode(token, code) }),
  });
  return challenge;
}

export async function deleteExpiredChallenges({ database, clock }) {
  await deleteChallengesSentBefore(
    database,
    addMilliseconds(clock.getNow(), -CHALLENGE_RETENTION_MS),
  );
}
