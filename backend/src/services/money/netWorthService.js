import {
  calculateNetWorth,
  completeRates,
  getOldestRateDate,
  isRateStale,
  listMissingRates,
} from "@bideworth/domain/money";
import {
  listCustomRates,
  listLatestRates,
} from "../../repositories/money/exchangeRateRepository.js";

/** Returns the total of accounts in baseCurrency, with the rates that are old, missing or typed. */
export async function getNetWorth({ database }, { userId, accounts, baseCurrency, today }) {
  const [referenceRates, customRates] = await Promise.all([
    listLatestRates(database),
    listCustomRates(database, userId),
  ]);
  const ratesPerEuro = Object.fromEntries(
    referenceRates.map((rate) => [rate.currency, rate.ratePerEuro]),
  );
  const rates = completeRates(ratesPerEuro, customRates);
  const currencies = [baseCurrency, ...accounts.map((account) => account.currency)];
  const ratesAsOf = getOldestRateDate(referenceRates, currencies);
  return {
    ...calculateNetWorth({ accounts, baseCurrency, ratesPerEuro: rates }),
    currency: baseCurrency,
    ratesAsOf,
    areRatesStale: ratesAsOf !== null && isRateStale(ratesAsOf, today),
    missingRates: listMissingRates({ currencies, baseCurrency, rates }),
    customRates: customRates.filter((rate) => currencies.includes(rate.currency)),
  };
}
