// SLOT
export const messageQueueModule = {};
