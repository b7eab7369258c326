// SLOT
export const ADVISOR_ROUTES = {};
