// SLOT
export const VAULT_ERROR_STATUSES = {};
