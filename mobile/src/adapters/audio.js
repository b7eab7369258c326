// SLOT
export const audio = {};
