import Big from "big.js";
import { countItems, findMaxItem, sortByDate } from "../collections.js";
import { formatAmount, negateAmount, sumAmounts } from "../statementValues.js";

// Floating point is exact enough to compare readings of a file. No amount is calculated with it.
const TOLERANCE = 0.0005;
const BALANCE_SIGN_SAMPLE_SIZE = 500;

/** Counts the rows whose amount, times sign, is the change from the balance of the row before. */
function countOrderedMatches(rows, sign = 1) {
  const balances = rows.map(({ balance }) => parseFloat(balance));
  return countItems(rows, (row, index) => {
    const amount = parseFloat(row.amount);
    if (index === 0 || amount === 0) return false;
    return Math.abs(balances[index] - balances[index - 1] - sign * amount) < TOLERANCE;
  });
}

/** Counts the rows whose amount is the change in the running balance, oldest or newest first. */
export function countBalanceMatches(rows) {
  return Math.max(countOrderedMatches(rows), countOrderedMatches(rows.toReversed()));
}

/** Dates order the days, but a day's rows can run either way. The likelier order comes first. */
function listChronologicalOrders(rows) {
  const isNewestFirst = rows.at(0)?.date > rows.at(-1)?.date;
  return (isNewestFirst ? [rows.toReversed(), rows] : [rows, rows.toReversed()]).map(sortByDate);
}

/** Returns true when, in either order, some of the unsigned amounts raise the balance and some lower it. */
export function movesBalanceBothWays(rows) {
  const matchCounts = listChronologicalOrders(rows).map((order) =>
    [1, -1].map((sign) => countOrderedMatches(order, sign)),
  );
  const [riseCount, fallCount] = findMaxItem(matchCounts, ([rises, falls]) => rises + falls);
  return riseCount > 0 && fallCount > 0;
}

/**
 * Finds the balances of rows in any order: the closing balance is the one that no row starts from.
 * Returns null unless rows form one unbroken sequence.
 */
function findSequenceEnds(rows) {
  const counts = new Map();
  const addCount = (value, count) => {
    const amount = formatAmount(value);
    counts.set(amount, (counts.get(amount) ?? 0) + count);
  };
  for (const { amount, balance } of rows) {
    addCount(Big(balance), 1);
    addCount(Big(balance).minus(amount), -1);
  }
  const ends = [...counts].filter(([, count]) => count !== 0);
  if (ends.length !== 2) return null;
  const [[opening], [closing]] = ends.sort(([, first], [, second]) => first - second);
  return { opening: { amount: opening }, closing: { amount: closing } };
}

/** Some banks give a balance only on the last row of each day. */
function getRunningBalances(rows) {
  const hasBalance = ({ balance }) => balance !== null;
  if (!rows.some(hasBalance)) return {};
  const orders = listChronologicalOrders(rows);
  const unbrokenOrder = orders.find((order) => countOrderedMatches(order) === rows.length - 1);
  const sortedRows = unbrokenOrder ?? findMaxItem(orders, (order) => countOrderedMatches(order));
  const sequenceEnds = !unbrokenOrder && rows.every(hasBalance) && findSequenceEnds(rows);
  if (sequenceEnds) return sequenceEnds;

  const firstIndex = sortedRows.findIndex(hasBalance);
  const lastIndex = sortedRows.findLastIndex(hasBalance);
  const opening = Big(sortedRows[firstIndex].balance).minus(
    sumAmounts(sortedRows.slice(0, firstIndex + 1)),
  );
  const closing = sumAmounts(sortedRows.slice(lastIndex + 1)).plus(sortedRows[lastIndex].balance);
  return { opening: { amount: formatAmount(opening) }, closing: { amount: formatAmount(closing) } };
}

/**
 * Returns what a positive balance means: "owed" when purchases raise the running balance, "credit"
 * when they lower it, or null when rows do not show it.
 */
export function inferBalanceSign(rows) {
  const orders = listChronologicalOrders(rows.slice(0, BALANCE_SIGN_SAMPLE_SIZE));
  const countMatches = (sign) =>
    Math.max(...orders.map((order) => countOrderedMatches(order, sign)));
  const matchDifference = countMatches(1) - countMatches(-1);
  if (matchDifference > 0) return "credit";
  // One match can be a coincidence, which would turn savings into a debt.
  return matchDifference < -1 ? "owed" : null;
}

/** Returns `{ opening, closing }` for one account's booked rows, with a debt negative. */
export function getBalances(rows, noteBalances, balanceSign) {
  const isOwed = balanceSign === "owed";
  const applySign = (amount) => (isOwed && amount ? negateAmount(amount) : amount);
  const readNote = (balance) =>
    balance && { date: balance.date, amount: applySign(balance.amount) };
  const running = getRunningBalances(
    isOwed ? rows.map((row) => ({ ...row, balance: applySign(row.balance) })) : rows,
  );
  return {
    opening: readNote(noteBalances.opening) ?? running.opening,
    // A balance in the preamble can be that of the day of the download, not of the last row.
    closing: running.closing ?? readNote(noteBalances.closing),
  };
}
