// The short-stay rule: at most 90 days in any 180. It is immigration law, not tax law.
import { addDays, getDayDifference } from "../../calendar/index.js";
import { isObserved } from "../dayRecords.js";
import { getAreaExemption } from "./exemptions.js";
import { listRecordDates, sortRecords } from "./presence.js";
import { findFirstExcessDate } from "./rollingWindow.js";
import { countDatesBefore, countDatesBetween } from "./sortedDates.js";

export const SCHENGEN_MAX_DAYS = 90;
const WINDOW_DAYS = 180;

const MEMBER_CODES_BY_START_DATE = {
  "1995-03-26": ["BE", "DE", "ES", "FR", "LU", "NL", "PT"],
  "1997-10-26": ["IT"],
  "1997-12-01": ["AT"],
  "2000-01-01": ["GR"],
  "2001-03-25": ["DK", "FI", "AX", "IS", "NO", "SE"],
  "2007-12-21": ["CZ", "EE", "HU", "LT", "LV", "MT", "PL", "SI", "SK"],
  "2008-12-12": ["CH"],
  "2011-12-19": ["LI"],
  "2023-01-01": ["HR"],
  "2024-03-31": ["BG", "RO"],
};
const MEMBER_START_DATES = Object.fromEntries(
  Object.entries(MEMBER_CODES_BY_START_DATE).flatMap(([startDate, countryCodes]) =>
    countryCodes.map((countryCode) => [countryCode, startDate]),
  ),
);
// These are not members. Counting their days is the cautious reading.
const START_DATES = {
  ...MEMBER_START_DATES,
  MC: MEMBER_START_DATES.FR,
  SM: MEMBER_START_DATES.IT,
  VA: MEMBER_START_DATES.IT,
  GI: "2026-07-15",
};
const FREE_MOVEMENT_CODES = [...Object.keys(MEMBER_START_DATES), "CY", "IE"];

/** Returns true for a person with no EU, EEA or Swiss citizenship and no Schengen tax residence. */
export function isSchengenVisitor({ citizenships, taxResidence }) {
  return (
    !citizenships.some((countryCode) => FREE_MOVEMENT_CODES.includes(countryCode)) &&
    !MEMBER_START_DATES[taxResidence]
  );
}

export function isInSchengen(countryCode, date) {
  return countryCode in START_DATES && START_DATES[countryCode] <= date;
}

export function getWindowStart(date) {
  return addDays(date, 1 - WINDOW_DAYS);
}

/** Returns the ascending dates that count in any window that ends on or after sinceDate. */
export function listSchengenDates(records, sinceDate) {
  const firstDate = getWindowStart(sinceDate);
  // getAreaExemption reads the previous date's record.
  const previousDate = addDays(firstDate, -1);
  const areaRecords = sortRecords(
    records.filter(
      ({ date, countryCodes }) =>
        date >= previousDate && countryCodes.some((code) => isInSchengen(code, date)),
    ),
  );
  return listRecordDates(
    areaRecords.filter(
      ({ date }, index) =>
        date >= firstDate && getAreaExemption(areaRecords, index) !== "visa_status",
    ),
  );
}

export function countSchengenDays(dates, asOfDate) {
  return countDatesBetween(dates, { firstDate: getWindowStart(asOfDate), lastDate: asOfDate });
}

/** Returns the first of `dates` from sinceDate on that is an overstay, or null. */
export function findOverstayDate(dates, sinceDate) {
  return findFirstExcessDate({
    dates,
    maxDays: SCHENGEN_MAX_DAYS,
    getWindowStart,
    sinceDate: dates[countDatesBefore(dates, sinceDate)],
    asOfDate: dates.at(-1),
  });
}

/** Returns the longest continuous stay that starts on entryDate. Earlier days expire as it goes on. */
export function getLongestStay(dates, entryDate) {
  // Each offset is the day of the stay, from 0, on which an earlier date leaves the window.
  const expiryOffsets = dates
    .slice(countDatesBefore(dates, getWindowStart(entryDate)), countDatesBefore(dates, entryDate))
    .map((date) => WINDOW_DAYS - getDayDifference(date, entryDate));
  let maxStayDays = SCHENGEN_MAX_DAYS - expiryOffsets.length;
  if (maxStayDays <= 0) return { maxStayDays: 0, lastAllowedDate: null };
  for (const expiryOffset of expiryOffsets) {
    if (expiryOffset <= maxStayDays) maxStayDays += 1;
  }
  return { maxStayDays, lastAllowedDate: addDays(entryDate, maxStayDays - 1) };
}

/** Returns the first date with a day available, for an entryDate on which none is. */
export function getNextEntryDate(dates, entryDate) {
  return addDays(dates[countDatesBefore(dates, entryDate) - SCHENGEN_MAX_DAYS], WINDOW_DAYS);
}

/** Evaluates the observed days up to asOfDate. The stay that it describes includes asOfDate. */
export function evaluateSchengenRule({ dayRecords, asOfDate }) {
  const dates = listSchengenDates(dayRecords.filter(isObserved), asOfDate);
  const dayCount = countSchengenDays(dates, asOfDate);
  return {
    dayCount,
    exceedsLimit: dayCount > SCHENGEN_MAX_DAYS,
    ...getLongestStay(dates, asOfDate),
  };
}
