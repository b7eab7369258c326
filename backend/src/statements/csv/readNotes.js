// Reads what a file says about its account outside the transactions: in a preamble or a footer.
import { sortByDate } from "../collections.js";
import { convertToAmount, splitAmountCell, splitCurrency } from "./amountCells.js";
import {
  AVAILABLE_PATTERN,
  BALANCE_PATTERN,
  CLOSING_LABEL_PATTERN,
  OPENING_LABEL_PATTERN,
} from "./cellVocabulary.js";
import { isDateCell, parseDateCell } from "./dateCells.js";
import { normalizeWords } from "./words.js";

const IBAN_PATTERN = /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/;
const NUMERIC_DATE_PATTERN = /\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}/;

export function findNoteCurrency(noteRows) {
  const cells = noteRows.flatMap((row) => row.cells);
  const currencies = new Set(cells.map((cell) => splitCurrency(cell).currency).filter(Boolean));
  return currencies.size === 1 ? [...currencies][0] : null;
}

export function findNoteIban(noteRows) {
  const text = noteRows.flatMap((row) => row.cells).join("\n");
  return IBAN_PATTERN.exec(text)?.[0].replaceAll(" ", "");
}

function readBalance(row, { balanceIndex, dateOrder, decimalSeparator }) {
  // A label and its value can share a cell, as in "Balance: 1,200.00".
  const cells = row.cells.flatMap((cell) => cell.split(/: +/));
  const number = [row.cells[balanceIndex] ?? "", ...cells.toReversed()]
    .filter((cell) => !isDateCell(cell))
    .map(splitAmountCell)
    .find(Boolean);
  const dateText = cells.find(isDateCell) ?? NUMERIC_DATE_PATTERN.exec(cells.join(" "))?.[0];
  const isNegative = number?.isNegative || ["S", "D", "DR"].includes(cells.findLast(Boolean));
  return {
    labels: cells.map((cell) => normalizeWords(splitCurrency(cell).label)),
    amount: number && convertToAmount({ ...number, isNegative }, decimalSeparator),
    date: parseDateCell(dateText ?? "", dateOrder),
  };
}

/** Returns the `{ opening, closing }` balances that noteRows state. Either can be undefined. */
export function findNoteBalances(noteRows, format) {
  const balances = noteRows.map((row) => readBalance(row, format)).filter(({ amount }) => amount);
  const hasLabel = (pattern) => (balance) => balance.labels.some((label) => pattern.test(label));
  const isCurrentBalance = (balance) =>
    hasLabel(BALANCE_PATTERN)(balance) &&
    !hasLabel(OPENING_LABEL_PATTERN)(balance) &&
    !hasLabel(AVAILABLE_PATTERN)(balance);
  return {
    opening: sortByDate(balances.filter(hasLabel(OPENING_LABEL_PATTERN))).at(0),
    closing:
      sortByDate(balances.filter(hasLabel(CLOSING_LABEL_PATTERN))).at(-1) ??
      balances.find(isCurrentBalance),
  };
}
