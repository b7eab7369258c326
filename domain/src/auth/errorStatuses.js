export const AUTH_ERROR_STATUSES = {
  invalid_credentials: 400,
  password_incorrect: 400,
  email_unchanged: 400,
  code_incorrect: 400,
  code_expired: 400,
  challenge_expired: 400,
  session_expired: 401,
  session_revoked: 401,
  two_step_on: 409,
  two_step_off: 409,
  code_locked: 429,
  resend_too_soon: 429,
};
