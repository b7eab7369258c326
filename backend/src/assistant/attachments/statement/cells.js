// A cell is `{ text, start, end, money, isInline }`: a run of text between column gaps, with its character
// offsets. `money` is null unless the cell is an amount. An inline amount may end a description.
import { getCurrencyDecimals } from "@bideworth/domain/money";
import Big from "big.js";
import { convertToAmount, splitAmountCell } from "../../../statements/csv/amountCells.js";

const CELL_PATTERN = /\S+(?: \S+)*/g;
// Marks that banks print in a narrow column of their own, after the amount.
const SUFFIX_PATTERN = /^(?:CR|DR|OD|[CDSH])\.?$/i;
const TRAILING_AMOUNT_PATTERN =
  /(?<= )[-−+(]?[£$€]?-?(?:\d{1,3}(?: \d{3})+,|\d[\d.,']*[.,])\d{2}\)?(?: ?(?:€|CR|DR|OD|[A-Z]{3})|[-+])?$/;

/** Returns `{ value, mark, currency }`, or null. The decimals tell an amount from a reference. */
function parseMoney(text, currency) {
  const number = splitAmountCell(text.replace(/OD$/, "DR"));
  if (!number) return null;
  const decimals = currency ? getCurrencyDecimals(currency) : 2;
  const digits = decimals === 0 ? number.digits.replace(/\D(?=\d{3})/g, "") : number.digits;
  const decimalSeparator = decimals === 0 ? "." : digits.at(-decimals - 1);
  if (decimalSeparator !== "." && decimalSeparator !== ",") return null;
  const amount = convertToAmount({ ...number, digits }, decimalSeparator);
  const printedCurrency = number.currency ?? (text.includes("$") ? "$" : null);
  return amount && { value: Big(amount), mark: number.mark, currency: printedCurrency };
}

function createCell(text, start, currency) {
  return { text, start, end: start + text.length, money: parseMoney(text, currency) };
}

/** Splits off amounts that a single space separates from the text before them. */
function splitTrailingAmounts(cell, currency) {
  const match = !cell.money && TRAILING_AMOUNT_PATTERN.exec(cell.text);
  if (!match) return [cell];
  const amountCell = createCell(match[0], cell.start + match.index, currency);
  if (!amountCell.money) return [cell];
  const leadingCell = createCell(cell.text.slice(0, match.index - 1), cell.start, currency);
  return [...splitTrailingAmounts(leadingCell, currency), { ...amountCell, isInline: true }];
}

export function splitCells(lineText, currency) {
  const cells = [];
  for (const { 0: text, index } of lineText.matchAll(CELL_PATTERN)) {
    const previousCell = cells.at(-1);
    const markedMoney =
      previousCell?.money &&
      SUFFIX_PATTERN.test(text) &&
      parseMoney(`${previousCell.text} ${text}`, currency);
    if (markedMoney) previousCell.money = markedMoney;
    else cells.push(...splitTrailingAmounts(createCell(text, index, currency), currency));
  }
  return cells;
}

export function joinCells(cells) {
  return cells.map((cell) => cell.text).join(" ");
}

/** Returns the length that two cells share, or the negated gap between them. */
export function getOverlap(first, second) {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}
