// SLOT
export const STATEMENT_ERROR_STATUSES = {};
