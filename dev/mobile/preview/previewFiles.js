import { files as deviceFiles } from "@bideworth/mobile/src/adapters/files";
import { Platform } from "react-native";
import { createFakeFiles } from "../fakes/fakeFiles";

function chooseBrowserFile(mimeTypes) {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: mimeTypes.join(","),
  });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** The fake, with the browser's file chooser when no pick is queued, and downloads for sharing. */
function createBrowserFiles() {
  const fakeFiles = createFakeFiles({
    createUri: (bytes, type) => URL.createObjectURL(new Blob([bytes], { type })),
  });

  async function pickDocument({ mimeTypes = [] } = {}) {
    if (fakeFiles.queuedPicks.length > 0) return fakeFiles.pickDocument();
    const file = await chooseBrowserFile(mimeTypes);
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return fakeFiles.writeTemporaryFile({ name: file.name, mimeType: file.type, bytes });
  }

  const pickPhoto = () => pickDocument({ mimeTypes: ["image/*", ".heic"] });

  async function shareFile(uri) {
    const { name } = fakeFiles.localFiles.get(uri);
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  }

  return {
    ...fakeFiles,
    pickDocument,
    pickPhoto,
    takePhoto: pickPhoto,
    shareFile,
    openFile: shareFile,
  };
}

/** Expo Go includes the native file modules; the browser has none. */
export const previewFiles = Platform.OS === "web" ? createBrowserFiles() : deviceFiles;
