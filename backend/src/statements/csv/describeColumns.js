import { countItems } from "../collections.js";
import { isAmountCell, isBlankAmount, parseCurrency } from "./amountCells.js";
import { isDateCell, isSerialDateCell } from "./dateCells.js";
import { isDateHeader } from "./headerVocabulary.js";
import { getHeaderWords, hasDateAndAmount } from "./readTable.js";

const SAMPLE_ROW_COUNT = 200;
// Only consecutive rows can show that a column is a running balance.
const SAMPLE_BLOCK_SIZE = 20;

/** Returns the first transaction row that fills each column which is blank throughout sample. */
function findSparseColumnRows(rows, sample) {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => index)
    .filter((index) => !sample.some(({ cells }) => cells[index]))
    .flatMap((index) => rows.find(({ cells }) => cells[index]) ?? [])
    .filter(hasDateAndAmount);
}

/** Returns transaction rows from all parts of the table. */
export function sampleRows(rows) {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sample = rows.filter((_, index) => Math.floor(index / SAMPLE_BLOCK_SIZE) % step === 0);
  const transactionRows = sample.filter(hasDateAndAmount);
  if (transactionRows.length === 0) return sample;
  return [...transactionRows, ...findSparseColumnRows(rows, transactionRows)];
}

/** Returns what most of the values are. A few bad cells do not change a column's kind. */
function getColumnKind(values, words) {
  const isMostly = (predicate) => countItems(values, predicate) * 2 >= values.length;
  if (values.length === 0) return "empty";
  if (isMostly(isDateCell)) return "date";
  if (isDateHeader(words) && isMostly(isSerialDateCell)) return "date";
  if (isMostly(isAmountCell)) return "number";
  return isMostly(parseCurrency) ? "currency" : "text";
}

/** Returns `{ index, label, words, cells, values, kind }` for each column. values omits blank cells. */
export function describeColumns(header, sample) {
  const columnCount = Math.max(header.length, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const label = header[index] ?? "";
    const cells = sample.map((row) => row.cells[index] ?? "");
    const values = cells.filter((cell) => !isBlankAmount(cell));
    const words = getHeaderWords(label);
    return { index, label, words, cells, values, kind: getColumnKind(values, words) };
  });
}
