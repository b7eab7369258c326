// SLOT
export const STATEMENT_ROUTES = {};
