import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { assertFileSize } from "@bideworth/domain/vault";
import sharp from "sharp";
import { runInWorker } from "../../utils/workerPool.js";

const EXTRACTION_TIMEOUT_MS = 90 * SECOND_MS;
// sharp shrinks a JPEG or a PNG while it decodes. A HEIC is decoded whole, at 20 bytes a pixel.
const MAX_PIXEL_COUNTS = {
  "image/jpeg": 210_000_000,
  "image/png": 210_000_000,
  "image/heic": 52_000_000,
};

const PDF_TASK = {
  moduleUrl: new URL("./extraction/readPdf.js", import.meta.url),
  exportName: "readPdf",
};
const IMAGE_TASK = {
  moduleUrl: new URL("./extraction/readImage.js", import.meta.url),
  exportName: "readImage",
};

async function assertPixelCount({ bytes, mimeType }) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch((error) => {
      throw new AppError("file_corrupt", `Malformed ${mimeType}: ${error.message}`);
    });
  const maxPixelCount = MAX_PIXEL_COUNTS[mimeType];
  if (width * height > maxPixelCount) {
    throw new AppError(
      "image_too_large",
      `${width} x ${height} exceeds maxPixelCount ${maxPixelCount}`,
    );
  }
}

/**
 * Reads a PDF, JPEG, PNG or HEIC on a worker thread. Returns `{ text, isScanned, isHardToRead,
 * skippedPageCount }`. In `text`, spaces keep the columns aligned and a form feed ends a page.
 */
export async function extractAttachmentText({ bytes, mimeType }) {
  assertFileSize(bytes.length);
  const isPdf = mimeType === "application/pdf";
  if (!isPdf) await assertPixelCount({ bytes, mimeType });

  const extraction = await runInWorker({
    ...(isPdf ? PDF_TASK : IMAGE_TASK),
    input: { bytes, mimeType },
    timeoutMs: EXTRACTION_TIMEOUT_MS,
    isLongRunning: true,
  });
  if (extraction.text.trim() === "") {
    throw new AppError("file_text_missing", `The ${mimeType} has no recognizable text`);
  }
  return extraction;
}
