import { listDates } from "../calendar/index.js";

/** Returns one day record per date of a stay, for tests. */
export function createStayRecords(countryCode, firstDate, lastDate, source = "manual") {
  return listDates(firstDate, lastDate).map((date) => ({
    date,
    countryCodes: [countryCode],
    source,
  }));
}
