import { createRowError } from "../statementErrors.js";
import { isAmountCell, isBlankAmount } from "./amountCells.js";
import {
  BALANCE_PATTERN,
  CLOSING_LABEL_PATTERN,
  OPENING_LABEL_PATTERN,
  parseStatus,
  TOTAL_PATTERN,
  TURNOVER_LABEL_PATTERN,
} from "./cellVocabulary.js";
import { isDateCell, parseDateCells } from "./dateCells.js";
import { hasDateAndAmount } from "./readTable.js";
import { normalizeWords } from "./words.js";

const SUMMARY_LABEL_PATTERNS = [
  OPENING_LABEL_PATTERN,
  CLOSING_LABEL_PATTERN,
  TURNOVER_LABEL_PATTERN,
];
// Every summary label has one of these. Testing for them first spares most rows normalizeWords.
const SUMMARY_HINT_PATTERN =
  /balance|forward|s ?a ?l ?d|solde|stand|z.statek|egyenleg|liku|turnover|k.ive|apgro|apyva|total/i;

function isSummaryLabel(cell) {
  if (!SUMMARY_HINT_PATTERN.test(cell)) return false;
  const words = normalizeWords(cell);
  return SUMMARY_LABEL_PATTERNS.some((pattern) => pattern.test(words));
}

/** A payment can have "Final balance" as its reference, but then it also names a counterparty. */
function hasOnlySummaryLabel({ cells }, textIndexes) {
  const isOtherText = (cell = "") => /\p{L}/u.test(cell) && !isSummaryLabel(cell);
  return cells.some(isSummaryLabel) && !textIndexes.some((index) => isOtherText(cells[index]));
}

/** A summary starts with its label. A transaction at a shop named Total starts with its date. */
function startsWithSummaryLabel({ cells }) {
  const words = normalizeWords(cells.find(Boolean));
  return TOTAL_PATTERN.test(words) || BALANCE_PATTERN.test(words);
}

function isSummaryRow(row, date, { indexes, textIndexes }) {
  const { cells } = row;
  const hasAmount = cells[indexes.amount] || cells[indexes.debit] || cells[indexes.credit];
  if (date && hasAmount) return hasOnlySummaryLabel(row, textIndexes);
  return cells.some(isSummaryLabel) || (!date && startsWithSummaryLabel(row));
}

/** A row that is not booked yet has no booking date, or a word such as "Pending" in its place. */
function isUnbookedDate(cell) {
  return !/\d/.test(cell) && (isBlankAmount(cell) || parseStatus(cell) === "pending");
}

/** A footer can have words in the date and amount columns. A row between transactions cannot. */
function resemblesTransaction(row, { date, amount, debit, credit }, isBetweenTransactions) {
  const dateCell = row.cells[date] ?? "";
  const moneyCells = [amount, debit, credit].map((index) => row.cells[index] ?? "");
  return (
    moneyCells.some(isAmountCell) ||
    /^\d+[-/.]\d/.test(dateCell) ||
    hasDateAndAmount(row) ||
    (isBetweenTransactions && dateCell !== "" && moneyCells.some(Boolean))
  );
}

/** An unquoted delimiter moves the cells after it, which is harmless only after the last number. */
function assertColumnCount(row, { indexes, columnCount }, header) {
  const { description, fallbackDescription, memo } = indexes;
  const lastIndex = (header.length || columnCount) - 1;
  const endsWithText = [description, fallbackDescription, memo].includes(lastIndex);
  if (endsWithText || !row.cells.slice(columnCount).some(Boolean)) return;
  throw createRowError({ rowNumber: row.rowNumber, field: "syntax", text: row.cells.join(" ") });
}

/** Rows of another table above the header would otherwise pass as a preamble. */
function assertNoTransactions(preambleRows) {
  const row = preambleRows.find(
    ({ cells }) =>
      isDateCell(cells[0]) &&
      cells.some((cell) => /[.,]\d\d$/.test(cell) && isAmountCell(cell)) &&
      cells.some((cell) => /\p{L}{4}/u.test(cell)) &&
      !cells.some((cell) => BALANCE_PATTERN.test(normalizeWords(cell))),
  );
  if (!row) return;
  throw createRowError({ rowNumber: row.rowNumber, field: "syntax", text: row.cells.join(" ") });
}

/** Some banks continue a description on rows of its own. This appends them to the row above. */
function joinContinuationRows(rows, descriptionIndex) {
  const isContinuation = ({ cells }) =>
    cells.every((cell, index) => cell === "" || index === descriptionIndex);
  // Such rows are a footer when they occur only at the end, and headings in the first column.
  const isContinued = (row, index) =>
    index > 1 && isContinuation(rows[index - 1]) && hasDateAndAmount(row);
  if (!descriptionIndex || !rows.some(isContinued)) return rows;

  const joinedRows = [];
  for (const row of rows) {
    const previousRow = joinedRows.at(-1);
    if (previousRow && isContinuation(row)) {
      const texts = [previousRow, row].map(({ cells }) => cells[descriptionIndex]);
      previousRow.cells[descriptionIndex] = texts.join(" ");
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}

/** Returns the booking date's cell or, for a row that is not booked yet, that of another date. */
function getDateCell({ cells }, { indexes, otherDateIndexes }) {
  const bookingCell = cells[indexes.date] ?? "";
  if (!isUnbookedDate(bookingCell)) return bookingCell;
  const otherCells = otherDateIndexes.map((index) => cells[index] ?? "");
  return otherCells.find((cell) => /\d/.test(cell)) ?? bookingCell;
}

/**
 * Divides the table's rows into `transactionRows`, which gain `date` and `status`, and `noteRows`:
 * the preamble, balances, totals and footers. Also returns the `dateOrder` of the file and any
 * `question` about it. Throws for a row that could be a damaged transaction.
 */
export function classifyRows(table, layout, options) {
  assertNoTransactions(table.preambleRows);
  const { indexes } = layout;
  const rows = joinContinuationRows(table.rows, indexes.description);
  const dateCells = rows.map((row) => getDateCell(row, layout));
  const { dates, dateOrder, question } = parseDateCells(dateCells, options.dateOrder);
  const lastDate = [...new Set(dates)].filter(Boolean).sort().at(-1);
  const lastDatedIndex = dates.findLastIndex(Boolean);

  const transactionRows = [];
  const noteRows = [...table.preambleRows];
  for (const [index, row] of rows.entries()) {
    const { cells, rowNumber } = row;
    const date = dates[index];
    const bookingCell = cells[indexes.date] ?? "";
    const isUnbooked = isUnbookedDate(bookingCell);
    const status = parseStatus(cells[indexes.status]);
    const isBetweenTransactions = transactionRows.length > 0 && index < lastDatedIndex;
    // Payment services write "Memo" as the direction of a row that leaves the balance unchanged.
    if (status === "void" || cells[indexes.direction] === "Memo") continue;

    if (isSummaryRow(row, date, layout)) {
      noteRows.push(row);
    } else if (date) {
      assertColumnCount(row, layout, table.header);
      transactionRows.push({ cells, rowNumber, date, status: isUnbooked ? "pending" : status });
    } else if (!resemblesTransaction(row, indexes, isBetweenTransactions)) {
      noteRows.push(row);
    } else if (lastDate && isUnbooked && cells.map(parseStatus).includes("pending")) {
      transactionRows.push({ cells, rowNumber, date: lastDate, status: "pending" });
    } else {
      throw createRowError({ rowNumber, field: "date", text: bookingCell });
    }
  }
  return { transactionRows, noteRows, dateOrder, question };
}
