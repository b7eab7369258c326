// SLOT
export const SETTINGS_ROUTES = {};
