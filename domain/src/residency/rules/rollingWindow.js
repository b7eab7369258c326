import { addDays, addMonths } from "../../calendar/index.js";
import { countDatesBefore, countDatesBetween, countDatesThrough } from "./sortedDates.js";
import { createTestResult } from "./testResult.js";

/** Returns the first date from sinceDate to asOfDate whose window holds over maxDays dates, or null. */
export function findFirstExcessDate({ dates, maxDays, getWindowStart, sinceDate, asOfDate }) {
  let date = sinceDate;
  while (date !== undefined && date <= asOfDate) {
    const nextIndex = countDatesThrough(dates, date);
    const dayCount = nextIndex - countDatesBefore(dates, getWindowStart(date));
    if (dayCount > maxDays) return date;
    // Each date adds at most one to the count, so the dates in between cannot exceed maxDays.
    date = dates[nextIndex + maxDays - dayCount];
  }
  return null;
}

export function evaluateRollingWindow({ monthCount, trigger }, { dates, sinceDate, asOfDate }) {
  const getWindowStart = (date) => addDays(addMonths(date, -monthCount), 1);
  const firstDate = getWindowStart(asOfDate);
  const maxDays = trigger - 1;
  return createTestResult({
    firstDate,
    dayCount: countDatesBetween(dates, { firstDate, lastDate: asOfDate }),
    maxDays,
    firstMetDate: findFirstExcessDate({ dates, maxDays, getWindowStart, sinceDate, asOfDate }),
  });
}
