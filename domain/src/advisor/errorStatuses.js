// SLOT
export const ADVISOR_ERROR_STATUSES = {};
