// Reads what a file says about its account outside the transactions: in a preamble or a footer.
import { sortByDate } from "../collections.js";
import { convertToAmount, isAmountCell, splitAmountCell, splitCurrency } from "./amountCells.js";
import {
  BALANCE_PATTERN,
  CLOSING_LABEL_PATTERN,
  OPENING_LABEL_PATTERN,
  OTHER_BALANCE_PATTERN,
} from "./cellVocabulary.js";
import { isDateCell, parseDateCell } from "./dateCells.js";
import { normalizeWords } from "./words.js";

const IBAN_PATTERN = /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/;
const NUMERIC_DATE_PATTERN = /\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}/;
// Longer than a currency code or a debit mark, which can follow a number.
const WORD_PATTERN = /\p{L}{4}/u;
const DEBIT_MARKS = ["S", "D", "DR"];
const MAX_CELL_PARTS = 4;

export function findNoteCurrency(noteRows) {
  const cells = noteRows.flatMap((row) => row.cells);
  const currencies = new Set(cells.map((cell) => splitCurrency(cell).currency).filter(Boolean));
  return currencies.size === 1 ? [...currencies][0] : null;
}

export function findNoteIban(noteRows) {
  const text = noteRows.flatMap((row) => row.cells).join("\n");
  return IBAN_PATTERN.exec(text)?.[0].replaceAll(" ", "");
}

/** Returns "opening", "closing", "current" or "other", or null when no cell labels a balance. */
function getBalanceKind(cells) {
  const labels = cells.map((cell) => normalizeWords(splitCurrency(cell).label));
  const hasLabel = (pattern) => labels.some((label) => pattern.test(label));
  if (hasLabel(OPENING_LABEL_PATTERN)) return "opening";
  if (hasLabel(CLOSING_LABEL_PATTERN)) return "closing";
  if (!hasLabel(BALANCE_PATTERN)) return null;
  const isCurrentLabel = (label) =>
    BALANCE_PATTERN.test(label) && !OTHER_BALANCE_PATTERN.test(label);
  return labels.some(isCurrentLabel) ? "current" : "other";
}

function isNumberCell(cell) {
  return isAmountCell(cell) && !isDateCell(cell);
}

/**
 * Returns the cells of each balance in a row. A balance ends at the first word after its number,
 * because a row can state several values, as in "Balance,500.00,Overdraft limit,2000.00".
 */
function splitBalanceCells(cells) {
  const labelIndex = cells.findIndex((cell) => getBalanceKind([cell]));
  if (labelIndex < 0) return [];
  const numberIndex = cells.findIndex((cell, index) => index > labelIndex && isNumberCell(cell));
  const endIndex = cells.findIndex((cell, index) => index > numberIndex && WORD_PATTERN.test(cell));
  if (numberIndex < 0 || endIndex < 0) return [cells];
  return [cells.slice(0, endIndex), ...splitBalanceCells(cells.slice(endIndex))];
}

/** Returns `{ kind, amount, date }`. The amount is that of balanceCell, or else the last of cells. */
function readBalance(cells, balanceCell, { dateOrder, decimalSeparator }) {
  const number = splitAmountCell([...cells, balanceCell].findLast(isNumberCell) ?? "");
  const isNegative = number?.isNegative || DEBIT_MARKS.includes(cells.findLast(Boolean));
  const dateText = cells.find(isDateCell) ?? NUMERIC_DATE_PATTERN.exec(cells.join(" "))?.[0];
  return {
    kind: getBalanceKind(cells),
    amount: number && convertToAmount({ ...number, isNegative }, decimalSeparator),
    date: parseDateCell(dateText ?? "", dateOrder),
  };
}

function listBalances(row, { balanceIndex, ...format }) {
  // A label and its value can share a cell, as in "Balance: 1,200.00".
  const cellGroups = splitBalanceCells(
    row.cells.flatMap((cell) => cell.split(/: +/, MAX_CELL_PARTS)),
  );
  const balanceCell = cellGroups.length === 1 ? row.cells[balanceIndex] : undefined;
  return cellGroups.map((cells) => readBalance(cells, balanceCell ?? "", format));
}

/** Returns the `{ opening, closing }` balances that noteRows state. Either can be undefined. */
export function findNoteBalances(noteRows, format) {
  const balances = noteRows.flatMap((row) => listBalances(row, format));
  const listByKind = (kind) =>
    balances.filter((balance) => balance.amount && balance.kind === kind);
  return {
    opening: sortByDate(listByKind("opening")).at(0),
    closing: sortByDate(listByKind("closing")).at(-1) ?? listByKind("current").at(0),
  };
}
