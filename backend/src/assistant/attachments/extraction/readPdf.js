// Runs on a worker thread.
import { AppError } from "@bideworth/domain/errors";
import { PDFiumLibrary } from "@hyzyla/pdfium";
import { OCR_IMAGE_SIZE, recognizeBitmaps } from "./ocr.js";
import { readEmbeddedText } from "./pdfText.js";

export const MAX_PAGE_COUNT = 100;
export const MAX_SCANNED_PAGE_COUNT = 6;
// Scanner apps stamp a line of real text, such as their name, on each page.
const MIN_EMBEDDED_CHARACTER_COUNT = 60;

function hasEmbeddedText(pageText) {
  return pageText.replace(/\s/g, "").length >= MIN_EMBEDDED_CHARACTER_COUNT;
}

/** A page with graphics but no text at all may hold letters that were converted to outlines. */
function needsOcr(page, pageText) {
  if (pageText === "") return page.getObjectCount() > 0;
  return [...page.objects()].some(({ type }) => type === "image");
}

function renderPage(page) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = OCR_IMAGE_SIZE / Math.max(originalWidth, originalHeight);
  return page.render({ scale, colorSpace: "Gray", render: "bitmap" });
}

/** Uses PDFium, because unpdf ships no decoder for the fax and JBIG2 images that scanners write. */
async function renderScannedPages(bytes, pageTexts) {
  if (pageTexts.every(hasEmbeddedText)) return { pageIndexes: [], bitmaps: [] };
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(bytes);
    const pageIndexes = [...pageTexts.keys()]
      .filter((pageIndex) => !hasEmbeddedText(pageTexts[pageIndex]))
      .filter((pageIndex) => needsOcr(document.getPage(pageIndex), pageTexts[pageIndex]));
    const bitmaps = [];
    for (const pageIndex of pageIndexes.slice(0, MAX_SCANNED_PAGE_COUNT)) {
      bitmaps.push(await renderPage(document.getPage(pageIndex)));
    }
    return { pageIndexes, bitmaps };
  } catch (error) {
    throw new AppError("file_corrupt", `Cannot render application/pdf: ${error.message}`);
  } finally {
    library.destroy();
  }
}

export async function readPdf({ bytes }) {
  const { pageCount, pageTexts } = await readEmbeddedText(bytes, MAX_PAGE_COUNT);
  const { pageIndexes, bitmaps } = await renderScannedPages(bytes, pageTexts);
  const scans = await recognizeBitmaps(bitmaps);
  for (const [scanIndex, { text }] of scans.entries()) {
    if (text !== "") pageTexts[pageIndexes[scanIndex]] = text;
  }
  return {
    text: pageTexts.join("\n\f").toWellFormed(),
    isScanned: scans.length > 0,
    isHardToRead: scans.some((scan) => scan.isHardToRead),
    skippedPageCount: pageCount - pageTexts.length + (pageIndexes.length - scans.length),
  };
}
