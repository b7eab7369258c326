import { ADVISOR_ERROR_STATUSES } from "../advisor/errorStatuses.js";
import { ASSISTANT_ERROR_STATUSES } from "../assistant/errorStatuses.js";
import { AUTH_ERROR_STATUSES } from "../auth/errorStatuses.js";
import { DAY_ERROR_STATUSES } from "../residency/dayErrorStatuses.js";
import { MONEY_ERROR_STATUSES } from "../money/errorStatuses.js";
import { PLAN_ERROR_STATUSES } from "../plans/errorStatuses.js";
import { SHARING_ERROR_STATUSES } from "../sharing/errorStatuses.js";
import { STATEMENT_ERROR_STATUSES } from "../statements/errorStatuses.js";
import { VAULT_ERROR_STATUSES } from "../vault/errorStatuses.js";

/** Maps every API error code to its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  read_only: 403,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  ...ADVISOR_ERROR_STATUSES,
  ...ASSISTANT_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...DAY_ERROR_STATUSES,
  ...MONEY_ERROR_STATUSES,
  ...PLAN_ERROR_STATUSES,
  ...SHARING_ERROR_STATUSES,
  ...STATEMENT_ERROR_STATUSES,
  ...VAULT_ERROR_STATUSES,
};
