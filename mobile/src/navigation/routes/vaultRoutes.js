// SLOT
export const VAULT_ROUTES = {};
