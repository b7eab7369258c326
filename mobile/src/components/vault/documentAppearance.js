import { i18n } from "../../i18n";
import { formatShortDate, getLocalDate } from "../../utils/dates";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? i18n.t("vault.sizes.kilobytes", { size: Math.ceil(sizeBytes / KILOBYTE) })
    : i18n.t("vault.sizes.megabytes", { size: (sizeBytes / MEGABYTE).toFixed(1) });
}

/** Returns Row's props for a document that has a stored file. */
export function getDocumentRowProps({ name, mimeType, sizeBytes, updatedAt }) {
  const isImage = mimeType.startsWith("image/");
  const facts = [
    i18n.t(`vault.types.${mimeType}`),
    formatFileSize(sizeBytes),
    formatShortDate(getLocalDate(updatedAt)),
  ];
  return {
    icon: isImage ? "image" : "document-text",
    tone: isImage ? "secondary" : "primary",
    title: name,
    detail: facts.join(" · "),
  };
}
