import { isWarningStatus } from "./limits.js";
import { summarizeCountries } from "./residencySummary.js";
import { findSchengenEntryDate, summarizeSchengen } from "./schengenSummary.js";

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
    // peakStayFirstDate is clipped to the window, so it moves daily once the stay's days expire.
    const periodStart = peakStayFirstDate && findSchengenEntryDate(residency, peakStayFirstDate);
    subjects.push({ id: "SCHENGEN", status, periodStart });
  }
  return subjects
    .filter(({ status }) => isWarningStatus(status))
    .map(({ id, status, periodStart }) => ({ dedupeKey: `${id}:${status}:${periodStart}` }));
}
