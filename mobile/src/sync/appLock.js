// SLOT
export const appLockModule = {};
