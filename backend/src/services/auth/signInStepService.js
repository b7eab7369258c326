// The first step of a sign-in is the password, or the e-mailed code of a password reset.
// A reset carries newPasswordHash, which takes effect only when the last step succeeds.
import { addMilliseconds, MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { findTwoStepStatus } from "../../repositories/auth/authenticatorRepository.js";
import {
  deleteTwoStepChallenge,
  deleteTwoStepChallengesExpiredBefore,
  findTwoStepChallenge,
  insertTwoStepChallenge,
} from "../../repositories/auth/twoStepChallengeRepository.js";
import { lockUser } from "../../repositories/auth/userRepository.js";
import { createToken, hashToken } from "../../utils/tokens.js";
import { runCodeAttempt } from "./codeLockoutService.js";
import { replacePassword } from "./passwordService.js";
import { enqueueSecurityNotice } from "./securityNoticeService.js";
import { createSession } from "./sessionService.js";
import { redeemTwoStepCode } from "./twoStepCodeService.js";

// Longer than a lockout, so that the user can wait one out on the same screen.
const TWO_STEP_TIMEOUT_MS = 20 * MINUTE_MS;

async function finishSignIn(transaction, { userId, newPasswordHash, deviceName }) {
  if (newPasswordHash)
    await replacePassword(transaction, { userId, passwordHash: newPasswordHash });
  return createSession(transaction, { userId, deviceName });
}

/** Returns a session, or `{ twoStepToken }` for completeSecondStep. Needs runUserTransaction. */
export async function completeFirstStep(transaction, { userId, newPasswordHash, deviceName }) {
  const { database, clock } = transaction;
  const { twoStepOn } = await findTwoStepStatus(database, userId);
  if (!twoStepOn) return finishSignIn(transaction, { userId, newPasswordHash, deviceName });

  const twoStepToken = createToken();
  await insertTwoStepChallenge(database, {
    tokenHash: hashToken(twoStepToken),
    userId,
    newPasswordHash,
    expiresAt: addMilliseconds(clock.getNow(), TWO_STEP_TIMEOUT_MS),
  });
  return { twoStepToken };
}

async function loadChallenge({ database, clock }, tokenHash) {
  const challenge = await findTwoStepChallenge(database, { tokenHash, now: clock.getNow() });
  if (!challenge) throw new AppError("challenge_expired", "twoStepToken matches no challenge");
  return challenge;
}

export async function completeSecondStep(dependencies, { twoStepToken, code, deviceName }) {
  const tokenHash = hashToken(twoStepToken);
  const { userId } = await loadChallenge(dependencies, tokenHash);

  return runCodeAttempt(dependencies, {
    subjects: [`two_step:${userId}`],
    async redeemCode(transaction) {
      await lockUser(transaction.database, userId);
      // Another request may have ended the challenge while this one waited for the lock.
      const { newPasswordHash } = await loadChallenge(transaction, tokenHash);
      if (!(await redeemTwoStepCode(transaction, { userId, code }))) return null;
      await deleteTwoStepChallenge(transaction.database, tokenHash);
      return finishSignIn(transaction, { userId, newPasswordHash, deviceName });
    },
    onLockout: (transaction) =>
      enqueueSecurityNotice(transaction, { userId, type: "two_step_locked" }),
  });
}

export async function deleteExpiredTwoStepChallenges({ database, clock }) {
  await deleteTwoStepChallengesExpiredBefore(database, clock.getNow());
}
