import { addDays, clampDate, getYear } from "../calendar/index.js";
import { countEmptyDates, isWarningStatus, summarizeCountries } from "../residency/index.js";

// issue: { type, id, count, ...fields }. `count` is what the issue adds to the Tax Checkup total.

/** The issue keeps only the rule's fields that getRequiredHistory's records decide. */
function createLimitIssue({ rule, ...summary }) {
  return {
    type: "residency_limit",
    id: summary.countryCode,
    count: 1,
    summary: { ...summary, rule: rule && { status: rule.status, dayType: rule.dayType } },
  };
}

function countUnassignedDaysThisYear({ dayRecords, trackingStartDate, today }) {
  const yearToDate = { firstDate: `${getYear(today)}-01-01`, lastDate: today };
  return countEmptyDates({
    dayRecords,
    firstDate: clampDate(trackingStartDate ?? today, yearToDate),
    lastDate: addDays(today, -1),
  });
}

/**
 * Returns one issue per country whose limit or test warns, and one for this year's unassigned days.
 * Schengen is immigration law, so it is never an issue.
 */
export function listResidencyIssues(residency) {
  const limitIssues = summarizeCountries(residency)
    .filter((summary) => isWarningStatus(summary.status))
    .map(createLimitIssue);
  const unassignedDayCount = countUnassignedDaysThisYear(residency);
  if (unassignedDayCount === 0) return limitIssues;
  return [
    ...limitIssues,
    { type: "unassigned_days", id: "unassigned_days", count: unassignedDayCount },
  ];
}

export function listReconnectIssues(connections) {
  return connections
    .filter((connection) => connection.status === "needs_reconnect")
    .map((connection) => ({ type: "reconnect", id: connection.id, count: 1, connection }));
}

export function buildTaxCheckup(issues) {
  return { issueCount: issues.reduce((sum, issue) => sum + issue.count, 0), issues };
}
