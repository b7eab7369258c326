import { isWarningStatus } from "./limits.js";
import { summarizeCountries } from "./residencySummary.js";
import { summarizeSchengen } from "./schengenSummary.js";

/**
 * Returns `[{ dedupeKey }]` for each country and for Schengen while it warns. A key stays the same
 * for one status in one period: the year of the test or limit, or the Schengen stay.
 */
export function listResidencyWarnings(residency) {
  const subjects = summarizeCountries(residency).map(
    ({ countryCode, status, firstDate, rule }) => ({
      id: countryCode,
      status,
      periodStart: rule?.status === status ? rule.taxYear.firstDate : firstDate,
    }),
  );
  if (residency.isSchengenShown) {
    const { status, peakStayFirstDate } = summarizeSchengen(residency);
    subjects.push({ id: "SCHENGEN", status, periodStart: peakStayFirstDate });
  }
  return subjects
    .filter(({ status }) => isWarningStatus(status))
    .map(({ id, status, periodStart }) => ({ dedupeKey: `${id}:${status}:${periodStart}` }));
}
