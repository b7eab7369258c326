import Big from "big.js";
import { formatAmount, getAccountType } from "../bankAccounts.js";

// In order of preference.
const BALANCE_TYPES = [
  "interimBooked",
  "closingBooked",
  "expected",
  "openingBooked",
  "interimAvailable",
];
// A card's closingBooked holds only invoiced entries, and its interimAvailable all booked ones.
const CARD_BALANCE_TYPES = ["interimBooked", "interimAvailable", "expected", "closingBooked"];
const SPENDABLE_BALANCE_TYPES = ["interimAvailable", "expected"];

/** With debitAccounting, the bank quotes debits and debt as positive. */
function getSignedAmount({ amount }, debitAccounting) {
  return debitAccounting ? Big(0).minus(amount) : Big(amount);
}

/** Returns the balance without the credit limit, or null when the response cannot settle it. */
function getOwnAmount({ balanceAmount, balanceType, creditLimitIncluded }, account) {
  const { debitAccounting, creditLimit, cashAccountType } = account;
  const amount = getSignedAmount(balanceAmount, debitAccounting);
  if (creditLimitIncluded) {
    // Under debitAccounting, a positive figure that includes the limit can be debt or unused credit.
    const isSignKnown = !debitAccounting || amount.gte(0);
    const isLimitKnown = creditLimit?.currency === balanceAmount.currency;
    return isSignKnown && isLimitKnown ? amount.minus(Big(creditLimit.amount).abs()) : null;
  }
  const canBeUnusedCredit =
    cashAccountType === "CARD" &&
    SPENDABLE_BALANCE_TYPES.includes(balanceType) &&
    creditLimitIncluded !== false &&
    amount.gt(0);
  return canBeUnusedCredit ? null : amount;
}

/** Adds a card's spending since its last invoice to the invoiced balance. */
function addNonInvoicedAmount(balance, balances) {
  const { currency, amount } = balance.balanceAmount;
  const nonInvoiced = balances.find(
    ({ balanceType, balanceAmount }) =>
      balanceType === "nonInvoiced" && balanceAmount.currency === currency,
  );
  if (balance.balanceType !== "closingBooked" || !nonInvoiced) return balance;
  const totalAmount = Big(amount).plus(nonInvoiced.balanceAmount.amount);
  return { ...balance, balanceAmount: { currency, amount: totalAmount } };
}

export function convertAccount(account, institution) {
  return {
    resourceId: account.resourceId,
    accountNumber: account.iban || account.bban || account.maskedPan,
    name: account.displayName || account.name || account.product || institution.name,
    type: getAccountType(account.cashAccountType),
    owner: account.usage === "ORGA" ? "business" : "me",
  };
}

export function convertBalances(report, account) {
  const debitAccounting = report.debitAccounting ?? account.debitAccounting;
  const balanceTypes = account.cashAccountType === "CARD" ? CARD_BALANCE_TYPES : BALANCE_TYPES;
  const balances = report.balances.map((balance) => ({
    currency: balance.balanceAmount.currency,
    amount: getOwnAmount(addNonInvoicedAmount(balance, report.balances), {
      ...account,
      debitAccounting,
    }),
    rank: balanceTypes.indexOf(balance.balanceType),
    date: balance.referenceDate ?? balance.lastChangeDateTime,
    isCurrent: balance.balanceType === "interimBooked",
  }));
  // On a single-currency account, a balance in another currency is the same money converted.
  const ownCurrencyBalances = balances.filter(({ currency }) => currency === account.currency);
  return ownCurrencyBalances.length > 0 ? ownCurrencyBalances : balances;
}

function convertTransaction(row, { status, debitAccounting, defaultDate }) {
  const { currency } = row.transactionAmount;
  const amount = getSignedAmount(row.transactionAmount, debitAccounting);
  const merchant = row.cardAcceptorName || (amount.lt(0) ? row.creditorName : row.debtorName) || "";
  return {
    externalId: row.transactionId || row.cardTransactionId || row.entryReference || null,
    date: row.bookingDate ?? row.transactionDate ?? row.valueDate ?? defaultDate,
    amount: formatAmount(amount, currency),
    currency,
    description:
      row.remittanceInformationUnstructured ||
      row.remittanceInformationUnstructuredArray?.join(" ") ||
      row.transactionDetails ||
      row.additionalInformation ||
      merchant,
    merchant,
    status,
  };
}

/** A booked row without any date gets a null `date`: with `today`, each sync would add it again. */
export function convertTransactions({ booked, pending }, { debitAccounting, today }) {
  const convertRows = (rows, status, defaultDate) =>
    (rows ?? []).map((row) => convertTransaction(row, { status, debitAccounting, defaultDate }));
  return [...convertRows(booked, "booked", null), ...convertRows(pending, "pending", today)];
}
