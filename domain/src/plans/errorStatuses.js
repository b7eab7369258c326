// SLOT
export const PLAN_ERROR_STATUSES = {};
