export const VAULT_CONTROLLERS = { public: [], member: [] };
