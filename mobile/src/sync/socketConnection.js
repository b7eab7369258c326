// SLOT
export const socketConnectionModule = {};
