import { AppError } from "@bideworth/domain/errors";
import { TOTP } from "otpauth";
import {
  deleteAuthenticator,
  findTwoStepStatus,
  updateAuthenticator,
  upsertUnconfirmedAuthenticator,
} from "../../repositories/auth/authenticatorRepository.js";
import { findUser, lockUser } from "../../repositories/auth/userRepository.js";
import { encryptJson } from "../../utils/encryption.js";
import { runUserTransaction } from "./authTransaction.js";
import { runCodeAttempt } from "./codeLockoutService.js";
import { assertPassword } from "./passwordService.js";
import { enqueueSecurityNotice } from "./securityNoticeService.js";
import { revokeUserSessions } from "./sessionService.js";
import { issueRecoveryCodes, redeemTwoStepCode } from "./twoStepCodeService.js";

async function assertTwoStepState({ database }, { userId, isOn }) {
  const { twoStepOn } = await findTwoStepStatus(database, userId);
  if (twoStepOn !== isOn) {
    throw new AppError(
      twoStepOn ? "two_step_on" : "two_step_off",
      `Expected twoStepOn to be ${isOn}`,
    );
  }
}

/** Returns `{ secret, otpauthUrl }` for an authenticator app. Sign-in is unchanged until confirmed. */
export async function startTwoStepSetup(dependencies, { userId, password }) {
  await assertPassword(dependencies, { userId, password });
  return runUserTransaction(dependencies, userId, async (transaction) => {
    const { config, database } = transaction;
    await assertTwoStepState(transaction, { userId, isOn: false });
    const { email } = await findUser(database, userId);
    const totp = new TOTP({ issuer: "Bideworth", label: email });
    const secret = totp.secret.base32;
    await upsertUnconfirmedAuthenticator(database, {
      userId,
      encryptedSecret: encryptJson(config.encryptionKey, secret),
    });
    return { secret, otpauthUrl: totp.toString() };
  });
}

/** Turns two-step on and returns `{ recoveryCodes }`. Other sessions never passed it, so they end. */
export async function confirmTwoStepSetup(dependencies, { userId, sessionId, code }) {
  return runCodeAttempt(dependencies, {
    subjects: [`two_step_setup:${userId}`],
    async redeemCode(transaction) {
      const { database, clock } = transaction;
      await lockUser(database, userId);
      await assertTwoStepState(transaction, { userId, isOn: false });
      if (!(await redeemTwoStepCode(transaction, { userId, code }))) return null;
      await updateAuthenticator(database, { userId, confirmedAt: clock.getNow() });
      await revokeUserSessions(transaction, { userId, exceptSessionId: sessionId });
      await enqueueSecurityNotice(transaction, { userId, type: "two_step_enabled" });
      return issueRecoveryCodes(transaction, { userId });
    },
  });
}

export async function renewRecoveryCodes(dependencies, { userId, password }) {
  await assertPassword(dependencies, { userId, password });
  return runUserTransaction(dependencies, userId, async (transaction) => {
    await assertTwoStepState(transaction, { userId, isOn: true });
    await enqueueSecurityNotice(transaction, { userId, type: "recovery_codes_renewed" });
    return issueRecoveryCodes(transaction, { userId });
  });
}

export async function disableTwoStep(dependencies, { userId, password }) {
  await assertPassword(dependencies, { userId, password });
  await runUserTransaction(dependencies, userId, async (transaction) => {
    await assertTwoStepState(transaction, { userId, isOn: true });
    await deleteAuthenticator(transaction.database, userId);
    await enqueueSecurityNotice(transaction, { userId, type: "two_step_disabled" });
  });
}
