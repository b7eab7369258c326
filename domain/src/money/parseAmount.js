import Big from "big.js";
import { AppError } from "../errors/index.js";
import { isDebtType } from "./accounts.js";
import { getCurrencyDecimals, getCurrencySymbols, isCurrencyCode } from "./currencies.js";

const MAX_INTEGER_DIGITS = 13;
const MAX_RATE_DECIMALS = 8;
// By maxDecimals. Trailing zeros are accepted in JPY "1500.00", and disambiguate KWD "250.7500".
const PADDED_FRACTION_LENGTHS = { 0: 2, 3: 4 };

// Both patterns capture the integer part and the fraction. Groups of two are Indian lakhs.
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/;
const SEARCHED_AMOUNT_PATTERN = /^[-+$£€¥₹ ]*(\d[\d.,' ]*)[$£€¥₹]?$/;

function parseUnsignedNumber(text, maxDecimals) {
  const matches = [DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN]
    .map((pattern) => pattern.exec(text))
    .filter(Boolean);
  if (matches.length === 0 || !/\d/.test(text)) {
    throw new AppError("amount_invalid", `text "${text}" is not a number`);
  }

  const maxFractionLength = PADDED_FRACTION_LENGTHS[maxDecimals] ?? maxDecimals;
  const values = matches
    .filter(([, , fraction = ""]) => fraction.length <= maxFractionLength)
    .map(([, integer, fraction = ""]) => Big(`0${integer.replace(/\D/g, "")}.${fraction}0`))
    .filter((value) => value.round(maxDecimals).eq(value));
  if (values.length === 0) {
    throw new AppError("amount_too_precise", `text "${text}" exceeds maxDecimals ${maxDecimals}`, {
      maxDecimals,
    });
  }
  if (!values[0].eq(values.at(-1))) {
    throw new AppError("amount_ambiguous", `text "${text}" has an ambiguous separator`, {
      text,
      digits: text.replace(/\D/g, ""),
    });
  }
  if (values[0].gte(`1e${MAX_INTEGER_DIGITS}`)) {
    throw new AppError(
      "amount_too_large",
      `text "${text}" exceeds MAX_INTEGER_DIGITS ${MAX_INTEGER_DIGITS}`,
    );
  }
  return values[0];
}

function normalizePunctuation(text) {
  return text
    .normalize("NFKC")
    .replace(/[\u2212\u2013]/g, "-")
    .replace(/\u2019/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

function assertCurrencyLabel(label, currency) {
  const symbols = getCurrencySymbols(currency).map((symbol) =>
    symbol.normalize("NFKC").toUpperCase(),
  );
  if (label === "" || symbols.includes(label)) return;
  const code =
    isCurrencyCode(label) || /[$£€¥₹]/.test(label) ? "amount_currency_mismatch" : "amount_invalid";
  throw new AppError(code, `label "${label}" is not a symbol of currency ${currency}`, {
    label,
    currency,
  });
}

/**
 * Returns the decimal string for an amount as people type it: "350,000", "350.000,50" or
 * "€ 350 000". Throws an AppError when the text has no value or more than one.
 */
export function parseAmount(text, currency) {
  const [, prefix, numberText, suffix] = /^([^\d.,]*)([\d.,' ]*)(.*)$/.exec(
    normalizePunctuation(text),
  );
  const affixes = prefix + suffix;
  const decimals = getCurrencyDecimals(currency);
  const value = parseUnsignedNumber(numberText.trim(), decimals);
  assertCurrencyLabel(affixes.replace(/[-+]/, "").trim().toUpperCase(), currency);
  return (affixes.includes("-") ? value.neg() : value).toFixed(decimals);
}

/** Returns the signed balance. For a debt, "owed" or "credit" decides the sign, not the amount's own. */
export function applyDebtDirection(amount, { type, direction }) {
  if (!isDebtType(type)) return amount;
  const magnitude = amount.replace("-", "");
  return direction === "owed" ? `-${magnitude}` : magnitude;
}

export function parseBalance({ balanceText, currency, type, direction }) {
  return applyDebtDirection(parseAmount(balanceText, currency), { type, direction });
}

/** Like parseAmount, for a value that must be above zero. */
export function parsePositiveAmount(text, currency) {
  const amount = parseAmount(text, currency);
  if (Big(amount).lte(0))
    throw new AppError("amount_not_positive", `text "${text}" is not above 0`);
  return amount;
}

/** Returns `{ minAmount, maxAmount }` for a searched amount, or null. "12" finds 12.00 to 12.99. */
export function parseAmountRange(text) {
  const numberText = SEARCHED_AMOUNT_PATTERN.exec(normalizePunctuation(text))?.[1].trim() ?? "";
  const match = [DECIMAL_POINT_PATTERN, DECIMAL_COMMA_PATTERN]
    .map((pattern) => pattern.exec(numberText))
    .find((result) => result && (result[2] ?? "").length <= 2);
  if (numberText === "" || !match) return null;
  const [, integer, fraction = ""] = match;
  const prefix = `${integer.replace(/\D/g, "")}.${fraction}`;
  return { minAmount: `${prefix}0`, maxAmount: `${prefix}9999` };
}

/** Returns the decimal string for a typed exchange rate, which must be above zero. */
export function parseRate(text) {
  const value = parseUnsignedNumber(normalizePunctuation(text), MAX_RATE_DECIMALS);
  if (value.eq(0)) throw new AppError("amount_not_positive", `text "${text}" is not above 0`);
  return value.toFixed();
}
