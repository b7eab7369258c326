import { addDays, getDayDifference, listDates } from "../calendar/index.js";
import { indexByDate, isObserved } from "./dayRecords.js";

/** Returns how many dates from firstDate to lastDate have no observed record. */
export function countEmptyDates({ dayRecords, firstDate, lastDate }) {
  const observedRecords = dayRecords.filter(
    (record) => record.date >= firstDate && record.date <= lastDate && isObserved(record),
  );
  return Math.max(0, getDayDifference(firstDate, lastDate) + 1) - observedRecords.length;
}

/** Returns the dates from firstDate to lastDate that have no observed record. */
export function listEmptyDates({ dayRecords, firstDate, lastDate }) {
  const recordsByDate = indexByDate(dayRecords);
  return listDates(firstDate, lastDate).filter((date) => !isObserved(recordsByDate.get(date)));
}

/** Returns the empty dates from trackingStartDate (null before onboarding) to yesterday. */
export function listUnassignedDates({ dayRecords, trackingStartDate, today }) {
  const firstDate = trackingStartDate ?? today;
  return listEmptyDates({ dayRecords, firstDate, lastDate: addDays(today, -1) });
}

/** Returns likely countries for an unassigned date: its plan, then the observed days around it. */
export function suggestCountryCodes(dayRecords, date) {
  const locatedRecords = dayRecords.filter(
    (record) => isObserved(record) && record.countryCodes.length > 0,
  );
  const suggestions = [
    dayRecords.find((record) => record.date === date)?.countryCodes.at(-1),
    locatedRecords.findLast((record) => record.date < date)?.countryCodes.at(-1),
    locatedRecords.find((record) => record.date > date)?.countryCodes[0],
  ];
  return [...new Set(suggestions.filter(Boolean))];
}

/** Returns the first of the ascending dates and those that follow it without a gap. */
export function takeConsecutiveDates(dates) {
  const gapIndex = dates.findIndex((date, index) => date !== addDays(dates[0], index));
  return gapIndex === -1 ? dates : dates.slice(0, gapIndex);
}
