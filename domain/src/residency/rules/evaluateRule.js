import { isObserved } from "../dayRecords.js";
import { getStartYear, getYearPeriod } from "../limits.js";
import { evaluateContinuousStay } from "./continuousStay.js";
import { listCountedDates } from "./countedDates.js";
import { COUNTRY_RULES, listTaxAreaCodes } from "./countryRules.js";
import { sortRecords } from "./presence.js";
import { evaluateRollingWindow } from "./rollingWindow.js";
import { evaluateFixedYear, evaluateSeveralYears } from "./taxYearTests.js";
import { evaluateSufficientTies } from "./unitedKingdom.js";
import { evaluateSubstantialPresence } from "./unitedStates.js";

const EVALUATORS_BY_TYPE = {
  continuousStay: evaluateContinuousStay,
  fixedYear: evaluateFixedYear,
  rollingWindow: evaluateRollingWindow,
  severalYears: evaluateSeveralYears,
  substantialPresence: evaluateSubstantialPresence,
  sufficientTies: evaluateSufficientTies,
};

/** Returns true when the rule's count does not restart with the tax year. */
export function hasMovingWindow({ tests: [{ type }] }) {
  return type === "rollingWindow" || type === "continuousStay";
}

/**
 * Returns the result of each of the rule's tests on asOfDate, given the ascending records of its tax
 * area. A moving window that ends before sinceDate does not set firstMetDate.
 */
export function evaluateRule(rule, { records, asOfDate, sinceDate, ukStatus }) {
  const taxYear = getYearPeriod(rule.yearStart, getStartYear(rule.yearStart, asOfDate));
  const dates = listCountedDates(rule, { records, taxYear, ukStatus });
  const context = { dates, taxYear, asOfDate, sinceDate: sinceDate ?? dates[0], ukStatus };
  return rule.tests.map((test) => ({
    type: test.type,
    monthCount: test.monthCount,
    ...EVALUATORS_BY_TYPE[test.type](test, context),
  }));
}

/** Returns the earliest firstMetDate of evaluateRule's results, or null. */
export function getFirstMetDate(results) {
  const metDates = results.map((result) => result.firstMetDate).filter(Boolean);
  return metDates.sort()[0] ?? null;
}

/** Returns how many more days can count before any of evaluateRule's results meets its test. */
export function getRemainingDayCount(results) {
  return Math.min(...results.map((result) => result.remainingDayCount));
}

function filterByTaxArea(dayRecords, countryCode) {
  const areaCodes = listTaxAreaCodes(countryCode);
  if (areaCodes.length === 1) {
    return dayRecords.filter((record) => record.countryCodes.includes(countryCode));
  }
  const isAreaCode = (code) => areaCodes.includes(code);
  return dayRecords.filter((record) => record.countryCodes.some(isAreaCode));
}

/**
 * Evaluates a country's day tests over the observed days up to asOfDate. Returns null where no rule
 * exists. meetsDayTest is not legal residence: home, family and work count too.
 */
export function evaluateResidencyRule({ countryCode, dayRecords, asOfDate, ukStatus }) {
  const rule = COUNTRY_RULES[countryCode];
  if (!rule) return null;
  const records = sortRecords(filterByTaxArea(dayRecords, countryCode).filter(isObserved));
  const results = evaluateRule(rule, { records, asOfDate, ukStatus });
  const firstMetDate = getFirstMetDate(results);
  return {
    dayCount: results[0].dayCount,
    meetsDayTest: firstMetDate !== null,
    firstMetDate,
    remainingDayCount: getRemainingDayCount(results),
    ...(countryCode === "GB" && { hasNinetyDayTie: results[0].hasNinetyDayTie }),
  };
}
