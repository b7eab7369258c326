// SLOT
export const device = {};
