import { getCurrencyDecimals, isCurrencyCode } from "@bideworth/domain/money";
import { createAmbiguityError } from "../statementErrors.js";
import { negateAmount, parsePlainAmount } from "../statementValues.js";

const MAX_AMOUNT_LENGTH = 48;
const CURRENCIES_BY_SYMBOL = new Map([
  ["€", "EUR"],
  ["EURO", "EUR"],
  ["EUROS", "EUR"],
  ["£", "GBP"],
  ["US$", "USD"],
  ["R$", "BRL"],
  ["ZŁ", "PLN"],
  ["KČ", "CZK"],
  ["FT", "HUF"],
  ["LEI", "RON"],
  ["₺", "TRY"],
  ["₹", "INR"],
  ["RUR", "RUB"],
]);
// Symbols that mark an amount without naming one currency, such as $ and kr.
const OTHER_SYMBOL_PATTERN = /^([A-Z]{0,2}\$|KR\.?|S?FR\.?|DHS?|\P{ASCII}{1,3})$/u;
const CURRENCY_TOKEN_PATTERN =
  /(?:(?<!paid |money )\b(?:in|en|em) )?(?<!\p{L})([a-z]{3}|euros?|zł|kč|[€£])(?!\p{L})/giu;
const WORD_LIKE_CODES = ["ALL", "BOB", "CHE", "CUP", "MAD", "PEN", "SOS", "TOP"];

const CELL_PATTERN = /^(\D*?)((?:\d|(?<!\p{L})[.,](?=\d))[\d.,'’\s]*)(\D*)$/u;
// Most cells have this form, which needs none of the patterns below.
const PLAIN_CELL_PATTERN = /^-?[1-9]\d{0,12}[.,]\d\d$/;
const DIRECTION_PATTERN = /(?<![A-Z])(?:(DR|DB|D|S)|CR|C|H)(?![A-Z$])\.?|\+/;
const MINUS_PATTERN = /[-−–(]/;
// Each captures the integer part and the fraction. Groups of two are Indian lakhs.
const NUMBER_PATTERNS = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?$/,
};
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the ISO code for a code or an unambiguous symbol, or null. */
export function parseCurrency(text) {
  const label = text.toUpperCase();
  return isCurrencyCode(label) ? label : (CURRENCIES_BY_SYMBOL.get(label) ?? null);
}

/** Splits a header such as "Amount (EUR)" or "Betrag in €" into `{ currency, label }`. */
export function splitCurrency(text) {
  const match = [...text.matchAll(CURRENCY_TOKEN_PATTERN)].find(
    ([, token]) => parseCurrency(token) && !WORD_LIKE_CODES.includes(token.toUpperCase()),
  );
  if (!match) return { currency: null, label: text };
  return { currency: parseCurrency(match[1]), label: text.replace(match[0], "") };
}

export function isBlankAmount(cell) {
  return cell === "" || /^([-–—]+|n\/?a|null)$/i.test(cell);
}

/**
 * Returns `{ digits, isNegative, mark, currency }` for a cell such as "-£1,020.50", "(45,00)" or
 * "12.00 CR", or null. `mark` is "debit" or "credit" when the cell has DR, CR or a plus sign.
 */
export function splitAmountCell(cell) {
  if (PLAIN_CELL_PATTERN.test(cell)) {
    const isNegative = cell.startsWith("-");
    return { digits: isNegative ? cell.slice(1) : cell, isNegative, mark: null, currency: null };
  }
  const match =
    cell.length <= MAX_AMOUNT_LENGTH && CELL_PATTERN.exec(cell.replace(/[.,][-–]$/, ""));
  if (!match) return null;
  const digits = match[2].trimEnd();
  if (!NUMBER_PATTERNS["."].test(digits) && !NUMBER_PATTERNS[","].test(digits)) return null;

  const affixes = `${match[1]} ${match[3]}`.toUpperCase().trim();
  if (affixes === "" || affixes === "-") {
    return { digits, isNegative: affixes === "-", mark: null, currency: null };
  }
  const direction = DIRECTION_PATTERN.exec(affixes);
  const label = affixes.replace(DIRECTION_PATTERN, "").replace(/[-−–+()\s]/g, "");
  const currency = parseCurrency(label);
  if (label !== "" && !currency && !OTHER_SYMBOL_PATTERN.test(label)) return null;
  const mark = direction && (direction[1] ? "debit" : "credit");
  return { digits, isNegative: mark === "debit" || MINUS_PATTERN.test(affixes), mark, currency };
}

export function isAmountCell(cell) {
  return splitAmountCell(cell) !== null;
}

/**
 * Returns the decimal string for the result of splitAmountCell, or null when it is too large.
 * decimalSeparator decides only for digits that read both ways, such as "2.000".
 */
export function convertToAmount({ digits, isNegative }, decimalSeparator = ".") {
  if (PLAIN_CELL_PATTERN.test(digits)) return (isNegative ? "-" : "") + digits.replace(",", ".");
  const [, integer, fraction = ""] =
    NUMBER_PATTERNS[decimalSeparator].exec(digits) ??
    NUMBER_PATTERNS[decimalSeparator === "." ? "," : "."].exec(digits);
  const amount = parsePlainAmount(`${integer.replace(/\D/g, "")}.${fraction}`);
  return amount && isNegative ? negateAmount(amount) : amount;
}

/** Decides the decimal separator of a file from all of its numbers, which splitAmountCell returned. */
export function chooseDecimalSeparator(numbers, { currency, answer }) {
  const example = numbers.find(({ digits }) => AMBIGUOUS_NUMBER_PATTERN.test(digits));
  const separators = Object.keys(NUMBER_PATTERNS);
  const fittingSeparators = separators.filter((separator) =>
    numbers.every(({ digits }) => NUMBER_PATTERNS[separator].test(digits)),
  );
  if (!example || fittingSeparators.length === 1) return fittingSeparators[0];
  if (answer) return answer;

  // "12.500" is twelve and a half dinars, but twelve thousand five hundred yen.
  const decimals = getCurrencyDecimals(currency);
  if (decimals !== 2) {
    return separators.find((separator) => example.digits.includes(separator) === decimals > 2);
  }
  throw createAmbiguityError({
    type: "decimalSeparator",
    example: example.digits,
    options: separators.map((value) => ({
      value,
      amount: convertToAmount({ digits: example.digits }, value),
    })),
  });
}
