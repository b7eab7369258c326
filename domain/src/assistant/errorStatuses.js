// SLOT
export const ASSISTANT_ERROR_STATUSES = {};
