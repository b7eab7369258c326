import { AUTH_ERROR_STATUSES } from "../auth/errorStatuses.js";
import { MONEY_ERROR_STATUSES } from "../money/errorStatuses.js";
import { RESIDENCY_ERROR_STATUSES } from "../residency/errorStatuses.js";

/** Maps every API error code to its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  read_only: 403,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  ...AUTH_ERROR_STATUSES,
  ...MONEY_ERROR_STATUSES,
  ...RESIDENCY_ERROR_STATUSES,
};
