// SLOT
export const dayTrackingModule = {};
