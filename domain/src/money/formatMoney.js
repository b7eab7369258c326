import Big from "big.js";
import { getCurrencyDecimals } from "./currencies.js";

const MINUS_SIGN = "\u2212";

// Constructing an Intl.NumberFormat costs far more than using one.
const formatters = new Map();

function getFormatter(currency, decimals) {
  const key = `${currency}:${decimals}`;
  if (!formatters.has(key)) {
    const options = {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    };
    formatters.set(key, new Intl.NumberFormat("en-GB", options));
  }
  return formatters.get(key);
}

/** Formats a decimal string, such as "-1249.85" in GBP as "−£1,249.85". */
export function formatMoney(amount, currency, { decimals = getCurrencyDecimals(currency) } = {}) {
  const roundedAmount = Big(amount).round(decimals);
  const text = getFormatter(currency, decimals).format(roundedAmount.abs().toNumber());
  return roundedAmount.lt(0) ? MINUS_SIGN + text : text;
}
