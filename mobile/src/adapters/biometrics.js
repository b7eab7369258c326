// SLOT
export const biometrics = {};
