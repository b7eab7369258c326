import { findMaxItem } from "../../../statements/collections.js";
import { splitCurrency } from "../../../statements/csv/amountCells.js";
import { getHeaderRank, isDateHeader } from "../../../statements/csv/headerVocabulary.js";
import { normalizeWords } from "../../../statements/csv/words.js";
import { getOverlap } from "./cells.js";

const MAX_HEADER_LENGTH = 32;
const MAX_TITLE_LENGTH = 48;
// A card's summary box also has a date and an amount under its headings.
const SUMMARY_HEADING_PATTERN = /statement date|payment due|credit limit|minimum/i;
const MONEY_ROLES = ["balance", "debit", "credit", "amount"];

function getColumnRole(text) {
  if (text.length > MAX_HEADER_LENGTH) return "other";
  const words = normalizeWords(splitCurrency(text).label);
  if (isDateHeader(words)) return "date";
  const roles = MONEY_ROLES.filter((role) => getHeaderRank(role, words) >= 0);
  return roles.includes("debit") && roles.includes("credit") ? "amount" : (roles[0] ?? "other");
}

/** US banks list deposits and withdrawals in separate tables, without signs. */
function getAmountRole(tableTitle) {
  const hasDeposits = /\bdeposits\b/i.test(tableTitle);
  const hasWithdrawals = /\b(?:withdrawals|checks paid)\b|^fees$/i.test(tableTitle);
  if (
    hasDeposits === hasWithdrawals ||
    tableTitle.length > MAX_TITLE_LENGTH ||
    /[\d.]/.test(tableTitle)
  )
    return "amount";
  return hasDeposits ? "credit" : "debit";
}

/** Returns `[{ role, start, end }]` when cells are the header of a transaction table, or null. */
export function parseHeader(cells, tableTitle) {
  if (cells.length < 3 || cells.some(({ text }) => /\d/.test(text))) return null;
  if (cells.some(({ text }) => SUMMARY_HEADING_PATTERN.test(text))) return null;
  const columns = cells.map(({ text, start, end }) => ({ role: getColumnRole(text), start, end }));
  const roles = columns.map((column) => column.role);
  const hasDirectionColumns = roles.includes("debit") && roles.includes("credit");
  if (!roles.includes("date") || !(hasDirectionColumns || roles.includes("amount"))) return null;

  // An earlier "Value" or "Amount" holds the value date or a foreign amount.
  const amountIndex = hasDirectionColumns ? -1 : roles.lastIndexOf("amount");
  return columns.map((column, index) => {
    if (column.role !== "amount") return column;
    return { ...column, role: index === amountIndex ? getAmountRole(tableTitle) : "other" };
  });
}

/** Without a header, a row ends with its amount, or with its amount and the balance. */
function assignTrailingCells(cells) {
  const moneyCells = cells.slice(cells.findLastIndex((cell) => !cell.money) + 1);
  const [amount, balance] = moneyCells.slice(-2);
  return { amount, balance };
}

/** Amounts and headers are often aligned differently, so a cell belongs to the nearest column. */
export function getCellRole(cell, columns) {
  const column = findMaxItem(columns, (candidate) => getOverlap(candidate, cell));
  return cell.isInline && getOverlap(column, cell) <= 0 ? "other" : column.role;
}

/** Returns the cells of a row that are its `{ debit, credit, amount, balance }`, each optional. */
export function assignMoneyCells(cells, columns) {
  if (!columns) return assignTrailingCells(cells);
  const entries = cells
    .filter((cell) => cell.money)
    .map((cell) => [getCellRole(cell, columns), cell]);
  return Object.fromEntries(entries.filter(([role]) => MONEY_ROLES.includes(role)));
}
