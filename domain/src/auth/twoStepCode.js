import { z } from "zod";
import { CODE_LENGTH } from "./emailCode.js";

/** Crockford's base 32, which has no I, L, O or U. */
export const RECOVERY_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const RECOVERY_CODE_LENGTH = 10;

export function formatRecoveryCode(code) {
  const groupLength = RECOVERY_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Removes separators and case, and reads look-alike letters as the digits that they resemble. */
function normalizeCode(text) {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** An authenticator code or a recovery code. Their lengths tell them apart. */
export const twoStepCodeSchema = z
  .string()
  .max(32)
  .transform(normalizeCode)
  .refine(
    (code) => [CODE_LENGTH, RECOVERY_CODE_LENGTH].includes(code.length),
    `Expected ${CODE_LENGTH} digits or a recovery code of ${RECOVERY_CODE_LENGTH} characters`,
  );
