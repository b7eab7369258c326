// SLOT
export const clipboard = {};
