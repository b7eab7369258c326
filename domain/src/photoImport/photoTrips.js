import { getDayDifference, getYear } from "../calendar/index.js";
import { collapseCountryCodes, indexByDate, isObserved } from "../residency/dayRecords.js";
import { MAX_YEARS_BACK } from "../residency/dayValidation.js";

const MAX_TRIP_GAP_DAYS = 7;

/** The ranges on offer, as the number of calendar years, this one included. */
export const PHOTO_IMPORT_YEAR_COUNTS = [1, 2, 6, MAX_YEARS_BACK];

export function getPhotoImportRange(yearCount, today) {
  return { firstDate: `${getYear(today) - yearCount + 1}-01-01`, lastDate: today };
}

/**
 * Groups ascending `{ date, countryCodes }` into `{ id, countryCode, dates }`, newest first. A trip
 * ends at a day spent elsewhere or after MAX_TRIP_GAP_DAYS. Dates without a photo are not filled.
 */
export function groupPhotoTrips(days) {
  const trips = [];
  let openTrips = [];
  for (const { date, countryCodes } of days) {
    openTrips = openTrips.filter(
      (trip) =>
        countryCodes.includes(trip.countryCode) &&
        getDayDifference(trip.dates.at(-1), date) <= MAX_TRIP_GAP_DAYS,
    );
    for (const countryCode of new Set(countryCodes)) {
      const openTrip = openTrips.find((trip) => trip.countryCode === countryCode);
      if (openTrip) {
        openTrip.dates.push(date);
      } else {
        const trip = { id: `${date}:${countryCode}`, countryCode, dates: [date] };
        trips.push(trip);
        openTrips.push(trip);
      }
    }
  }
  return trips.reverse();
}

/**
 * Returns the dayWrites that import days without excludedTrips, and the undoWrites that remove them
 * again and restore the plans that they replaced. A day that has an observed record is left out.
 */
export function planPhotoImport({ days, excludedTrips, dayRecords }) {
  const recordsByDate = indexByDate(dayRecords);
  const excludedKeys = new Set(
    excludedTrips.flatMap((trip) => trip.dates.map((date) => date + trip.countryCode)),
  );
  const dayWrites = days
    .map(({ date, countryCodes }) => ({
      date,
      countryCodes: collapseCountryCodes(
        countryCodes.filter((countryCode) => !excludedKeys.has(date + countryCode)),
      ),
      source: "photo",
    }))
    .filter((write) => write.countryCodes.length > 0 && !isObserved(recordsByDate.get(write.date)));

  const deletions = dayWrites.map((dayWrite) => ({ ...dayWrite, countryCodes: null }));
  const replacedPlans = dayWrites.map(({ date }) => recordsByDate.get(date)).filter(Boolean);
  return { dayWrites, undoWrites: [...deletions, ...replacedPlans] };
}
