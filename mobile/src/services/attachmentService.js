import { assertFileSize, ATTACHMENT_MIME_TYPES, sanitizeAttachment } from "@bideworth/domain/vault";
import { i18n } from "../i18n";
import { getAdapters } from "../utils/adapterRegistry";
import { formatDate, getToday } from "../utils/dates";

// Android labels some HEIC files image/heif.
const PICKER_MIME_TYPES = [...ATTACHMENT_MIME_TYPES, "image/heif"];

const PICKERS = {
  async camera(files) {
    const photo = await files.takePhoto();
    // The camera names its output with a UUID.
    return (
      photo && {
        ...photo,
        name: i18n.t("vault.attach.photoName", { date: formatDate(getToday()) }),
      }
    );
  },
  photos: (files) => files.pickPhoto(),
  documents: (files) => files.pickDocument({ mimeTypes: PICKER_MIME_TYPES }),
};

/**
 * Opens the picker for source, a key of PICKERS. Resolves with a validated temporary copy that has
 * no GPS metadata, or with null when the user cancels.
 */
export async function pickAttachment(source) {
  const { files } = getAdapters();
  const pickedFile = await PICKERS[source](files);
  if (!pickedFile) return null;
  try {
    assertFileSize(pickedFile.sizeBytes);
    const bytes = await files.readBytes(pickedFile.uri);
    return await files.writeTemporaryFile(sanitizeAttachment({ name: pickedFile.name, bytes }));
  } finally {
    // The picker's own copy in the cache still has its metadata.
    await files.deleteFile(pickedFile.uri);
  }
}
