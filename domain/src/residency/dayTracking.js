// observation: { countryCode, date, timestampMs }, a fix or a photo without its coordinates.
import {
  collapseCountryCodes,
  indexByDate,
  mergeTrackedCodes,
  subtractCountryCodes,
} from "./dayRecords.js";
import { MAX_COUNTRIES_PER_DAY } from "./dayValidation.js";

const RETAINED_DATE_COUNT = 14;

/**
 * Keeps the first and last observation of each country on each date, by ascending time. They decide
 * a day's countries and where it starts and ends, whatever the order in which they arrived.
 */
function compactObservations(observations) {
  const visitsByKey = new Map();
  for (const observation of observations) {
    const key = observation.date + observation.countryCode;
    const visit = visitsByKey.get(key);
    if (!visit) visitsByKey.set(key, { first: observation, last: observation });
    else if (observation.timestampMs < visit.first.timestampMs) visit.first = observation;
    else if (observation.timestampMs > visit.last.timestampMs) visit.last = observation;
  }
  return [...visitsByKey.values()]
    .flatMap(({ first, last }) => (first === last ? [first] : [first, last]))
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

/** Returns `{ date, countryCodes }` by ascending date, with countryCodes in travel order. */
export function listObservedDays(observations) {
  const codesByDate = new Map();
  for (const { date, countryCode } of compactObservations(observations)) {
    codesByDate.set(date, [...(codesByDate.get(date) ?? []), countryCode]);
  }
  return [...codesByDate.keys()].sort().map((date) => ({
    date,
    countryCodes: collapseCountryCodes(codesByDate.get(date)).slice(-MAX_COUNTRIES_PER_DAY),
  }));
}

/**
 * Returns `{ dayWrites, observations }`: one write for each day that newObservations change, and the
 * observations to retain so that a late fix can still be put in order.
 */
export function mergeObservations(retainedObservations, newObservations) {
  const previousCodesByDate = new Map(
    listObservedDays(retainedObservations).map((day) => [day.date, day.countryCodes.join()]),
  );
  const observations = compactObservations([...retainedObservations, ...newObservations]);
  const days = listObservedDays(observations);
  const retainedDates = days.slice(-RETAINED_DATE_COUNT).map((day) => day.date);
  return {
    dayWrites: days
      .filter((day) => day.countryCodes.join() !== previousCodesByDate.get(day.date))
      .map((day) => ({ ...day, source: "location" })),
    observations: observations.filter(({ date }) => retainedDates.includes(date)),
  };
}

/** A recorded round trip is excluded, because tracking may not have seen its return yet. */
function hasLeftLastCountry(recordedCodes, trackedCodes) {
  const lastCode = recordedCodes.at(-1);
  const isRoundTrip = recordedCodes.slice(0, -1).includes(lastCode);
  return !isRoundTrip && trackedCodes.includes(lastCode) && trackedCodes.at(-1) !== lastCode;
}

/** Returns true when the tracked countryCodes add a country to recordedCodes or go on past their end. */
export function isDayConflict({ recordedCodes, countryCodes }) {
  return (
    subtractCountryCodes(countryCodes, recordedCodes).length > 0 ||
    hasLeftLastCountry(recordedCodes, countryCodes)
  );
}

/**
 * Returns the trackedDays (`{ date, countryCodes }`, the last for each date) that conflict with
 * their date's manual record, each with recordedCodes and the missingCodes that the record lacks.
 */
export function findDayConflicts(dayRecords, trackedDays) {
  const trackedDaysByDate = indexByDate(trackedDays);
  return dayRecords
    .filter(({ date, source }) => source === "manual" && trackedDaysByDate.get(date)?.countryCodes)
    .map(({ date, countryCodes: recordedCodes }) => {
      const { countryCodes } = trackedDaysByDate.get(date);
      const missingCodes = subtractCountryCodes(countryCodes, recordedCodes);
      return { date, countryCodes, recordedCodes, missingCodes };
    })
    .filter(isDayConflict);
}

/**
 * Returns the manual write that adds a conflict's countries. The day still ends where the user said
 * unless tracking saw that country too, because the journey may not have been over.
 */
export function planConflictResolution({ date, countryCodes: trackedCodes, recordedCodes }) {
  const countryCodes = [
    ...mergeTrackedCodes(recordedCodes.slice(0, -1), trackedCodes),
    ...subtractCountryCodes(recordedCodes.slice(-1), trackedCodes),
  ];
  return { date, countryCodes: countryCodes.slice(-MAX_COUNTRIES_PER_DAY), source: "manual" };
}
