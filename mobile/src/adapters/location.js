// SLOT
export const location = {};
