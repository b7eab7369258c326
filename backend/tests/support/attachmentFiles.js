import { buffer } from "node:stream/consumers";
import { PDFiumLibrary } from "@hyzyla/pdfium";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import { extractAttachmentText, summarizeInWorker } from "../../src/assistant/attachments/index.js";

const LINE_HEIGHT = 15;
const DEFAULT_COLUMNS = [
  { left: 40 },
  { left: 115 },
  { right: 400 },
  { right: 475 },
  { right: 555 },
];

/** A two-page statement with £3,265.00 in and £1,512.39 out, in 7 transactions. */
export const STATEMENT_PAGES = [
  `Harbour Bank
   Current account statement
   1 December 2026 to 31 December 2026
   Opening balance ||| | £1,000.00
   Closing balance ||| | £2,752.61
   Date | Description | Paid out | Paid in | Balance
   01 Dec | Balance brought forward ||| 1,000.00
   02 Dec | Card payment to Tesco Stores | 45.20 || 954.80
   03 Dec | Salary from Northwind Ltd || 3,250.00 | 4,204.80
   05 Dec | Standing order to Elm Lettings | 1,200.00
   | Ref: flat 12 rent
   | Card payment to Tesco Express | 12.19 || 2,992.61
   | Balance carried forward ||| 2,992.61
   Page 1 of 2`,
  `Date | Description | Paid out | Paid in | Balance
   | Balance brought forward ||| 2,992.61
   18 Dec | Direct debit to Bright Energy | 95.00 || 2,897.61
   21 Dec | Refund from Trainline || 15.00 | 2,912.61
   29 Dec | Card payment to Iberia | 160.00 || 2,752.61
   | Total | 1,512.39 | 3,265.00
   Arranged overdraft limit || 500.00
   Page 2 of 2`,
];

/** Draws each page's lines. A "|" moves to the next column, which is aligned left or right. */
export function createTextPdf(
  pages,
  { columns = DEFAULT_COLUMNS, font = "Helvetica", fontSize = 9, ...options } = {},
) {
  const pdf = new PDFDocument({ size: "A4", autoFirstPage: false, ...options });
  for (const page of pages) {
    pdf.addPage().font(font).fontSize(fontSize);
    for (const [lineIndex, line] of page.split("\n").entries()) {
      for (const [columnIndex, cell] of line.split("|").entries()) {
        const text = cell.trim();
        const { left, right } = columns[columnIndex];
        pdf.text(text, left ?? right - pdf.widthOfString(text), 40 + lineIndex * LINE_HEIGHT, {
          lineBreak: false,
        });
      }
    }
  }
  pdf.end();
  return buffer(pdf);
}

/** Returns each page as a PNG. */
export async function renderPdfPages(bytes, { dotsPerInch = 200 } = {}) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const images = [];
  for (const page of document.pages()) {
    const { data, width, height } = await page.render({
      scale: dotsPerInch / 72,
      colorSpace: "Gray",
    });
    images.push(
      await sharp(data, { raw: { width, height, channels: 1 } })
        .png()
        .toBuffer(),
    );
  }
  library.destroy();
  return images;
}

export function createScannedPdf(images) {
  const pdf = new PDFDocument({ size: "A4", autoFirstPage: false });
  for (const image of images) pdf.addPage().image(image, 0, 0, { width: pdf.page.width });
  pdf.end();
  return buffer(pdf);
}

/** Draws pages as a PDF and reads it back. `extraction` overrides fields of what was read. */
export async function summarizePdf(pages, { question, extraction, ...options } = {}) {
  const file = { bytes: await createTextPdf(pages, options), mimeType: "application/pdf" };
  return summarizeInWorker({ ...(await extractAttachmentText(file)), ...extraction, question });
}
