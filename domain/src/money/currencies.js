import { countries } from "countries-list";
import { currencies } from "countries-list/currencies";
import { z } from "zod";
import { searchByName } from "../text/index.js";

const COMMON_CURRENCIES = ["GBP", "EUR", "USD", "CHF", "AED"];

// Each country's main currency. This leaves out ISO 4217's metals, funds and test codes.
const NATIONAL_CURRENCIES = Object.values(countries)
  .map((country) => country.currency[0])
  .filter(isCurrencyCode)
  .sort();
const SELECTABLE_CURRENCIES = [...new Set([...COMMON_CURRENCIES, ...NATIONAL_CURRENCIES])];

export function isCurrencyCode(text) {
  return Object.hasOwn(currencies, text);
}

export const currencySchema = z.string().refine(isCurrencyCode, "Unknown ISO 4217 code");

export function getCurrencyName(currency) {
  return currencies[currency]?.name ?? currency;
}

export function getCurrencyDecimals(currency) {
  return currencies[currency]?.decimals ?? 2;
}

/** Returns the code and the symbols that people write beside an amount in currency. */
export function getCurrencySymbols(currency) {
  const { symbol = currency, symbolNative = currency } = currencies[currency] ?? {};
  const prefixedSymbols = [currency[0] + symbolNative, currency.slice(0, 2) + symbolNative];
  return [currency, symbol, symbolNative, ...prefixedSymbols];
}

export function getCountryCurrency(countryCode) {
  return countries[countryCode].currency.find(isCurrencyCode) ?? "USD";
}

export function searchCurrencies(query) {
  return searchByName(SELECTABLE_CURRENCIES, query, (currency) => [
    ...getCurrencySymbols(currency),
    getCurrencyName(currency),
  ]);
}
