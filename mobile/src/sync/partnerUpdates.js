// SLOT
export const partnerUpdatesModule = {};
