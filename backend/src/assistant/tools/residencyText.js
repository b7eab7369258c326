import { addDays } from "@bideworth/domain/calendar";
import { getCountryName } from "@bideworth/domain/countries";
import {
  countEmptyDates,
  getCountryPossessive,
  getTestName,
  UK_LOWEST_MAX_DAYS,
} from "@bideworth/domain/residency";
import { formatCount, formatDate, formatPeriod, joinSentences } from "../answerText.js";

/** Returns "18 days left", "3 days over your limit" or the like for a country's summary. */
export function describeAllowance(summary) {
  const { status, rule, isRuleBinding, remainingDayCount, neededDayCount } = summary;
  const testName = getTestName(summary.countryCode);
  if (status === "target" && neededDayCount === 0) return "residence target reached";
  if (status === "target") return `${formatCount(neededDayCount, "more day")} needed for residence`;
  if (status === "over" && isRuleBinding) return `your days meet the ${testName}`;
  if (status === "over") return `${formatCount(summary.excessDayCount, "day")} over your limit`;
  if (remainingDayCount === null) {
    return `the limit depends on your UK ties and can be as low as ${UK_LOWEST_MAX_DAYS} nights`;
  }
  if (!isRuleBinding) return `${formatCount(remainingDayCount, "day")} left`;
  const unit = rule.dayType === "midnight" ? "night" : "day";
  return `${formatCount(remainingDayCount, unit)} left under the ${testName}`;
}

export function describeCountryDays(summary, today) {
  const { countryCode, firstDate, lastDate, dayCount, maxDays, plannedDayCount, status } = summary;
  const heading = `${getCountryName(countryCode)}, ${formatPeriod(firstDate, lastDate)}`;
  const usage = `${dayCount} of ${formatCount(maxDays, "day")} used`;
  // A period that has ended has no days left to use.
  if (lastDate < today && status !== "over") return `${heading}: ${usage}.`;
  return joinSentences(
    `${heading}: ${usage}; ${describeAllowance(summary)}.`,
    plannedDayCount > 0 &&
      `That is before the ${formatCount(plannedDayCount, "day")} you have planned.`,
  );
}

/** Returns "12 days (11 midnights), plus 3 planned" for the result of countDaysInPeriod. */
export function describePeriodCounts({ dayCount, midnightCount, plannedDayCount }) {
  const midnightText =
    midnightCount === dayCount ? "" : ` (${formatCount(midnightCount, "midnight")})`;
  const plannedText = plannedDayCount === 0 ? "" : `, plus ${plannedDayCount} planned`;
  return formatCount(dayCount, "day") + midnightText + plannedText;
}

/** Warns of the past dates of a period that have no record. Returns null when there are none. */
export function describeEmptyDates({ dayRecords, today }, { firstDate, lastDate }) {
  const lastPastDate = lastDate < today ? lastDate : addDays(today, -1);
  const emptyDateCount = countEmptyDates({ dayRecords, firstDate, lastDate: lastPastDate });
  if (emptyDateCount === 0) return null;
  return `No country is recorded for ${formatCount(emptyDateCount, "past day")}, so the true count may be higher.`;
}

/** Describes the country's own test. Returns null when it has none, or it equals the limit. */
export function describeRuleCount({ countryCode, rule }) {
  if (!rule || rule.isSameAsLimit) return null;
  const testName = getTestName(countryCode);
  const metText = rule.firstMetDate && `Met on ${formatDate(rule.firstMetDate)}.`;
  if (rule.type === "continuousStay" && rule.dayCount === 0) {
    return joinSentences(`${testName}: no stay under way.`, metText);
  }
  const unit = rule.dayType === "midnight" && !rule.isDeemingApplied ? "midnight" : "day";
  const count =
    rule.isLimitUnknown || !rule.isReachable
      ? formatCount(rule.dayCount, unit)
      : `${rule.dayCount} of ${formatCount(rule.maxDays, unit)}`;
  return joinSentences(
    `${testName}, ${formatPeriod(rule.firstDate, rule.asOfDate)}: ${count}.`,
    metText,
  );
}

export function describeExcess({ kind, countryCode, date, timing }) {
  if (kind === "unknownTies") {
    return `Depending on your UK ties, you could meet the UK test from ${formatDate(date)}.`;
  }
  const limitName = {
    limit: `${getCountryPossessive(countryCode)} limit`,
    rule: `the ${getTestName(countryCode)}’s limit`,
    schengen: "the Schengen limit",
  }[kind];
  return {
    before: `You’re already over ${limitName} when this trip starts.`,
    during: `This takes you over ${limitName} on ${formatDate(date)}.`,
    after: `With your later plans, this takes you over ${limitName} on ${formatDate(date)}.`,
  }[timing];
}

export function describeSchengenStay({ maxStayDays, lastAllowedDate, isPresent }) {
  if (maxStayDays === 0) return "You have no days available today.";
  const stay = `${formatCount(maxStayDays, "day")}, until ${formatDate(lastAllowedDate)}`;
  return `${isPresent ? "Counting" : "Entering"} today, you can stay ${stay}.`;
}

export function describeCheckupIssue(issue) {
  if (issue.type === "residency_limit") {
    return `${getCountryName(issue.id)}: ${describeAllowance(issue.summary)}`;
  }
  if (issue.type === "unassigned_days") return `${formatCount(issue.count, "day")} with no country`;
  if (issue.type === "reconnect") return `Reconnect ${issue.connection.institutionName}`;
  return `Task: ${issue.task.title}`;
}
