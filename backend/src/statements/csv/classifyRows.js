import { createRowError } from "../statementErrors.js";
import { isAmountCell, isBlankAmount } from "./amountCells.js";
import {
  BALANCE_PATTERN,
  CLOSING_LABEL_PATTERN,
  OPENING_LABEL_PATTERN,
  PENDING_PATTERN,
  TOTAL_PATTERN,
  VOID_PATTERN,
} from "./cellVocabulary.js";
import { isDateCell, parseDateCells } from "./dateCells.js";
import { hasDateAndAmount } from "./readTable.js";
import { normalizeWords } from "./words.js";

// Every balance label has one of these. Testing for them first spares most rows normalizeWords.
const BALANCE_HINT_PATTERN = /balance|forward|sald|solde|stand|z.statek|egyenleg/i;

function hasBalanceLabel({ cells }) {
  return cells.some((cell) => {
    if (!BALANCE_HINT_PATTERN.test(cell)) return false;
    const words = normalizeWords(cell);
    return OPENING_LABEL_PATTERN.test(words) || CLOSING_LABEL_PATTERN.test(words);
  });
}

/** A summary starts with its label. A transaction at a shop named Total starts with its date. */
function isSummaryRow({ cells }) {
  const words = normalizeWords(cells.find(Boolean));
  return TOTAL_PATTERN.test(words) || BALANCE_PATTERN.test(words);
}

/** Returns "booked", "pending" or "void" for the text of a status cell. */
function parseStatus(cell) {
  if (!cell) return "booked";
  const words = normalizeWords(cell);
  if (VOID_PATTERN.test(words)) return "void";
  return PENDING_PATTERN.test(words) ? "pending" : "booked";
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
function assertColumnCount(row, { indexes, columnCount }) {
  const endsWithText = [indexes.description, indexes.memo].includes(columnCount - 1);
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

/**
 * Sorts the table's rows into `transactionRows`, which gain `date` and `status`, and `noteRows`,
 * such as balances, totals and footers. Throws for a row that could be a damaged transaction.
 */
export function classifyRows({ preambleRows, rows }, layout, dateOrderAnswer) {
  assertNoTransactions(preambleRows);
  const { indexes, otherDateIndexes } = layout;
  const getDateCell = ({ cells }) => {
    const cell = cells[indexes.date] ?? "";
    if (!isUnbookedDate(cell)) return cell;
    return (
      otherDateIndexes.map((index) => cells[index] ?? "").find((text) => /\d/.test(text)) ?? cell
    );
  };
  const { dateOrder, datesByCell } = parseDateCells(rows.map(getDateCell), dateOrderAnswer);
  const lastDate = [...new Set(datesByCell.values())].filter(Boolean).sort().at(-1);
  const lastDatedRow = rows.findLast((row) => datesByCell.get(getDateCell(row)));

  const transactionRows = [];
  const noteRows = [...preambleRows];
  for (const row of rows) {
    const { cells, rowNumber } = row;
    const dateCell = cells[indexes.date] ?? "";
    const status = parseStatus(cells[indexes.status]);
    const date = datesByCell.get(getDateCell(row));
    const isBetweenTransactions = transactionRows.length > 0 && rowNumber < lastDatedRow.rowNumber;
    if (status === "void") continue;

    if (hasBalanceLabel(row) || (!date && isSummaryRow(row))) {
      noteRows.push(row);
    } else if (date) {
      assertColumnCount(row, layout);
      const isPending = status === "pending" || isUnbookedDate(dateCell);
      transactionRows.push({ cells, rowNumber, date, status: isPending ? "pending" : "booked" });
    } else if (!resemblesTransaction(row, indexes, isBetweenTransactions)) {
      noteRows.push(row);
    } else if (lastDate && isUnbookedDate(dateCell) && cells.map(parseStatus).includes("pending")) {
      transactionRows.push({ cells, rowNumber, date: lastDate, status: "pending" });
    } else {
      throw createRowError({ rowNumber, field: "date", text: dateCell });
    }
  }
  return { transactionRows, noteRows, dateOrder };
}
