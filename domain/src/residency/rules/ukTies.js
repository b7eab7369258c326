import { z } from "zod";
import { getStartYear, getYearPeriod } from "../limits.js";
import { COUNTRY_RULES } from "./countryRules.js";
import { evaluateRule } from "./evaluateRule.js";
import { getMidnightCountryCode, selectRecords } from "./presence.js";
import { createTestResult } from "./testResult.js";

export const UK_TIE_NAMES = [
  "hasFamilyTie",
  "hasAccommodationTie",
  "hasWorkTie",
  "hasNinetyDayTie",
  "hasCountryTie",
];

/** One tax year's answers. A null tie follows the day records. */
export const ukTiesSchema = z.object({
  wasResidentInPriorThreeYears: z.boolean(),
  hasFamilyTie: z.boolean(),
  hasAccommodationTie: z.boolean(),
  hasWorkTie: z.boolean(),
  hasNinetyDayTie: z.boolean().nullable().default(null),
  hasCountryTie: z.boolean().nullable().default(null),
});

/** Returns the calendar year in which the UK tax year that contains `date` starts. */
export function getUkStartYear(date) {
  return getStartYear(COUNTRY_RULES.GB.yearStart, date);
}

export function getUkTaxYear(startYear) {
  return getYearPeriod(COUNTRY_RULES.GB.yearStart, startYear);
}

/** Returns how many more midnights the UK needs to have the most in the tax year up to asOfDate. */
function countMidnightsToCountryTie({ records }, asOfDate) {
  const { firstDate } = getUkTaxYear(getUkStartYear(asOfDate));
  const midnightCounts = {};
  for (const record of records.filter(({ date }) => date >= firstDate && date <= asOfDate)) {
    const countryCode = getMidnightCountryCode(record);
    if (countryCode) midnightCounts[countryCode] = (midnightCounts[countryCode] ?? 0) + 1;
  }
  return Math.max(1, ...Object.values(midnightCounts)) - (midnightCounts.GB ?? 0);
}

/** Returns the two ties that the day records establish. */
export function getRecordedUkTies(presence, asOfDate) {
  const records = selectRecords(presence, ["GB"]);
  const [{ hasNinetyDayTie }] = evaluateRule(COUNTRY_RULES.GB, { records, asOfDate });
  return { hasNinetyDayTie, hasCountryTie: countMidnightsToCountryTie(presence, asOfDate) === 0 };
}

/**
 * Returns the ukStatus on asOfDate with its tieNames, or null when that tax year has no answers.
 * canGainCountryTie is true when more UK midnights would add that tie.
 */
export function getUkStatus({ ukTies = [], presence, asOfDate }) {
  const answers = ukTies.find(({ startYear }) => startYear === getUkStartYear(asOfDate));
  if (!answers) return null;
  const { wasResidentInPriorThreeYears } = answers;
  const recordedTies = getRecordedUkTies(presence, asOfDate);
  const tieNames = UK_TIE_NAMES.filter((name) => answers[name] ?? recordedTies[name]).filter(
    (name) => name !== "hasCountryTie" || wasResidentInPriorThreeYears,
  );
  const canGainCountryTie =
    wasResidentInPriorThreeYears && answers.hasCountryTie === null && !recordedTies.hasCountryTie;
  return { wasResidentInPriorThreeYears, tieCount: tieNames.length, tieNames, canGainCountryTie };
}

/** Lowers the UK result's maxDays when using its remaining days would add the country tie. */
export function limitByCountryTie(result, { presence, asOfDate, ukStatus }) {
  const [resultWithTie] = evaluateRule(COUNTRY_RULES.GB, {
    records: selectRecords(presence, ["GB"]),
    asOfDate,
    ukStatus: { ...ukStatus, tieCount: ukStatus.tieCount + 1 },
  });
  const remainingDayCount = Math.max(
    countMidnightsToCountryTie(presence, asOfDate) - 1,
    resultWithTie.remainingDayCount,
  );
  if (remainingDayCount >= result.remainingDayCount) return result;
  return {
    ...result,
    ...createTestResult({ ...result, maxDays: result.dayCount + remainingDayCount }),
    isLimitedByCountryTie: true,
  };
}
