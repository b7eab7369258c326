// Runs on a worker thread.
import { AppError } from "@bideworth/domain/errors";
import decodeHeic from "heic-decode";
import sharp from "sharp";
import { convertToBitmap } from "./bitmaps.js";
import { OCR_IMAGE_SIZE, recognizeBitmaps } from "./ocr.js";

async function openImage({ bytes, mimeType }) {
  if (mimeType !== "image/heic") return sharp(bytes, { failOn: "error" }).autoOrient();
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function decodeImage(file) {
  try {
    const image = await openImage(file);
    return await convertToBitmap(
      image
        .flatten({ background: "white" })
        .resize(OCR_IMAGE_SIZE, OCR_IMAGE_SIZE, { fit: "inside" }),
    );
  } catch (error) {
    throw new AppError("file_corrupt", `Malformed ${file.mimeType}: ${error.message}`);
  }
}

export async function readImage(file) {
  const [{ text, isHardToRead }] = await recognizeBitmaps([await decodeImage(file)]);
  return { text, isScanned: true, isHardToRead, skippedPageCount: 0 };
}
