// SLOT
export const links = {};
