// SLOT
export const PLAN_ROUTES = {};
