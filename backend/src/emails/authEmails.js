import { CODE_LIFETIME_MS } from "@bideworth/domain/auth";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { createAppLink } from "./appLinks.js";

function createCodeEmail(subject, code) {
  return {
    subject,
    code,
    paragraphs: [
      `Enter this code in the app within ${CODE_LIFETIME_MS / MINUTE_MS} minutes. Never share it: we won’t ask you for it.`,
      "If you didn’t ask for it, you can ignore this e-mail.",
    ],
  };
}

export function createSignupCodeEmail(code, config) {
  return {
    ...createCodeEmail("Confirm your e-mail for Bideworth", code),
    action: { label: "Enter the code", url: createAppLink(config, "code") },
  };
}

export function createResetCodeEmail(code) {
  return createCodeEmail("Reset your Bideworth password", code);
}

export function createEmailChangeCodeEmail(code) {
  return createCodeEmail("Confirm your new e-mail for Bideworth", code);
}

export function createExistingAccountEmail() {
  return {
    subject: "You already have a Bideworth account",
    paragraphs: [
      "Someone tried to create an account with this address. If it was you, open the app and choose Log In, or “Forgot password?”.",
      "Your account has not changed.",
    ],
  };
}

export function createAddressInUseEmail() {
  return {
    subject: "This address already has a Bideworth account",
    paragraphs: [
      "Someone tried to move another account to this address. An address can belong to only one account, so nothing has changed.",
    ],
  };
}

export function createNoAccountEmail() {
  return {
    subject: "This address has no Bideworth account",
    paragraphs: [
      "Someone asked to reset a password for this address, but no account uses it. If it was you, try another of your addresses, or choose Create Account.",
    ],
  };
}
