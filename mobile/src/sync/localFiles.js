// SLOT
export const localFilesModule = {};
