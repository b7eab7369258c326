import englishData from "@tesseract.js-data/eng";
import { createWorker, OEM } from "tesseract.js";
import { encodePng, removeBackground, removeRuledLines } from "./bitmaps.js";
import { layOutPages } from "./layOutPages.js";

/** The longer side in pixels, which is about 250 dpi for an A4 page. */
export const OCR_IMAGE_SIZE = 3000;

// Tesseract's confidence runs from 0 to 100.
const MIN_TEXT_CONFIDENCE = 50;
const MIN_UPRIGHT_CONFIDENCE = 70;
const MIN_CLEAR_CONFIDENCE = 85;
const ROTATION_ANGLES = [0, 90, 270, 180];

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

/** Turns the page until it reads clearly: text that is upside down still scores as poor text. */
async function recognizeBitmap(worker, bitmap) {
  let bestPage = { confidence: 0 };
  for (const angle of ROTATION_ANGLES) {
    const png = await encodePng(bitmap, angle);
    const { data: page } = await worker.recognize(png, { rotateAuto: true }, { blocks: true });
    if (page.confidence > bestPage.confidence) bestPage = page;
    if (page.confidence >= MIN_UPRIGHT_CONFIDENCE) break;
  }
  return {
    lines: bestPage.confidence >= MIN_TEXT_CONFIDENCE ? listFragmentLines(bestPage.blocks) : [],
    isHardToRead: bestPage.confidence < MIN_CLEAR_CONFIDENCE,
  };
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
    // debug_file keeps Tesseract's notices out of the server's JSON log.
    await worker.setParameters({ user_defined_dpi: "250", debug_file: "/dev/null" });
    const results = [];
    for (const bitmap of bitmaps)
      results.push(await recognizeBitmap(worker, removeRuledLines(await removeBackground(bitmap))));
    const texts = layOutPages(results.map((result) => result.lines));
    return results.map(({ isHardToRead }, index) => ({ text: texts[index], isHardToRead }));
  } finally {
    await worker.terminate();
  }
}
