import {
  addCustomRates,
  calculateNetWorth,
  getOldestRateDate,
  groupItems,
  isRateStale,
  listHistoryDates,
  listMissingRates,
  listReferenceCurrencies,
  splitNetWorth,
} from "@bideworth/domain/money";
import {
  findFirstBalanceDate,
  listBalancesOnDates,
  listRatesOnDates,
} from "../../repositories/money/historyRepository.js";
import { getViewAndPortfolio } from "./moneyViewService.js";

function getRatesPerEuro({ referenceRates, customRates }) {
  const entries = referenceRates.map((rate) => [rate.currency, rate.ratePerEuro]);
  return addCustomRates(Object.fromEntries(entries), customRates);
}

/** Returns the view's total in the portfolio's currency, with the rates that are old, missing or typed. */
export function summarizeNetWorth(portfolio, { view: { accounts, partner }, today }) {
  const { baseCurrency, referenceRates, customRates } = portfolio;
  const rates = getRatesPerEuro(portfolio);
  const currencies = [baseCurrency, ...accounts.map((account) => account.currency)];
  const ratesAsOf = getOldestRateDate(referenceRates, currencies);
  return {
    ...calculateNetWorth({ accounts, baseCurrency, ratesPerEuro: rates }),
    currency: baseCurrency,
    ratesAsOf,
    areRatesStale: ratesAsOf !== null && isRateStale(ratesAsOf, today),
    missingRates: listMissingRates({ currencies, baseCurrency, rates }),
    customRates: partner ? [] : customRates.filter((rate) => currencies.includes(rate.currency)),
  };
}

/** Returns `{ key, total }` in the portfolio's currency for each value of the accounts' `field`. */
export function listSubtotals(portfolio, { accounts, field }) {
  const { baseCurrency } = portfolio;
  return splitNetWorth({ accounts, field, baseCurrency, ratesPerEuro: getRatesPerEuro(portfolio) });
}

/** Returns the ids of the accounts that no rate converts to the portfolio's currency. */
export function listExcludedAccountIds(portfolio, accounts) {
  const { baseCurrency } = portfolio;
  const ratesPerEuro = getRatesPerEuro(portfolio);
  return calculateNetWorth({ accounts, baseCurrency, ratesPerEuro }).excludedAccountIds;
}

/** Returns `{ date, total }` for each of dates, at that date's balances and rates. */
async function listPastTotals(database, { view, portfolio, dates }) {
  const accountIds = [...view.accountsByMemberId.keys()];
  const currencies = listReferenceCurrencies([
    portfolio.baseCurrency,
    ...view.accounts.map(({ currency }) => currency),
    ...portfolio.customRates.map(({ anchorCurrency }) => anchorCurrency),
  ]);
  const [balances, rates] = await Promise.all([
    listBalancesOnDates(database, { accountIds, dates }),
    listRatesOnDates(database, { currencies, dates }),
  ]);
  const accountsById = new Map(view.accounts.map((account) => [account.id, account]));
  const ratesByDate = groupItems(rates, (rate) => rate.date);

  return [...groupItems(balances, (row) => row.date)].map(([date, rows]) => {
    const { total } = calculateNetWorth({
      accounts: rows.map(({ accountId, balance }) => ({ ...accountsById.get(accountId), balance })),
      baseCurrency: portfolio.baseCurrency,
      ratesPerEuro: getRatesPerEuro({ ...portfolio, referenceRates: ratesByDate.get(date) ?? [] }),
    });
    return { date, total };
  });
}

/** Returns net worth, its history over `range`, and its split by currency and by account type. */
export async function getNetWorthReport(dependencies, { range, today, ...scope }) {
  const { database } = dependencies;
  const { view, portfolio } = await getViewAndPortfolio(dependencies, scope);
  const { accounts } = view;
  const netWorth = summarizeNetWorth(portfolio, { view, today });
  const firstBalanceDate = await findFirstBalanceDate(database, [
    ...view.accountsByMemberId.keys(),
  ]);
  const dates = listHistoryDates({ range, firstBalanceDate, today }).slice(0, -1);
  const pastTotals = await listPastTotals(database, { view, portfolio, dates });
  return {
    partner: view.partner,
    netWorth,
    history: pastTotals.length > 0 ? [...pastTotals, { date: today, total: netWorth.total }] : [],
    byCurrency: listSubtotals(portfolio, { accounts, field: "currency" }),
    byType: listSubtotals(portfolio, { accounts, field: "type" }),
  };
}
