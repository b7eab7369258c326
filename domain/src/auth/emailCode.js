import { z } from "zod";
import { MINUTE_MS } from "../calendar/index.js";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = MINUTE_MS;
export const CODE_LOCKOUT_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;

/** Returns the digits of a code that was typed or pasted with spaces or dashes. */
export function extractDigits(text) {
  return text.replace(/\D/g, "");
}

export const codeSchema = z
  .string()
  .max(32)
  .transform(extractDigits)
  .pipe(z.string().length(CODE_LENGTH));
