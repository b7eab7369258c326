// SLOT
export const DAY_ROUTES = {};
