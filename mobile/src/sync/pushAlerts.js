// SLOT
export const pushAlertsModule = {};
