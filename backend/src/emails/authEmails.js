import { CODE_LIFETIME_MS } from "@bideworth/domain/auth";
import { MINUTE_MS } from "@bideworth/domain/calendar";

export function createSignupCodeEmail(code) {
  return {
    subject: "Confirm your e-mail for Bideworth",
    code,
    paragraphs: [
      `Enter this code in the app within ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
      "If you didn’t ask for it, you can ignore this e-mail.",
    ],
  };
}

export function createExistingAccountEmail() {
  return {
    subject: "You already have a Bideworth account",
    paragraphs: [
      "Someone tried to create an account with this address. If it was you, open the app and choose Log In instead.",
      "Your account has not changed.",
    ],
  };
}
