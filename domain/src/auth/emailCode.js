import { z } from "zod";
import { MINUTE_MS } from "../calendar/index.js";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = MINUTE_MS;
export const CODE_LOCKOUT_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;

// The number pads of Arabic and Persian keyboards type these digits.
const ARABIC_DIGITS = "٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹";
const STANDALONE_CODE_PATTERN = /\b\d{6}\b/;

/** Returns the digits of text in ASCII. */
function extractDigits(text) {
  return text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => ARABIC_DIGITS.indexOf(digit) % 10)
    .replace(/\D/g, "");
}

/**
 * Returns at most CODE_LENGTH digits from a code field's text. A pasted code takes precedence over
 * other numbers that were copied with it, and over digits that were typed before it.
 */
export function extractCode(text) {
  return extractDigits(STANDALONE_CODE_PATTERN.exec(text)?.[0] ?? text).slice(-CODE_LENGTH);
}

export const codeSchema = z
  .string()
  .max(32)
  .transform(extractDigits)
  .pipe(z.string().length(CODE_LENGTH));
