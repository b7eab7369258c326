// SLOT
export const photoLibrary = {};
