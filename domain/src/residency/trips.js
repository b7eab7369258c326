// trip: { countryCode, firstDate, lastDate, isDirect?, replacedStay? }. isDirect drops the stopovers
// of its first and last date. replacedStay is the `{ countryCode, firstDate, lastDate }` it corrects.
import { listDates } from "../calendar/index.js";
import { AppError } from "../errors/index.js";
import {
  applyDayWrites,
  collapseCountryCodes,
  indexByDate,
  isObserved,
  isUpcomingPlan,
} from "./dayRecords.js";
import { assertCountryCode, assertRecordableDate } from "./dayValidation.js";
import { COUNTRY_RULES } from "./rules/countryRules.js";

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
function getTripCountryCodes({ countryCode, firstDate, lastDate, isDirect }, date, recordedCodes) {
  if (firstDate === lastDate) {
    // A day trip returns to the country in which the day already ended.
    return recordedCodes.includes(countryCode)
      ? recordedCodes
      : [...recordedCodes, countryCode, ...recordedCodes.slice(-1)];
  }
  if (date === firstDate) {
    const originCodes = isDirect ? recordedCodes.slice(0, 1) : recordedCodes;
    return collapseCountryCodes([...originCodes, countryCode]);
  }
  if (date === lastDate) {
    const destinationCodes = isDirect ? recordedCodes.slice(-1) : recordedCodes;
    return collapseCountryCodes([countryCode, ...destinationCodes]);
  }
  return [countryCode];
}

/** Returns true when `date` is the first, the last or an inner date of both trip and replacedStay. */
function isDateUnchanged({ replacedStay: stay, ...trip }, date) {
  return (
    stay?.countryCode === trip.countryCode &&
    date >= stay.firstDate &&
    date <= stay.lastDate &&
    (date === stay.firstDate) === (date === trip.firstDate) &&
    (date === stay.lastDate) === (date === trip.lastDate)
  );
}

/** Such a write would only replace "location", the stronger evidence in a report, with "manual". */
function repeatsTrackedDay({ countryCodes }, dayRecord) {
  return dayRecord?.source === "location" && dayRecord.countryCodes.join() === countryCodes.join();
}

/**
 * Returns the dayWrites that record trip, and what they do. Throws an AppError for an invalid trip.
 * travelDays: the writes that hold several countries.
 * replacedRecords: the records between the first and last date that lose a country.
 * clearedDayCount: the dates of replacedStay that are left with no record.
 * isLastMidnightCounted: the country counts midnights, and no country follows it on a past last date.
 */
export function planTrip({ trip, dayRecords, today }) {
  assertTrip(trip, today);
  const { countryCode, firstDate, lastDate, replacedStay } = trip;
  const removals = replacedStay ? planTripRemoval({ trip: replacedStay, dayRecords }) : [];
  const recordsByDate = indexByDate(
    applyDayWrites({ dayRecords, dayWrites: removals, today }).dayRecords.filter(
      (record) => isObserved(record) || isUpcomingPlan(record, today),
    ),
  );

  const tripWrites = listDates(firstDate, lastDate)
    .filter((date) => !isDateUnchanged(trip, date))
    .map((date) => ({
      date,
      countryCodes: getTripCountryCodes(trip, date, recordsByDate.get(date)?.countryCodes ?? []),
      source: date > today ? "planned" : "manual",
    }));
  const outerRemovals = removals.filter(({ date }) => date < firstDate || date > lastDate);
  return {
    dayWrites: [
      ...outerRemovals,
      ...tripWrites.filter((write) => !repeatsTrackedDay(write, recordsByDate.get(write.date))),
    ],
    travelDays: tripWrites.filter(({ countryCodes }) => countryCodes.length > 1),
    replacedRecords: tripWrites
      .filter(({ date }) => date > firstDate && date < lastDate)
      .map(({ date }) => recordsByDate.get(date))
      .filter((record) => record && record.countryCodes.join() !== countryCode),
    clearedDayCount: outerRemovals.filter(({ countryCodes }) => countryCodes === null).length,
    isLastMidnightCounted:
      COUNTRY_RULES[countryCode]?.dayType === "midnight" &&
      lastDate < today &&
      tripWrites.find(({ date }) => date === lastDate)?.countryCodes.at(-1) === countryCode,
  };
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
