// SLOT
export const push = {};
