// A bitmap is `{ data, width, height }`, with one grey byte a pixel.
import englishData from "@tesseract.js-data/eng";
import sharp from "sharp";
import { createWorker, OEM } from "tesseract.js";
import { layOutPages } from "./layOutPages.js";

/** The longer side in pixels, which is about 250 dpi for an A4 page. */
export const OCR_IMAGE_SIZE = 3000;

// Tesseract's confidence runs from 0 to 100.
const MIN_TEXT_CONFIDENCE = 50;
const MIN_CLEAR_CONFIDENCE = 80;
const ROTATION_ANGLES = [0, 90, 270, 180];

export async function convertToBitmap(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function openBitmap({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

function listFragmentLines(blocks) {
  const lines = blocks.flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  return lines.map(({ words, rowAttributes }) =>
    words.map(({ text, bbox }) => ({
      text,
      left: bbox.x0,
      right: bbox.x1,
      fontSize: rowAttributes.rowHeight,
    })),
  );
}

async function recognizeBitmap(worker, bitmap) {
  for (const angle of ROTATION_ANGLES) {
    const png = await openBitmap(bitmap)
      .rotate(angle)
      .toColourspace("b-w")
      .png({ compressionLevel: 1 })
      .toBuffer();
    const { data } = await worker.recognize(png, { rotateAuto: true }, { blocks: true });
    if (data.confidence >= MIN_TEXT_CONFIDENCE) {
      return {
        lines: listFragmentLines(data.blocks),
        isHardToRead: data.confidence < MIN_CLEAR_CONFIDENCE,
      };
    }
  }
  return { lines: [], isHardToRead: true };
}

/** Returns `{ text, isHardToRead }` for each bitmap. */
export async function recognizeBitmaps(bitmaps) {
  if (bitmaps.length === 0) return [];
  const worker = await createWorker(englishData.code, OEM.LSTM_ONLY, {
    // Without these two, tesseract.js downloads its data and saves it in the working directory.
    langPath: englishData.langPath,
    cacheMethod: "none",
    // A failed job also rejects. Without a handler, it is thrown again as an uncaught exception.
    errorHandler: () => {},
  });
  try {
    await worker.setParameters({ user_defined_dpi: "250" });
    const results = [];
    for (const bitmap of bitmaps) results.push(await recognizeBitmap(worker, bitmap));
    const texts = layOutPages(results.map((result) => result.lines));
    return results.map(({ isHardToRead }, index) => ({ text: texts[index], isHardToRead }));
  } finally {
    await worker.terminate();
  }
}
