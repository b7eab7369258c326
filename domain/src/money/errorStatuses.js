export const MONEY_ERROR_STATUSES = {
  amount_invalid: 400,
  amount_ambiguous: 400,
  amount_too_precise: 400,
  amount_too_large: 400,
  amount_currency_mismatch: 400,
  consent_rejected: 400,
  consent_state_invalid: 400,
  consent_expired: 409,
  link_timed_out: 409,
  account_is_linked: 409,
  bank_rate_limited: 429,
  bank_unavailable: 502,
};
