// SLOT
export const ALERT_JOBS = [];
