import Big from "big.js";
import { countItems, findMaxItem, sortByDate } from "../collections.js";
import { formatAmount, sumAmounts } from "../statementValues.js";

// Floating point is exact enough to compare readings of a file. No amount is calculated with it.
const TOLERANCE = 0.0005;

function countForwardSteps(rows) {
  return countItems(rows, ({ amount, balance }, index) => {
    const previousBalance = rows[index - 1]?.balance ?? null;
    if (balance === null || previousBalance === null || Number(amount) === 0) return false;
    return Math.abs(Number(previousBalance) + Number(amount) - Number(balance)) < TOLERANCE;
  });
}

/** Counts the rows whose amount is the change in the running balance, oldest or newest first. */
export function countBalanceSteps(rows) {
  return Math.max(countForwardSteps(rows), countForwardSteps(rows.toReversed()));
}

/** Dates order the days. Within a day, the running balance shows which way the file runs. */
function sortOldestFirst(rows) {
  const isNewestFirst = rows[0].date > rows.at(-1).date;
  const orders = isNewestFirst ? [rows.toReversed(), rows] : [rows, rows.toReversed()];
  return findMaxItem(orders.map(sortByDate), countForwardSteps);
}

/** Returns `{ opening, closing }` from booked rows, or null. Some banks give one balance a day. */
export function getRunningBalances(rows) {
  const hasBalance = ({ balance }) => balance !== null;
  if (!rows.some(hasBalance)) return null;
  const sortedRows = sortOldestFirst(rows);
  const firstIndex = sortedRows.findIndex(hasBalance);
  const lastIndex = sortedRows.findLastIndex(hasBalance);
  const opening = Big(sortedRows[firstIndex].balance).minus(
    sumAmounts(sortedRows.slice(0, firstIndex + 1)),
  );
  const closing = sumAmounts(sortedRows.slice(lastIndex + 1)).plus(sortedRows[lastIndex].balance);
  return { opening: { amount: formatAmount(opening) }, closing: { amount: formatAmount(closing) } };
}
