// SLOT
export const SHARING_ERROR_STATUSES = {};
