import Big from "big.js";
import { addDays, getDayDifference } from "../calendar/index.js";
import { groupItems } from "./groupItems.js";

export const NEW_MERCHANT_DAYS = 35;
const MAX_EXPECTED_INCREASE_FACTOR = "1.2";
const MIN_RECURRING_INTERVAL_DAYS = 6;
// Months differ in length, and a payment that is due on a weekend moves.
const INTERVAL_TOLERANCE = 0.2;

const isDebit = (transaction) => Number(transaction.amount) < 0;

/** Returns the first date on which a charge can be flagged. */
export function getFlagWindowStart(today) {
  return addDays(today, -NEW_MERCHANT_DAYS);
}

export function isFlagCandidate(transaction, windowStart) {
  return transaction.date >= windowStart && transaction.merchantKey !== "" && isDebit(transaction);
}

/**
 * Returns the replacements that change the amount of an unflagged row, such as a hold of 0.00 that
 * is booked as a charge. They are checked again like new rows.
 */
export function listRepricedTransactions(storedTransactions, replacements) {
  const storedById = new Map(storedTransactions.map((stored) => [stored.id, stored]));
  return replacements.filter(({ id, amount }) => {
    const stored = storedById.get(id);
    return !stored.review && !Big(stored.amount).eq(amount);
  });
}

/** Returns the whole percentage by which amount exceeds previousAmount. */
export function getIncreasePercent({ amount, previousAmount }) {
  return Big(amount).div(previousAmount).minus(1).times(100).round().toNumber();
}

function isRegularInterval(firstDate, secondDate, thirdDate) {
  const intervalDays = getDayDifference(firstDate, secondDate);
  const deviationDays = Math.abs(getDayDifference(secondDate, thirdDate) - intervalDays);
  return (
    intervalDays >= MIN_RECURRING_INTERVAL_DAYS &&
    deviationDays <= intervalDays * INTERVAL_TOLERANCE
  );
}

/** Returns the largest charge of each date and currency, zero amounts included, newest first. */
function listDailyCharges(transactions) {
  const charges = transactions.filter((transaction) => Number(transaction.amount) <= 0);
  return [...groupItems(charges, ({ date, currency }) => date + currency).values()]
    .map((group) => group.sort((first, second) => first.amount - second.amount)[0])
    .sort((first, second) => getDayDifference(first.date, second.date));
}

function findIncrease(charge, dailyCharges) {
  const [previous, beforePrevious] = dailyCharges.filter(
    ({ date, currency }) => date < charge.date && currency === charge.currency,
  );
  if (previous && !isDebit(previous)) return { flagReason: "trial_ended" };
  const isIncrease =
    beforePrevious &&
    isRegularInterval(beforePrevious.date, previous.date, charge.date) &&
    Big(charge.amount).lt(Big(previous.amount).times(MAX_EXPECTED_INCREASE_FACTOR));
  return isIncrease ? { flagReason: "price_increase", previousAmount: previous.amount } : null;
}

function isAcceptedCharge(transaction) {
  return isDebit(transaction) && (!transaction.review || transaction.review === "known");
}

/**
 * Returns a Map from each unexpected charge in `additions` to `{ flagReason, previousAmount? }`.
 * `history` holds the user's stored transactions with the same merchants. hasBaseline is false
 * when the account has nothing earlier to compare with, so that no merchant counts as new.
 */
export function findUnexpectedCharges({ additions, history, hasBaseline, today }) {
  const windowStart = getFlagWindowStart(today);
  const getMerchantKey = (transaction) => transaction.merchantKey;
  const historyByMerchant = groupItems(history, getMerchantKey);
  const flags = new Map();

  for (const [merchantKey, addedTransactions] of groupItems(additions, getMerchantKey)) {
    const charges = addedTransactions.filter((added) => isFlagCandidate(added, windowStart));
    if (charges.length === 0) continue;
    const storedTransactions = historyByMerchant.get(merchantKey) ?? [];
    const transactions = [...storedTransactions, ...addedTransactions];
    const dailyCharges = listDailyCharges(transactions);
    const isNewMerchant =
      hasBaseline &&
      transactions.every(({ date }) => date >= windowStart) &&
      !storedTransactions.some(isAcceptedCharge);

    for (const charge of charges) {
      const increase = findIncrease(charge, dailyCharges);
      if (increase) flags.set(charge, increase);
      else if (isNewMerchant) flags.set(charge, { flagReason: "new_merchant" });
    }
  }
  return flags;
}
