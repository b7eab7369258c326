// SLOT
export const billing = {};
