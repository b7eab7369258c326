import Big from "big.js";
import { formatAmount, getAccountType } from "../bankAccounts.js";

// In order of preference: booked, expected, then available.
const BOOKED_BALANCE_TYPES = ["ITBD", "CLBD", "XPCD", "OPBD", "PRCD"];
const AVAILABLE_BALANCE_TYPES = ["ITAV", "CLAV", "OPAV"];
const BALANCE_TYPES = [...BOOKED_BALANCE_TYPES, ...AVAILABLE_BALANCE_TYPES];
const IDENTIFIER_SCHEMES = ["UK.OBIE.IBAN", "UK.OBIE.SortCodeAccountNumber"];
// Rejected, future and informational rows moved no money.
const TRANSACTION_STATUSES = { BOOK: "booked", PDNG: "pending" };

// The Swedish locale writes dates as YYYY-MM-DD.
const londonDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone: "Europe/London" });

/** Returns the date as written, or London's date for a UTC time: 23:00Z is tomorrow in summer. */
function getBankDate(dateTime) {
  const isLastUtcHour = /T23:.*(Z|\+00:00)$/.test(dateTime);
  return isLastUtcHour ? londonDateFormat.format(new Date(dateTime)) : dateTime.slice(0, 10);
}

/** The indicator alone gives the sign, because some banks also put a minus on a debit. */
function getSignedAmount({ Amount, CreditDebitIndicator }) {
  const magnitude = Big(Amount.Amount).abs();
  return CreditDebitIndicator === "Debit" ? Big(0).minus(magnitude) : magnitude;
}

/** Returns the balance without its credit lines, or null when the response cannot settle it. */
function getOwnAmount(balance, account) {
  const amount = getSignedAmount(balance);
  const creditLines = balance.CreditLine ?? [];
  const includedLines = creditLines.filter(({ Included }) => Included);
  if (includedLines.length > 0) {
    // An Available line is the unused part of the other lines, not a further limit.
    const limits = includedLines.filter(({ Type }) => Type !== "Available");
    const isLimitKnown =
      limits.length > 0 &&
      limits.every(({ Amount }) => Amount?.Currency === balance.Amount.Currency);
    if (!isLimitKnown) return null;
    return limits.reduce((rest, { Amount }) => rest.minus(Big(Amount.Amount).abs()), amount);
  }
  const canBeUnusedCredit =
    account.AccountTypeCode === "CARD" &&
    AVAILABLE_BALANCE_TYPES.includes(balance.Type) &&
    amount.gt(0) &&
    (creditLines.length === 0 ||
      creditLines.some(({ Amount }) => Amount && amount.eq(Amount.Amount)));
  return canBeUnusedCredit ? null : amount;
}

/** A building society's accounts share one number and differ by roll number. */
function getAccountNumber(identifiers) {
  const identifier =
    IDENTIFIER_SCHEMES.map((scheme) =>
      identifiers.find(({ SchemeName }) => SchemeName === scheme),
    ).find(Boolean) ?? identifiers[0];
  return [identifier?.Identification, identifier?.SecondaryIdentification]
    .filter(Boolean)
    .join("/");
}

export function convertAccount(account, institution) {
  return {
    resourceId: account.AccountId,
    accountNumber: getAccountNumber(account.Account ?? []),
    name: account.Nickname || account.Description || institution.name,
    type: getAccountType(account.AccountTypeCode),
    owner: account.AccountCategory === "Business" ? "business" : "me",
  };
}

/** Returns each holding once, in the currency in which it is held. */
function listHeldBalances(balances) {
  // Beside a base-currency balance, one with SubType LCUR is the same money converted.
  const baseBalances = balances.filter(({ Amount }) => Amount.SubType !== "LCUR");
  if (baseBalances.length === 0) return balances;
  // A wallet states every holding in the base currency, and its own currency in LocalAmount.
  const localBalances = baseBalances.map((balance) => ({
    ...balance,
    Amount: balance.LocalAmount ?? balance.Amount,
  }));
  const countCurrencies = (list) => new Set(list.map(({ Amount }) => Amount.Currency)).size;
  return countCurrencies(localBalances) > countCurrencies(baseBalances)
    ? localBalances
    : baseBalances;
}

export function convertBalances(balances, account) {
  return listHeldBalances(balances).map((balance) => ({
    currency: balance.Amount.Currency,
    amount: getOwnAmount(balance, account),
    rank: BALANCE_TYPES.indexOf(balance.Type),
    date: getBankDate(balance.DateTime),
    isCurrent: balance.Type === "ITBD",
  }));
}

function convertTransaction(row) {
  const counterparty =
    row.CreditDebitIndicator === "Debit" ? row.CreditorAccount : row.DebtorAccount;
  const merchant = row.MerchantDetails?.MerchantName || counterparty?.Name || "";
  return {
    externalId: row.TransactionId || null,
    date: getBankDate(row.BookingDateTime),
    amount: formatAmount(getSignedAmount(row), row.Amount.Currency),
    currency: row.Amount.Currency,
    description: row.TransactionInformation || merchant || row.TransactionReference || "",
    merchant,
    status: TRANSACTION_STATUSES[row.Status],
  };
}

export function convertTransactions(rows) {
  return rows.filter(({ Status }) => Status in TRANSACTION_STATUSES).map(convertTransaction);
}
