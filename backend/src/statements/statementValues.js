import { isCalendarDate } from "@bideworth/domain/calendar";
import Big from "big.js";

const MAX_DECIMALS = 4;
const MAX_DESCRIPTION_LENGTH = 500;
const PLAIN_NUMBER_PATTERN = /^([-+]?)0{0,20}(\d{0,13})(?:[.,](\d{0,20}))?$/;

/** Returns a Big as a decimal string with two to MAX_DECIMALS decimals. */
export function formatAmount(value) {
  return value
    .round(MAX_DECIMALS)
    .toFixed(MAX_DECIMALS)
    .replace(/0{1,2}$/, "");
}

export function negateAmount(amount) {
  if (amount.startsWith("-")) return amount.slice(1);
  return Number(amount) === 0 ? amount : `-${amount}`;
}

export function sumAmounts(rows) {
  return rows.reduce((sum, { amount }) => sum.plus(amount), Big(0));
}

/** Returns the amount for a number without group separators, such as "-6.25000" or "620,3", or null. */
export function parsePlainAmount(text = "") {
  const match = PLAIN_NUMBER_PATTERN.exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, sign, integer, fraction = ""] = match;
  const digits = `${integer || 0}.${fraction || 0}`;
  const amount = fraction.length === 2 ? digits : formatAmount(Big(digits));
  return sign === "-" ? negateAmount(amount) : amount;
}

/** Returns the calendar date, or null when it does not exist. A two-digit year is 1970 to 2069. */
export function createDate(year, month, day) {
  const century = Number(year) < 70 ? "20" : "19";
  const fullYear = String(year).length === 2 ? century + year : year;
  const date = `${fullYear}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
  return isCalendarDate(date) ? date : null;
}

function cleanText(text) {
  return text
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/**
 * Returns `{ merchant, description }` for a row's texts, which start with the counterparty. A text
 * that another one contains is left out of the description.
 */
export function describeTransaction(texts) {
  const parts = texts
    .filter((text) => text && text !== "-")
    .map(cleanText)
    .filter(Boolean);
  const [merchant = "", ...otherParts] = parts;
  let description = merchant;
  for (const part of otherParts) {
    if (description.toLowerCase().includes(part.toLowerCase())) continue;
    description = part.toLowerCase().includes(description.toLowerCase())
      ? part
      : `${description} ${part}`;
  }
  return { merchant, description: description.slice(0, MAX_DESCRIPTION_LENGTH) };
}

export function getLineNumber(text, offset) {
  return text.slice(0, offset).split("\n").length;
}
