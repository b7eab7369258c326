import { addDays, clampDate, getYear, listDates } from "../calendar/index.js";
import { isObserved, isUpcomingPlan } from "./dayRecords.js";
import { assertRecordableDate } from "./dayValidation.js";
import { getLimitStatus, getYearPeriod } from "./limits.js";
import {
  countSchengenDays,
  findOverstayDate,
  getLongestStay,
  getNextEntryDate,
  getWindowStart,
  listSchengenDates,
  SCHENGEN_MAX_DAYS,
} from "./rules/schengen.js";
import { groupIntoRanges } from "./rules/sortedDates.js";

/** Returns the observed and planned dates that count in any window from sinceDate on. */
function listProjectedSchengenDates({ dayRecords, today }, sinceDate) {
  const records = dayRecords.filter(
    (record) => isObserved(record) || isUpcomingPlan(record, today),
  );
  return listSchengenDates(records, sinceDate);
}

/** Returns the highest count from asOfDate on, and the first date of the stay that reaches it. */
function findPeak(dates, asOfDate) {
  let peak = { dayCount: 0, firstDate: null };
  for (const { firstDate, lastDate } of groupIntoRanges(dates)) {
    const dayCount = countSchengenDays(dates, lastDate > asOfDate ? lastDate : asOfDate);
    if (dayCount >= peak.dayCount) peak = { dayCount, firstDate };
  }
  return peak;
}

/**
 * Returns the first date of the stay that includes `date`, even when it has left today's window.
 * Returns null for a stay that also fills the window before that one.
 */
export function findSchengenEntryDate({ dayRecords, today }, date) {
  const sinceDate = getWindowStart(today);
  const stays = groupIntoRanges(listProjectedSchengenDates({ dayRecords, today }, sinceDate));
  const { firstDate } = stays.find((stay) => stay.lastDate >= date);
  return firstDate > getWindowStart(sinceDate) ? firstDate : null;
}

/**
 * Returns the Schengen count and status on the date of `year` nearest to today. plannedDayCount is
 * how far plans raise the count at its peak, and overstayDate is their first day over the limit.
 */
export function summarizeSchengen({ dayRecords, today, year = getYear(today) }) {
  const asOfDate = clampDate(today, getYearPeriod("01-01", year));
  const dates = listSchengenDates(dayRecords.filter(isObserved), asOfDate);
  const projectedDates =
    asOfDate < today ? [] : listProjectedSchengenDates({ dayRecords, today }, asOfDate);
  const dayCount = countSchengenDays(dates, asOfDate);
  const peak = findPeak(projectedDates, asOfDate);
  const counts = {
    dayCount,
    plannedDayCount: Math.max(0, peak.dayCount - dayCount),
    maxDays: SCHENGEN_MAX_DAYS,
  };
  return {
    ...counts,
    ...getLongestStay(dates, asOfDate),
    asOfDate,
    isCurrent: asOfDate === today,
    isPresent: dates.includes(asOfDate),
    status: getLimitStatus(counts),
    peakStayFirstDate: peak.firstDate,
    overstayDate: findOverstayDate(projectedDates, asOfDate),
  };
}

/**
 * Returns the longest stay from entryDate, after the days recorded and planned before it.
 * nextEntryDate is set when no day is available, and conflictDate when that whole stay would make a
 * later trip overstay. Throws an AppError for an invalid entryDate.
 */
export function planSchengenStay({ dayRecords, today, entryDate }) {
  assertRecordableDate(entryDate, today);
  const dates = listProjectedSchengenDates({ dayRecords, today }, entryDate);
  const stay = getLongestStay(dates, entryDate);
  if (stay.maxStayDays === 0) {
    return { ...stay, nextEntryDate: getNextEntryDate(dates, entryDate), conflictDate: null };
  }
  const datesWithStay = [
    ...new Set([...dates, ...listDates(entryDate, stay.lastAllowedDate)]),
  ].sort();
  const conflictDate = findOverstayDate(datesWithStay, addDays(stay.lastAllowedDate, 1));
  return { ...stay, nextEntryDate: null, conflictDate };
}
