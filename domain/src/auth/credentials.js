import { z } from "zod";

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

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

// Keyboards differ in how they compose accented letters, so passwords are normalized.
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize("NFKC");

export const newPasswordSchema = passwordSchema.refine(
  (password) => checkPasswordRules(password).every(({ isMet }) => isMet),
  `Expected ${MIN_PASSWORD_LENGTH} or more characters with upper case, lower case and a digit`,
);
