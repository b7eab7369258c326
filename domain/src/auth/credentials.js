import { z } from "zod";

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

const PASSWORD_RULES = {
  length: (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  upperCase: (password) => password !== password.toLowerCase(),
  lowerCase: (password) => password !== password.toUpperCase(),
  digit: (password) => /\d/.test(password),
};

/** Returns `{ rule, isMet }` for each password rule, in checklist order. */
export function checkPasswordRules(password) {
  return Object.entries(PASSWORD_RULES).map(([rule, isMet]) => ({ rule, isMet: isMet(password) }));
}

// Contacts and web pages surround a copied address with zero-width and direction marks.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Returns the address in text such as "Alex <alex@example.com>" or "mailto:alex@example.com". */
function extractAddress(text) {
  const address = /^[^<>]*<([^<>]*)>[^@]*$/.exec(text)?.[1] ?? text;
  return address
    .replace(INVISIBLE_CHARACTERS, "")
    .replaceAll("’", "'")
    .trim()
    .replace(/^mailto:/, "");
}

/** Normalizing takes quadratic time on some input, so over-long text aborts before it. */
function createNormalizedSchema(maxLength) {
  return z.string().min(1).max(maxLength, { abort: true }).normalize("NFKC");
}

export const emailSchema = createNormalizedSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .transform(extractAddress)
  .pipe(z.email().max(MAX_EMAIL_LENGTH));

// Keyboards differ in how they compose accented letters, so passwords are normalized.
export const passwordSchema = createNormalizedSchema(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.refine(
  (password) => checkPasswordRules(password).every(({ isMet }) => isMet),
  `Expected ${MIN_PASSWORD_LENGTH} or more characters with upper case, lower case and a digit`,
);
