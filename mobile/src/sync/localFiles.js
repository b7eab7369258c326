import { getAdapters } from "../utils/adapterRegistry";

export const localFilesModule = {
  clearUserData: () => getAdapters().files.deleteAllFiles(),
};
