// residency: the response of GET /residency, plus `today`.
import { getYear } from "../calendar/index.js";
import { isObserved } from "./dayRecords.js";
import {
  DEFAULT_LIMIT,
  getLimit,
  getLimitPeriod,
  getLimitStatus,
  isWarningStatus,
} from "./limits.js";
import { COUNTRY_RULES, getTaxCountryCode, listLimitCodes } from "./rules/countryRules.js";
import { indexPresence, selectRecords } from "./rules/presence.js";
import { summarizeRule } from "./ruleSummary.js";

const STATUSES_BY_PRECEDENCE = ["target", "over", "near", "within"];

function summarizeLimit(countryCode, { projected, limits, year, today }) {
  const limit = getLimit(limits, countryCode);
  const period = getLimitPeriod({ yearStart: limit.yearStart, year, today });
  const records = selectRecords(projected, listLimitCodes(countryCode)).filter(
    ({ date }) => date >= period.firstDate && date <= period.lastDate,
  );
  const dayCount = records.filter(isObserved).length;
  const plannedDayCount = records.length - dayCount;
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

function isSameAsLimit(rule, limit) {
  return (
    rule.type === "fixedYear" &&
    rule.dayType === "anyPart" &&
    ["firstDate", "maxDays", "dayCount", "plannedDayCount"].every((key) => rule[key] === limit[key])
  );
}

/**
 * The default target is not reached until the country's test is met too, since that can count fewer
 * days. A member's own number may follow a threshold that the app does not evaluate.
 */
function combineTarget(limit, rule) {
  const isRuleOpen =
    limit.maxDays === DEFAULT_LIMIT.maxDays && rule.isReachable && !rule.firstMetDate;
  const ruleNeededDayCount = isRuleOpen ? rule.remainingDayCount + 1 : 0;
  return {
    neededDayCount: Math.max(limit.neededDayCount, ruleNeededDayCount),
    isRuleBinding: ruleNeededDayCount > limit.neededDayCount,
  };
}

function buildSummary(countryCode, context) {
  const limit = summarizeLimit(countryCode, context);
  const summary = { ...limit, limitStatus: limit.status, rule: null, isRuleBinding: false };
  if (!COUNTRY_RULES[countryCode]) return summary;

  const rule = summarizeRule(COUNTRY_RULES[countryCode], context);
  return {
    ...summary,
    rule: { ...rule, isSameAsLimit: isSameAsLimit(rule, limit) },
    status: STATUSES_BY_PRECEDENCE.find((status) => [limit.status, rule.status].includes(status)),
    remainingDayCount: rule.isLimitUnknown
      ? null
      : Math.min(limit.remainingDayCount, rule.remainingDayCount),
    isRuleBinding:
      rule.status === "over"
        ? limit.excessDayCount === 0
        : rule.remainingDayCount < limit.remainingDayCount,
    ...(limit.isTarget && combineTarget(limit, rule)),
  };
}

function createContext({ year, ...residency }) {
  return { ...residency, ...indexPresence(residency), year: year ?? getYear(residency.today) };
}

/**
 * Returns a country's limit and counts for `year`, with its own test as `rule` (null without one).
 * status, remainingDayCount and a target's neededDayCount are the stricter of the two, and
 * isRuleBinding is true when that is the test.
 * remainingDayCount is null while rule.isLimitUnknown.
 */
export function summarizeCountry({ countryCode, ...residency }) {
  return buildSummary(countryCode, createContext(residency));
}

function hasDays(counts) {
  return counts !== null && counts.dayCount + counts.plannedDayCount > 0;
}

/** Returns the summary of each country with days, a warning or its own limit in `year`, most days first. */
export function summarizeCountries(residency) {
  const context = createContext(residency);
  const limitedCodes = residency.limits.map((limit) => limit.countryCode);
  const visitedCodes = Object.keys(context.projected.recordsByCountry);
  return [...new Set([...limitedCodes, ...visitedCodes, ...visitedCodes.map(getTaxCountryCode)])]
    .sort()
    .map((countryCode) => buildSummary(countryCode, context))
    .filter(
      (summary) =>
        hasDays(summary) ||
        hasDays(summary.rule) ||
        isWarningStatus(summary.status) ||
        limitedCodes.includes(summary.countryCode),
    )
    .sort((first, second) => second.dayCount - first.dayCount);
}
