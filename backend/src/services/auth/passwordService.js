import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { hash, verify } from "@node-rs/argon2";
import { deleteChallengesForEmail } from "../../repositories/auth/emailChallengeRepository.js";
import { deleteUserTwoStepChallenges } from "../../repositories/auth/twoStepChallengeRepository.js";
import { findCredentials, updatePasswordHash } from "../../repositories/auth/userRepository.js";
import { runUserTransaction } from "./authTransaction.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimitService.js";
import { enqueueSecurityNotice } from "./securityNoticeService.js";
import { revokeUserSessions } from "./sessionService.js";

// Separate from the login limit, so that a stranger cannot keep a signed-in user out.
const PASSWORD_CHECKS_PER_USER = {
  name: "password_checks_per_user",
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

/** Asks a signed-in user for their password again. Throws password_incorrect. */
export async function assertPassword(dependencies, { userId, password }) {
  await consumeRateLimit(dependencies, PASSWORD_CHECKS_PER_USER, userId);
  const { passwordHash } = await findCredentials(dependencies.database, userId);
  if (!(await verify(passwordHash, password))) {
    throw new AppError("password_incorrect", `password does not match userId ${userId}`);
  }
  await resetRateLimit(dependencies, PASSWORD_CHECKS_PER_USER, userId);
}

/** Stores passwordHash and ends everything that began under the old password. Needs a transaction. */
export async function replacePassword(transaction, { userId, passwordHash, exceptSessionId }) {
  const { database } = transaction;
  const { email } = await findCredentials(database, userId);
  await updatePasswordHash(database, { userId, passwordHash });
  await deleteChallengesForEmail(database, email);
  await deleteUserTwoStepChallenges(database, userId);
  await revokeUserSessions(transaction, { userId, exceptSessionId });
  await resetRateLimit(transaction, PASSWORD_CHECKS_PER_USER, userId);
  await enqueueSecurityNotice(transaction, { email, type: "password_changed" });
}

export async function changePassword(dependencies, { userId, sessionId, password, newPassword }) {
  await assertPassword(dependencies, { userId, password });
  const passwordHash = await hash(newPassword);
  await runUserTransaction(dependencies, userId, (transaction) =>
    replacePassword(transaction, { userId, passwordHash, exceptSessionId: sessionId }),
  );
}
