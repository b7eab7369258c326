import { addMonths, clampDate } from "../calendar/index.js";
import { getLimitPeriod, isNearLimit } from "./limits.js";
import { listTaxAreaCodes } from "./rules/countryRules.js";
import {
  evaluateRule,
  getFirstMetDate,
  getRemainingDayCount,
  hasMovingWindow,
} from "./rules/evaluateRule.js";
import { listRecordDates, selectRecords } from "./rules/presence.js";
import { groupIntoRanges } from "./rules/sortedDates.js";
import { getUkStatus, limitByCountryTie } from "./rules/ukTies.js";
import { UK_LOWEST_MAX_DAYS } from "./rules/unitedKingdom.js";

/**
 * Evaluates `rule` with the member's UK ties. isLimitUnknown is true while someone whose tax
 * residence is elsewhere has not given those ties for the tax year.
 */
export function evaluateMemberRule(rule, { presence, asOfDate, sinceDate, ukTies, taxResidence }) {
  const isUk = rule.countryCode === "GB";
  const ukStatus = isUk ? getUkStatus({ ukTies, presence, asOfDate }) : null;
  const records = selectRecords(presence, listTaxAreaCodes(rule.countryCode));
  return {
    results: evaluateRule(rule, { records, asOfDate, sinceDate, ukStatus }),
    ukStatus,
    isLimitUnknown: isUk && !ukStatus && taxResidence !== "GB",
  };
}

function isNearAnyTest({ results, isLimitUnknown }) {
  if (isLimitUnknown) return isNearLimit(results[0].dayCount, UK_LOWEST_MAX_DAYS);
  return results.some((result) => result.isNear);
}

function getRuleStatus(current, projections) {
  if (current.results.some((result) => result.isOver)) return "over";
  return [current, ...projections].some(isNearAnyTest) ? "near" : "within";
}

/** Returns the result that is over its limit, or else the one with the fewest days left. */
function getBindingResult(results) {
  const remainingDayCount = getRemainingDayCount(results);
  return (
    results.find((result) => result.isOver) ??
    results.find((result) => result.remainingDayCount === remainingDayCount)
  );
}

function listPlannedDates(rule, { projected, taxYear, today }) {
  // Today's moving window runs on past the end of the tax year.
  const isOpenEnded = hasMovingWindow(rule) && clampDate(today, taxYear) === today;
  const lastDate = isOpenEnded ? addMonths(today, 12) : taxYear.lastDate;
  return listRecordDates(
    selectRecords(projected, listTaxAreaCodes(rule.countryCode)).filter(
      (record) =>
        record.source === "planned" && record.date >= taxYear.firstDate && record.date <= lastDate,
    ),
  );
}

/** Returns the binding test's result in `year`, and a status toward which planned days count. */
export function summarizeRule(rule, { observed, projected, year, today, ukTies, taxResidence }) {
  const taxYear = getLimitPeriod({ yearStart: rule.yearStart, year, today });

  function evaluateOn(presence, asOfDate) {
    const sinceDate = taxYear.firstDate;
    const evaluation = evaluateMemberRule(rule, {
      presence,
      asOfDate,
      sinceDate,
      ukTies,
      taxResidence,
    });
    const { results, ukStatus } = evaluation;
    if (!ukStatus?.canGainCountryTie || asOfDate === taxYear.lastDate) return evaluation;
    return {
      ...evaluation,
      results: [limitByCountryTie(results[0], { presence, asOfDate, ukStatus })],
    };
  }

  const asOfDate = clampDate(today, taxYear);
  const current = evaluateOn(observed, asOfDate);
  const plannedDates = listPlannedDates(rule, { projected, taxYear, today });
  // A count peaks on the last day of a stay.
  const projections = groupIntoRanges(plannedDates).map((stay) =>
    evaluateOn(projected, stay.lastDate),
  );

  return {
    ...getBindingResult(current.results),
    taxYear,
    asOfDate,
    dayType: rule.dayType,
    firstMetDate: getFirstMetDate(current.results),
    plannedDayCount: plannedDates.length,
    status: getRuleStatus(current, projections),
    ukStatus: current.ukStatus,
    isLimitUnknown: current.isLimitUnknown,
  };
}
