// SLOT
export const files = {};
