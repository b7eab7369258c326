// SLOT
export const SECURITY_ROUTES = {};
