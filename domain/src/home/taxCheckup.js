import { getYear } from "../calendar/index.js";
import { isWarningStatus, listUnassignedDates, summarizeCountries } from "../residency/index.js";

// issue: { type, id, count, ...fields }. `count` is what the issue adds to the Tax Checkup total.

/** Returns one issue per country that warns, and one for this year's unassigned days. */
export function listResidencyIssues({ dayRecords, limits, trackingStartDate, today }) {
  const limitIssues = summarizeCountries({ dayRecords, limits, today })
    .filter((summary) => isWarningStatus(summary.status))
    .map((summary) => ({ type: "residency_limit", id: summary.countryCode, count: 1, summary }));
  const unassignedDayCount = listUnassignedDates({ dayRecords, trackingStartDate, today }).filter(
    (date) => getYear(date) === getYear(today),
  ).length;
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
