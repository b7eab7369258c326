// What both protocols do after reading a bank's account. One such account is a `source`:
// { resourceId, accountNumber, name, type, owner, balances, transactions }
// balance: { currency, amount, rank, date, isCurrent }
// - amount: a Big, negative when owed, or null when credit cannot be told from the user's money
// - rank: the index of the balance's type in the order of preference, or -1
// - isCurrent: true for the running booked balance, whose date is that of its last change
import { addDays } from "@bideworth/domain/calendar";
import { getCurrencyDecimals, groupItems } from "@bideworth/domain/money";
import { z } from "zod";
import { BankError } from "./BankError.js";

// Covers the longest run of bank holidays. An older closing balance is that of a past statement.
const MAX_BALANCE_AGE_DAYS = 5;

// By ISO 20022 cash account type.
const ACCOUNT_TYPES = {
  CARD: "card",
  LLSV: "savings",
  MOMA: "savings",
  ONDP: "savings",
  SVGS: "savings",
  LOAN: "loan",
  MGLD: "loan",
};

export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const decimalSchema = z.coerce.string().regex(/^-?\d{1,14}(\.\d+)?$/);
export const optionalTextSchema = z.string().trim().nullish();

export function getAccountType(cashAccountType) {
  return ACCOUNT_TYPES[cashAccountType] ?? "current";
}

/** Pads a Big to the currency's decimals, and never rounds it. */
export function formatAmount(amount, currency) {
  const paddedAmount = amount.toFixed(getCurrencyDecimals(currency));
  return amount.eq(paddedAmount) ? paddedAmount : amount.toFixed();
}

function selectBalance(balances) {
  const usableBalances = balances.filter(({ amount, rank }) => amount !== null && rank >= 0);
  if (usableBalances.length === 0)
    throw new BankError("bank_unavailable", "fetchBalances returned no usable balance type");
  const newestDate = usableBalances
    .flatMap(({ date }) => date ?? [])
    .sort()
    .at(-1);
  const isRecent = ({ date, isCurrent }) =>
    isCurrent || !date || date >= addDays(newestDate, -MAX_BALANCE_AGE_DAYS);
  return usableBalances
    .filter(isRecent)
    .sort((a, b) => a.rank - b.rank || (b.date ?? "").localeCompare(a.date ?? ""))[0];
}

/** Returns one account for each currency in which `source` has a balance. */
export function splitByCurrency({ balances, transactions, ...source }) {
  const balancesByCurrency = groupItems(balances, ({ currency }) => currency);
  const [firstCurrency] = balancesByCurrency.keys();
  if (!firstCurrency) throw new BankError("bank_unavailable", "fetchBalances returned no balance");
  const transactionsByCurrency = groupItems(transactions, ({ currency }) =>
    balancesByCurrency.has(currency) ? currency : firstCurrency,
  );
  return [...balancesByCurrency].map(([currency, currencyBalances]) => ({
    ...source,
    currency,
    name: balancesByCurrency.size > 1 ? `${source.name} ${currency}` : source.name,
    balance: formatAmount(selectBalance(currencyBalances).amount, currency),
    transactions: transactionsByCurrency.get(currency) ?? [],
  }));
}

export function getAccountKey({ accountNumber, currency }) {
  return `${accountNumber}|${currency}`;
}

/**
 * Accounts are stored by number and currency. Where the bank gives no number, or one number for
 * two accounts, adds the resourceId so that neither balance overwrites the other.
 */
export function assignUniqueNumbers(accounts) {
  const accountsByKey = groupItems(accounts, getAccountKey);
  return accounts.map(({ resourceId, ...account }) => {
    const { accountNumber } = account;
    if (accountNumber && accountsByKey.get(getAccountKey(account)).length === 1) return account;
    return { ...account, accountNumber: [accountNumber, resourceId].filter(Boolean).join("/") };
  });
}
