import { addDays, listDates } from "../calendar/index.js";
import { AppError } from "../errors/index.js";
import { collapseCountryCodes, indexByDate, isObserved, isUpcomingPlan } from "./dayRecords.js";
import { assertCountryCode, assertRecordableDate } from "./dayValidation.js";

export function assertTrip({ countryCode, firstDate, lastDate }, today) {
  assertCountryCode(countryCode);
  assertRecordableDate(firstDate, today);
  assertRecordableDate(lastDate, today);
  if (lastDate < firstDate) {
    throw new AppError(
      "date_range_reversed",
      `lastDate ${lastDate} is before firstDate ${firstDate}`,
    );
  }
}

/** Returns a trip date's countries in travel order, given those already recorded for it. */
function getTripCountryCodes({ countryCode, firstDate, lastDate }, date, recordedCodes) {
  if (firstDate === lastDate) {
    // A day trip returns to the country in which the day already ended.
    return recordedCodes.includes(countryCode)
      ? recordedCodes
      : [...recordedCodes, countryCode, ...recordedCodes.slice(-1)];
  }
  if (date === firstDate) return collapseCountryCodes([...recordedCodes, countryCode]);
  if (date === lastDate) return collapseCountryCodes([countryCode, ...recordedCodes]);
  return [countryCode];
}

/**
 * Returns the dayWrites that record trip, and the records between its first and last date that
 * they replace. Throws an AppError for an invalid trip.
 */
export function planTrip({ trip, dayRecords, today }) {
  assertTrip(trip, today);
  const currentRecords = dayRecords.filter(
    (record) => isObserved(record) || isUpcomingPlan(record, today),
  );
  const recordsByDate = indexByDate(currentRecords);

  const dayWrites = listDates(trip.firstDate, trip.lastDate).map((date) => ({
    date,
    countryCodes: getTripCountryCodes(trip, date, recordsByDate.get(date)?.countryCodes ?? []),
    source: date > today ? "planned" : "manual",
  }));
  const replacedRecords = listDates(addDays(trip.firstDate, 1), addDays(trip.lastDate, -1))
    .map((date) => recordsByDate.get(date))
    .filter((record) => record && record.countryCodes.join() !== trip.countryCode);
  return { dayWrites, replacedRecords };
}

/** Returns the dayWrites that remove the trip's country from its dates and keep any other country. */
export function planTripRemoval({ trip: { countryCode, firstDate, lastDate }, dayRecords }) {
  return dayRecords
    .filter(
      ({ date, countryCodes }) =>
        date >= firstDate && date <= lastDate && countryCodes.includes(countryCode),
    )
    .map((record) => {
      const otherCodes = record.countryCodes.filter((code) => code !== countryCode);
      return {
        date: record.date,
        countryCodes: otherCodes.length > 0 ? otherCodes : null,
        source: isObserved(record) ? "manual" : "planned",
      };
    });
}
