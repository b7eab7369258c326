import { getYear } from "../calendar/index.js";
import { isObserved, isUpcomingPlan } from "./dayRecords.js";
import { getLimit, getLimitPeriod, getLimitStatus } from "./limits.js";

/** Returns one country's limit, counts and status for `year`. */
export function summarizeCountry({
  countryCode,
  dayRecords,
  limits,
  today,
  year = getYear(today),
}) {
  const limit = getLimit(limits, countryCode);
  const period = getLimitPeriod({ yearStart: limit.yearStart, year, today });
  const records = dayRecords.filter(
    ({ date, countryCodes }) =>
      date >= period.firstDate && date <= period.lastDate && countryCodes.includes(countryCode),
  );
  const dayCount = records.filter(isObserved).length;
  const plannedDayCount = records.filter((record) => isUpcomingPlan(record, today)).length;
  return {
    ...limit,
    ...period,
    dayCount,
    plannedDayCount,
    remainingDayCount: Math.max(0, limit.maxDays - dayCount),
    excessDayCount: Math.max(0, dayCount - limit.maxDays),
    // Residence starts on the day after the last allowed count.
    neededDayCount: Math.max(0, limit.maxDays + 1 - dayCount),
    hasTravelDays: records.some((record) => record.countryCodes.length > 1),
    status: getLimitStatus({ ...limit, dayCount, plannedDayCount }),
  };
}

/** Returns the summary of each country that has days in `year` or its own limit, most days first. */
export function summarizeCountries({ dayRecords, limits, today, year }) {
  const limitedCodes = limits.map((limit) => limit.countryCode);
  const countryCodes = new Set([
    ...limitedCodes,
    ...dayRecords.flatMap((record) => record.countryCodes),
  ]);
  return [...countryCodes]
    .sort()
    .map((countryCode) => summarizeCountry({ countryCode, dayRecords, limits, today, year }))
    .filter(
      (summary) =>
        summary.dayCount + summary.plannedDayCount > 0 ||
        limitedCodes.includes(summary.countryCode),
    )
    .sort((first, second) => second.dayCount - first.dayCount);
}
