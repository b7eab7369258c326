// Both formats take a table `{ columns, rows }` and yield its text in batches, so that a large
// table never blocks the event loop.
import Papa from "papaparse";

const BATCH_ROW_COUNT = 1000;
// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// Matches what a spreadsheet would evaluate, apart from a plain negative number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
// Matches text that a spreadsheet would convert to a number or date, which drops leading zeros and
// every digit after the fifteenth.
const NUMERIC_TEXT_PATTERN = /^\d[\d.,:/e-]*$/i;

function formatValue(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 19).replace("T", " ");
  if (Array.isArray(value)) return value.map(formatValue).join(" ");
  return typeof value === "object" && value !== null ? JSON.stringify(value) : value;
}

function formatCell(row, { name, isText }) {
  const value = row[name];
  return isText && NUMERIC_TEXT_PATTERN.test(value) ? `'${value}` : formatValue(value);
}

function isIdColumn({ name }) {
  return /(^|_)ids?$/.test(name);
}

function* generateBatches(rows) {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield rows.slice(index, index + BATCH_ROW_COUNT);
  }
}

/** The id columns come last, so that the first screen of a spreadsheet is readable. */
export function* generateCsv({ columns, rows }) {
  const sortedColumns = columns.toSorted((first, second) => isIdColumn(first) - isIdColumn(second));
  yield `${BYTE_ORDER_MARK}${sortedColumns.map(({ name }) => name).join(",")}\r\n`;
  for (const batch of generateBatches(rows)) {
    const cells = batch.map((row) => sortedColumns.map((column) => formatCell(row, column)));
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
