import { addDays, listDates } from "../calendar/index.js";

/** Returns one day record per date of a stay, for tests. */
export function createStayRecords(countryCode, firstDate, lastDate, source = "manual") {
  return listDates(firstDate, lastDate).map((date) => ({
    date,
    countryCodes: [countryCode],
    source,
  }));
}

/** Returns the records of dayCount consecutive days in one country, for tests. */
export function createDayRecords(countryCode, firstDate, dayCount, fields = {}) {
  const records = createStayRecords(countryCode, firstDate, addDays(firstDate, dayCount - 1));
  return records.map((record) => ({ ...record, ...fields }));
}

/** UK answers for 2026/27 that allow 90 nights, or 45 once the records add the country tie. */
export const TWO_TIE_LEAVER_ANSWERS = {
  startYear: 2026,
  wasResidentInPriorThreeYears: true,
  hasFamilyTie: true,
  hasAccommodationTie: true,
  hasCountryTie: null,
};
