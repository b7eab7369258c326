// sharp works on its own threads, so these checks need no worker.
import { AppError } from "@bideworth/domain/errors";
import sharp from "sharp";

// Above the 200 megapixels of the largest phone cameras.
const MAX_PIXEL_COUNT = 210_000_000;
const DECODE_TIMEOUT_SECONDS = 20;
const THUMBNAIL_SIZE = 32;

export async function assertImageOpens({ bytes, mimeType }) {
  function throwCorruptError(error) {
    throw new AppError("file_corrupt", `Malformed ${mimeType}: ${error.message}`);
  }

  // Some cameras write valid files that raise decoder warnings.
  const image = sharp(bytes, { failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwCorruptError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new AppError(
      "image_too_large",
      `${width} x ${height} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`,
    );
  }
  // sharp parses the HEIC container, but has no decoder for its pixels.
  if (mimeType === "image/heic") return;
  await image
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: "fill" })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .raw()
    .toBuffer()
    .catch(throwCorruptError);
}
