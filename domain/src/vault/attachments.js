import { AppError } from "../errors/index.js";
import { addFileExtension, sanitizeFileName } from "./fileNames.js";
import { isHeic, sanitizeHeic } from "./formats/heic.js";
import { isJpeg, sanitizeJpeg } from "./formats/jpeg.js";
import { isPdf, validatePdf } from "./formats/pdf.js";
import { isPng, sanitizePng } from "./formats/png.js";

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

const FORMATS = [
  { mimeType: "image/jpeg", hasSignature: isJpeg, sanitizeBytes: sanitizeJpeg },
  { mimeType: "image/png", hasSignature: isPng, sanitizeBytes: sanitizePng },
  { mimeType: "image/heic", hasSignature: isHeic, sanitizeBytes: sanitizeHeic },
  { mimeType: "application/pdf", hasSignature: isPdf, sanitizeBytes: validatePdf },
];

export const ATTACHMENT_MIME_TYPES = FORMATS.map((format) => format.mimeType);

export function assertFileSize(sizeBytes) {
  if (sizeBytes === 0) throw new AppError("file_empty", "sizeBytes is 0");
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new AppError(
      "file_too_large",
      `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
    );
  }
}

/**
 * Validates a file by its content and returns `{ name, mimeType, bytes }`. An image loses all
 * metadata except its orientation and colour profile, and its pixels are not re-encoded.
 */
export function sanitizeAttachment({ name, bytes }) {
  assertFileSize(bytes.length);
  const format = FORMATS.find(({ hasSignature }) => hasSignature(bytes));
  if (!format) {
    throw new AppError("file_type_unsupported", `bytes match none of ${ATTACHMENT_MIME_TYPES}`);
  }
  const { mimeType, sanitizeBytes } = format;
  try {
    const safeName = addFileExtension(sanitizeFileName(name), mimeType);
    return { name: safeName, mimeType, bytes: sanitizeBytes(bytes) };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new AppError("file_corrupt", `Malformed ${mimeType}: ${error.message}`);
  }
}
