// Both formats take a table `{ columnNames, rows }` and yield its text in batches, so that a large
// table never blocks the event loop.
import Papa from "papaparse";

const BATCH_ROW_COUNT = 1000;
// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// Matches what a spreadsheet would evaluate, apart from a plain negative number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

function formatCell(value) {
  if (value instanceof Date) return value.toISOString();
  if (Array.isArray(value)) return value.map(formatCell).join(" ");
  return typeof value === "object" && value !== null ? JSON.stringify(value) : value;
}

function* generateBatches(rows) {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield rows.slice(index, index + BATCH_ROW_COUNT);
  }
}

export function* generateCsv({ columnNames, rows }) {
  yield `${BYTE_ORDER_MARK}${columnNames.join(",")}\r\n`;
  for (const batch of generateBatches(rows)) {
    const cells = batch.map((row) => columnNames.map((name) => formatCell(row[name])));
    yield `${Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
  }
}

export function* generateJson({ rows }) {
  let separator = "\n";
  yield "[";
  for (const batch of generateBatches(rows)) {
    yield separator + batch.map((row) => JSON.stringify(row)).join(",\n");
    separator = ",\n";
  }
  yield "\n]\n";
}
