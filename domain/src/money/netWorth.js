import Big from "big.js";
import { isAccountInView } from "./accounts.js";
import { getCurrencyDecimals } from "./currencies.js";
import { convertAmount } from "./exchangeRates.js";
import { groupItems } from "./groupItems.js";

// big.js rounds each quotient to 20 decimals, which can leave a sum just short of an exact half cent.
const EXACT_SUM_DECIMALS = 15;

/** Returns the user's share of the account's balance, unrounded, as a decimal string. */
export function getOwnedBalance({ balance, sharePct }) {
  return Big(balance)
    .times(sharePct ?? 100)
    .times("0.01")
    .toFixed();
}

function sumValues(values) {
  return values.reduce((sum, value) => sum.plus(value), Big(0)).round(EXACT_SUM_DECIMALS);
}

/**
 * Returns `{ total, assets, debts, valuesByAccountId }` in baseCurrency, and the ids of the accounts
 * that are left out for lack of a rate. The total is rounded once, after summing.
 */
export function calculateNetWorth({ accounts, baseCurrency, ratesPerEuro }) {
  const decimals = getCurrencyDecimals(baseCurrency);
  const values = [];
  const valuesByAccountId = {};
  const excludedAccountIds = [];
  for (const account of accounts.filter(isAccountInView)) {
    const value = convertAmount(getOwnedBalance(account), {
      fromCurrency: account.currency,
      toCurrency: baseCurrency,
      rates: ratesPerEuro,
    });
    if (value === null) {
      excludedAccountIds.push(account.id);
    } else {
      values.push(value);
      valuesByAccountId[account.id] = value.round(decimals).toFixed(decimals);
    }
  }

  const total = sumValues(values).round(decimals);
  const assets = sumValues(values.filter((value) => value.gt(0))).round(decimals);
  return {
    total: total.toFixed(decimals),
    assets: assets.toFixed(decimals),
    debts: total.minus(assets).toFixed(decimals),
    valuesByAccountId,
    excludedAccountIds,
  };
}

/**
 * Returns `{ key, total }` in baseCurrency for each value of the accounts' `field`, largest first.
 * A group in which no account has a rate is left out.
 */
export function splitNetWorth({ accounts, field, baseCurrency, ratesPerEuro }) {
  return [...groupItems(accounts, (account) => account[field])]
    .flatMap(([key, groupAccounts]) => {
      const { total, excludedAccountIds } = calculateNetWorth({
        accounts: groupAccounts,
        baseCurrency,
        ratesPerEuro,
      });
      return excludedAccountIds.length < groupAccounts.length ? [{ key, total }] : [];
    })
    .sort((first, second) => Big(second.total).cmp(first.total));
}
