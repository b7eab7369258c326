import PDFDocument from "pdfkit";
import { BOLD_FONT, REGULAR_FONT, resolvePrintableText } from "./pdfFonts.js";

const COLORS = {
  text: "#1A0F14",
  detail: "#75666B",
  primary: "#B83B5B",
  tint: "#FFF5F7",
  border: "#F0E2E6",
};
const TEXT_STYLES = {
  brand: { font: BOLD_FONT, size: 10, color: COLORS.primary },
  title: { font: BOLD_FONT, size: 22, color: COLORS.text },
  heading: { font: BOLD_FONT, size: 12, color: COLORS.text },
  body: { font: REGULAR_FONT, size: 9.5, color: COLORS.text },
  detail: { font: REGULAR_FONT, size: 8, color: COLORS.detail },
  header: { font: BOLD_FONT, size: 8, color: COLORS.text },
  cell: { font: REGULAR_FONT, size: 8, color: COLORS.text },
};
const MARGIN = 48;
const CONTENT_WIDTH = 595 - 2 * MARGIN;
const CELL_PADDING = 4;
const FIGURE_HEIGHT = 58;
const FIGURE_GAP = 10;
// A heading needs room under it for a table's header and first row.
const MIN_SECTION_HEIGHT = 90;

export function createDocument(title) {
  return new PDFDocument({
    size: "A4",
    margin: MARGIN,
    font: REGULAR_FONT,
    lang: "en-GB",
    bufferPages: true,
    info: { Title: title, Creator: "Bideworth" },
  });
}

/** Sets the document's font, size and colour for `value`, and returns the text to draw. */
function prepareText(document, value, styleName) {
  const style = TEXT_STYLES[styleName];
  const { font, text } = resolvePrintableText(String(value), style.font);
  document.font(font).fontSize(style.size).fillColor(style.color);
  return text;
}

function hasSpace(document, height) {
  return document.y + height <= document.page.maxY();
}

export function drawText(document, text, styleName = "body", options = {}) {
  document.text(prepareText(document, text, styleName), MARGIN, document.y, {
    width: CONTENT_WIDTH,
    lineGap: 2,
    paragraphGap: 4,
    ...options,
  });
}

export function drawHeading(document, text) {
  if (hasSpace(document, MIN_SECTION_HEIGHT)) document.y += 12;
  else document.addPage();
  drawText(document, text, "heading");
}

/** Draws figures, `[{ value, label }]`, as a row of tiles. */
export function drawFigures(document, figures) {
  const top = document.y + 6;
  const width = (CONTENT_WIDTH + FIGURE_GAP) / figures.length - FIGURE_GAP;
  for (const [index, { value, label }] of figures.entries()) {
    const left = MARGIN + index * (width + FIGURE_GAP);
    document
      .roundedRect(left, top, width, FIGURE_HEIGHT, 8)
      .fillAndStroke(COLORS.tint, COLORS.border);
    document.text(prepareText(document, value, "title"), left + 12, top + 9);
    document.text(prepareText(document, label, "detail"), left + 12, top + 39);
  }
  document.y = top + FIGURE_HEIGHT + 6;
}

function measureRow(document, { widths, cells, styleName }) {
  const heights = cells.map((cell, index) =>
    document.heightOfString(prepareText(document, cell, styleName), {
      width: widths[index] - 2 * CELL_PADDING,
    }),
  );
  return Math.max(...heights) + 2 * CELL_PADDING;
}

function drawRow(document, row) {
  const top = document.y;
  const height = measureRow(document, row);
  if (row.styleName === "header")
    document.rect(MARGIN, top, CONTENT_WIDTH, height).fill(COLORS.tint);
  let left = MARGIN;
  for (const [index, cell] of row.cells.entries()) {
    const text = prepareText(document, cell, row.styleName);
    document.text(text, left + CELL_PADDING, top + CELL_PADDING, {
      width: row.widths[index] - 2 * CELL_PADDING,
    });
    left += row.widths[index];
  }
  document.rect(MARGIN, top + height, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  document.y = top + height;
}

/** Draws rows under a header that repeats on each page. `columns` maps each title to a relative width. */
export function drawTable(document, { columns, rows }) {
  const totalWeight = Object.values(columns).reduce((sum, weight) => sum + weight);
  const widths = Object.values(columns).map((weight) => (weight / totalWeight) * CONTENT_WIDTH);
  const header = { widths, cells: Object.keys(columns), styleName: "header" };
  drawRow(document, header);
  for (const cells of rows) {
    const row = { widths, cells, styleName: "cell" };
    if (!hasSpace(document, measureRow(document, row))) drawRow(document.addPage(), header);
    drawRow(document, row);
  }
  document.y += 8;
}

export function drawFooters(document, text) {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = document.switchToPage(pageIndex);
    const footer = `${text} · Page ${pageIndex + 1} of ${pageCount}`;
    document.text(prepareText(document, footer, "detail"), MARGIN, page.maxY() + 16, {
      lineBreak: false,
    });
  }
}
