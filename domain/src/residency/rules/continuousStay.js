import { addDays, addMonths, getDayDifference } from "../../calendar/index.js";
import { isNearLimit } from "../limits.js";
import { countDatesThrough, groupIntoRanges } from "./sortedDates.js";
import { createTestResult } from "./testResult.js";

// Neither German nor Swiss law defines a short absence. Its days count as part of the stay.
const MAX_SHORT_ABSENCE_DAYS = 21;

/** Returns the date on which a stay from firstDate reaches `trigger` days or passes monthCount months. */
function getTriggerDate({ trigger, monthCount }, firstDate) {
  return monthCount ? addMonths(firstDate, monthCount) : addDays(firstDate, trigger - 1);
}

export function evaluateContinuousStay(test, { dates, sinceDate, asOfDate }) {
  const pastDates = dates.slice(0, countDatesThrough(dates, asOfDate));
  const stays = groupIntoRanges(pastDates, MAX_SHORT_ABSENCE_DAYS);
  const metStay = stays.find(
    ({ firstDate, lastDate }) =>
      lastDate >= sinceDate && lastDate >= getTriggerDate(test, firstDate),
  );
  // A stay is open while a return on asOfDate would continue it.
  const earliestOpenDate = addDays(asOfDate, -MAX_SHORT_ABSENCE_DAYS - 1);
  const openStay = stays.findLast((stay) => stay.lastDate >= earliestOpenDate);
  const firstDate = openStay?.firstDate ?? asOfDate;
  const triggerDate = getTriggerDate(test, firstDate);

  const result = createTestResult({
    firstDate,
    dayCount: openStay ? getDayDifference(firstDate, openStay.lastDate) + 1 : 0,
    maxDays: getDayDifference(firstDate, triggerDate),
    firstMetDate: metStay ? getTriggerDate(test, metStay.firstDate) : null,
  });
  // A return would add the current absence to the stay, so those days are not left.
  const daysUntilTrigger = Math.max(0, getDayDifference(asOfDate, triggerDate));
  const remainingDayCount = Math.min(result.remainingDayCount, daysUntilTrigger);
  return {
    ...result,
    remainingDayCount,
    isNear: isNearLimit(result.maxDays - remainingDayCount, result.maxDays),
  };
}
