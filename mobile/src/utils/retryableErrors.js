import { ERROR_STATUSES } from "@bideworth/domain/errors";

const TRANSIENT_STATUSES = [401, 429];

/** Returns true when repeating the request would get the same error. */
export function isRefusal({ code }) {
  const status = ERROR_STATUSES[code];
  return status < 500 && !TRANSIENT_STATUSES.includes(status);
}

/** Of the refusals, only a missing plan can be resolved by the member. */
export function canUserRetry(error) {
  return error.code === "plan_required" || !isRefusal(error);
}
