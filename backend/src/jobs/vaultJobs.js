// SLOT
export const VAULT_JOBS = [];
