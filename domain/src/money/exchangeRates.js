import Big from "big.js";
import { z } from "zod";
import { getDayDifference } from "../calendar/index.js";
import { currencySchema } from "./currencies.js";

const MAX_CURRENT_RATE_AGE_DAYS = 3;
const MAX_RATE_CHANGE_FACTOR = 2;
const RATE_CHANGE_WINDOW_DAYS = 7;

// Units of each pegged currency per unit of its anchor currency.
const PEGS_BY_ANCHOR = {
  EUR: { BAM: "1.95583", XOF: "655.957", XAF: "655.957", CVE: "110.265" },
  GBP: { GIP: "1", FKP: "1", SHP: "1", JEP: "1", GGP: "1", IMP: "1" },
  USD: {
    AED: "3.6725",
    SAR: "3.75",
    QAR: "3.64",
    BHD: "0.376",
    OMR: "0.3845",
    JOD: "0.709",
    BMD: "1",
    BSD: "1",
    BBD: "2",
    BZD: "2",
    XCD: "2.7",
  },
};

const PEGS_BY_CURRENCY = new Map(
  Object.entries(PEGS_BY_ANCHOR).flatMap(([anchorCurrency, pegs]) =>
    Object.entries(pegs).map(([currency, unitsPerAnchor]) => [
      currency,
      { anchorCurrency, unitsPerAnchor },
    ]),
  ),
);

export const customRateSchema = z
  .object({
    currency: currencySchema,
    anchorCurrency: currencySchema,
    unitsPerAnchor: z
      .string()
      .regex(/^\d{1,13}(\.\d{1,8})?$/)
      .regex(/[1-9]/, "Expected a rate above 0"),
  })
  .refine(
    (rate) => rate.currency !== rate.anchorCurrency,
    "currency must differ from anchorCurrency",
  );

function findAnchoredRate(rates, { anchorCurrency, unitsPerAnchor }) {
  const anchorRate = findRatePerEuro(rates, anchorCurrency);
  return anchorRate && Big(anchorRate).times(unitsPerAnchor).toFixed();
}

/** Returns the units of currency per euro, from `rates` or else through its peg, or null. */
export function findRatePerEuro(rates, currency) {
  if (currency === "EUR") return "1";
  const peg = PEGS_BY_CURRENCY.get(currency);
  return rates[currency] || (peg ? findAnchoredRate(rates, peg) : null);
}

/**
 * Returns ratesPerEuro plus customRates, which never replace a known rate.
 * customRate: `{ currency, anchorCurrency, unitsPerAnchor }`.
 */
export function addCustomRates(ratesPerEuro, customRates) {
  const rates = { ...ratesPerEuro };
  for (const customRate of customRates) {
    const { currency } = customRate;
    rates[currency] = findRatePerEuro(rates, currency) ?? findAnchoredRate(rates, customRate);
  }
  return rates;
}

function getReferenceCurrency(currency) {
  return PEGS_BY_CURRENCY.get(currency)?.anchorCurrency ?? currency;
}

/** Returns the currencies whose reference rates convert `currencies`: each one, or its peg's anchor. */
export function listReferenceCurrencies(currencies) {
  return [...new Set(currencies.map(getReferenceCurrency))];
}

/** Returns amount in toCurrency as an unrounded Big, or null when either currency has no rate. */
export function convertAmount(amount, { fromCurrency, toCurrency, rates = {} }) {
  if (fromCurrency === toCurrency) return Big(amount);
  // A shared anchor's rate cancels out, so AED converts to USD or SAR without a USD rate.
  const anchorCurrency = getReferenceCurrency(fromCurrency);
  const hasSharedAnchor = anchorCurrency === getReferenceCurrency(toCurrency);
  const knownRates = hasSharedAnchor ? { [anchorCurrency]: "1", ...rates } : rates;
  const fromRate = findRatePerEuro(knownRates, fromCurrency);
  const toRate = findRatePerEuro(knownRates, toCurrency);
  return fromRate && toRate ? Big(amount).times(toRate).div(fromRate) : null;
}

/** Returns the `{ currency, anchorCurrency }` pairs that converting currencies to baseCurrency lacks. */
export function listMissingRates({ currencies, baseCurrency, rates }) {
  const foreignCurrencies = [...new Set(currencies)].filter(
    (fromCurrency) => !convertAmount(1, { fromCurrency, toCurrency: baseCurrency, rates }),
  );
  if (foreignCurrencies.length === 0) return [];

  const requiredCurrencies = [baseCurrency, ...foreignCurrencies];
  const anchorCurrency =
    requiredCurrencies.find((currency) => findRatePerEuro(rates, currency)) ?? "EUR";
  return requiredCurrencies
    .filter((currency) => !findRatePerEuro(rates, currency))
    .map((currency) => ({ currency, anchorCurrency }));
}

export function isRateStale(rateDate, today) {
  return getDayDifference(rateDate, today) > MAX_CURRENT_RATE_AGE_DAYS;
}

/**
 * Returns false when nextRate differs from previousRate by more than MAX_RATE_CHANGE_FACTOR within
 * RATE_CHANGE_WINDOW_DAYS. A change that outlasts the window is a real devaluation.
 */
export function isPlausibleRateChange(previousRate, nextRate) {
  if (getDayDifference(previousRate.rateDate, nextRate.rateDate) > RATE_CHANGE_WINDOW_DAYS)
    return true;
  const factor = Big(nextRate.ratePerEuro).div(previousRate.ratePerEuro);
  return factor.lte(MAX_RATE_CHANGE_FACTOR) && factor.gte(1 / MAX_RATE_CHANGE_FACTOR);
}

/** Returns the date of the oldest of referenceRates that converting between currencies uses, or null. */
export function getOldestRateDate(referenceRates, currencies) {
  const referenceCurrencies = listReferenceCurrencies(currencies);
  if (referenceCurrencies.length < 2) return null;
  const rateDates = referenceRates
    .filter((rate) => referenceCurrencies.includes(rate.currency))
    .map((rate) => rate.rateDate);
  return rateDates.sort()[0] ?? null;
}
