// Creates and redeems the codes of the second step. `transaction` must hold the lockUser lock.
import { createHmac, randomInt } from "node:crypto";
import {
  formatRecoveryCode,
  RECOVERY_CODE_ALPHABET,
  RECOVERY_CODE_LENGTH,
} from "@bideworth/domain/auth";
import { DAY_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { TOTP } from "otpauth";
import {
  deleteRecoveryCode,
  findAuthenticator,
  replaceRecoveryCodes,
  updateAuthenticator,
} from "../../repositories/auth/authenticatorRepository.js";
import { decryptJson } from "../../utils/encryption.js";
import { consumeRateLimit, resetRateLimit } from "./rateLimitService.js";
import { enqueueSecurityNotice } from "./securityNoticeService.js";

const RECOVERY_CODE_COUNT = 10;
const CLOCK_DRIFT_PERIOD_COUNT = 1;
// Lockouts alone would allow 720 guesses a day. Recovery codes are exempt, so the owner can get in.
const TOTP_FAILURES_PER_USER = {
  name: "totp_failures_per_user",
  maxAttempts: 25,
  windowMs: DAY_MS,
};

async function loadAuthenticator({ config, database }, userId) {
  const authenticator = await findAuthenticator(database, userId);
  if (!authenticator) throw new AppError("two_step_off", `userId ${userId} has no authenticator`);
  return {
    ...authenticator,
    secret: decryptJson(config.encryptionKey, authenticator.encryptedSecret),
  };
}

/** The key is encrypted at rest, so a copy of the database cannot be used to search for codes. */
function hashRecoveryCode(secret, code) {
  return createHmac("sha256", secret).update(code).digest();
}

function createRecoveryCode() {
  const pickCharacter = () => RECOVERY_CODE_ALPHABET[randomInt(RECOVERY_CODE_ALPHABET.length)];
  return Array.from({ length: RECOVERY_CODE_LENGTH }, pickCharacter).join("");
}

/** Replaces the user's recovery codes and returns `{ recoveryCodes }`. */
export async function issueRecoveryCodes(transaction, { userId }) {
  const { secret } = await loadAuthenticator(transaction, userId);
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, createRecoveryCode);
  const codeHashes = codes.map((code) => hashRecoveryCode(secret, code));
  await replaceRecoveryCodes(transaction.database, { userId, codeHashes });
  return { recoveryCodes: codes.map(formatRecoveryCode) };
}

async function redeemRecoveryCode(transaction, { userId, secret }, code) {
  const codeHash = hashRecoveryCode(secret, code);
  if (!(await deleteRecoveryCode(transaction.database, { userId, codeHash }))) return false;
  await enqueueSecurityNotice(transaction, { userId, type: "recovery_code_used" });
  return true;
}

async function redeemTotpCode(transaction, { userId, secret, lastUsedCounter }, code) {
  await consumeRateLimit(transaction, TOTP_FAILURES_PER_USER, userId);
  const totp = new TOTP({ secret });
  const timestamp = transaction.clock.getNow().getTime();
  const counterOffset = totp.validate({
    token: code,
    timestamp,
    window: CLOCK_DRIFT_PERIOD_COUNT,
    afterCounter: lastUsedCounter,
  });
  if (counterOffset === null) return false;

  await updateAuthenticator(transaction.database, {
    userId,
    lastUsedCounter: totp.counter({ timestamp }) + counterOffset,
  });
  await resetRateLimit(transaction, TOTP_FAILURES_PER_USER, userId);
  return true;
}

/** Returns true when code is an unused authenticator or recovery code, and marks it as used. */
export async function redeemTwoStepCode(transaction, { userId, code }) {
  const redeemCode = code.length === RECOVERY_CODE_LENGTH ? redeemRecoveryCode : redeemTotpCode;
  return redeemCode(transaction, await loadAuthenticator(transaction, userId), code);
}
