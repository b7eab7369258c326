import { getAdapters } from "../utils/adapterRegistry";
import { listUploads, removeUpload } from "./documentUploads";

export const localFilesModule = {
  // Downloads are not encrypted by the app, so they do not outlive the launch that made them.
  loadState: () => getAdapters().files.deleteTemporaryFiles(),
  countUnsentItems: () => listUploads().length,
  async clearUserData() {
    await Promise.all(listUploads().map(removeUpload));
    await getAdapters().files.deleteAllFiles();
  },
};
