import Big from "big.js";
import { addDays, getDayDifference } from "../calendar/index.js";

const MAX_INTERVAL_COUNT = 30;
const DAYS_BY_RANGE = { month: 30, quarter: 90, year: 365, all: Infinity };

export const HISTORY_RANGES = Object.keys(DAYS_BY_RANGE);

/**
 * Returns evenly spaced dates that end today and start at the range's start or firstBalanceDate,
 * whichever is later. Returns none until a balance is stored for an earlier day.
 */
export function listHistoryDates({ range, firstBalanceDate, today }) {
  if (!firstBalanceDate || firstBalanceDate >= today) return [];
  const dayCount = Math.min(DAYS_BY_RANGE[range], getDayDifference(firstBalanceDate, today));
  const intervalCount = Math.min(dayCount, MAX_INTERVAL_COUNT);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    addDays(today, Math.round((index * dayCount) / intervalCount) - dayCount),
  );
}

/** Returns the last total of a non-empty history minus its first. */
export function getHistoryChange(history) {
  return Big(history.at(-1).total).minus(history[0].total).toFixed();
}
