const SECURITY_NOTICES = {
  password_changed: {
    subject: "Your Bideworth password was changed",
    text: "Your other devices were signed out.",
  },
  email_changed: {
    subject: "Your Bideworth e-mail was changed",
    text: "Your account now uses another address, and this one no longer signs in.",
  },
  two_step_enabled: {
    subject: "Two-step sign-in is on",
    text: "Signing in now takes a code from your authenticator app. Your other devices were signed out.",
  },
  two_step_disabled: {
    subject: "Two-step sign-in was turned off",
    text: "Your password alone now signs in to your account.",
  },
  two_step_locked: {
    subject: "We blocked a sign-in to Bideworth",
    text: "Someone who has your password, or can read your e-mail, entered too many wrong two-step codes.",
  },
  recovery_code_used: {
    subject: "A recovery code was used to sign in",
    text: "That code won’t work again. You can make new ones under More, then Security.",
  },
  recovery_codes_renewed: {
    subject: "You have new recovery codes",
    text: "Your old recovery codes no longer work.",
  },
  account_deleted: {
    subject: "Your Bideworth account was deleted",
    text: "Your accounts, days, messages and documents are gone. If you paid for a plan, cancel it where you bought it.",
  },
};

export function createSecurityNoticeEmail(type, { supportEmail }) {
  const { subject, text } = SECURITY_NOTICES[type];
  return { subject, paragraphs: [text, `If this wasn’t you, write to ${supportEmail} now.`] };
}
