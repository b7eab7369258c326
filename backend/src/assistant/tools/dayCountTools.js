import { getYear } from "@bideworth/domain/calendar";
import { getCountryName } from "@bideworth/domain/countries";
import {
  assertRecordablePeriod,
  countDaysInPeriod,
  DEFAULT_LIMIT,
  getYearPeriod,
  summarizeCountries,
  summarizeCountry,
} from "@bideworth/domain/residency";
import { z } from "zod";
import { formatBullets, formatPeriod, joinParagraphs, joinSentences } from "../answerText.js";
import { countrySchema, loadResidency } from "./residencyInputs.js";
import {
  describeCountryDays,
  describeEmptyDates,
  describePeriodCounts,
  describeRuleCount,
} from "./residencyText.js";

/** Counts a country's days in the year from yearStart, whatever year the member's limit uses. */
function countDaysInYear(inputs, yearStart) {
  const limits = [{ ...DEFAULT_LIMIT, countryCode: inputs.countryCode, yearStart }];
  const { firstDate, lastDate, dayCount } = summarizeCountry({ ...inputs, limits });
  return { firstDate, lastDate, dayCount };
}

function summarizeYear(residency, { year }) {
  const lines = summarizeCountries({ ...residency, year }).map((summary) =>
    describeCountryDays(summary, residency.today),
  );
  return {
    text: joinParagraphs(
      lines.length > 0
        ? formatBullets("Your days by country:", lines)
        : `You have no days recorded in ${year}.`,
      describeEmptyDates(residency, getYearPeriod(DEFAULT_LIMIT.yearStart, year)),
    ),
    link: { screen: "Residency" },
  };
}

function summarizeCountryYear(residency, { countryCode, year }) {
  const inputs = { ...residency, countryCode, year };
  const summary = summarizeCountry(inputs);
  const { firstDate, lastDate, dayCount, remainingDayCount, status, rule } = summary;
  return {
    text: joinParagraphs(
      describeCountryDays(summary, residency.today),
      describeRuleCount(summary),
      describeEmptyDates(residency, summary),
    ),
    firstDate,
    lastDate,
    dayCount,
    remainingDayCount,
    status,
    calendarYear: countDaysInYear(inputs, DEFAULT_LIMIT.yearStart),
    taxYear: rule && countDaysInYear(inputs, rule.taxYear.firstDate.slice(5)),
    link: { screen: "Country", params: { countryCode, year } },
  };
}

function summarizePeriod(residency, period) {
  const visitedCodes = new Set(residency.dayRecords.flatMap((record) => record.countryCodes));
  const lines = [...visitedCodes]
    .map((countryCode) => countDaysInPeriod({ ...residency, ...period, countryCode }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount)
    .map((counts) => `${getCountryName(counts.countryCode)}: ${describePeriodCounts(counts)}`);
  const periodText = formatPeriod(period.firstDate, period.lastDate);
  return {
    text: joinParagraphs(
      lines.length > 0
        ? formatBullets(`Your days by country, ${periodText}:`, lines)
        : `You have no days recorded for ${periodText}.`,
      describeEmptyDates(residency, period),
    ),
    link: { screen: "Residency" },
  };
}

function summarizeCountryPeriod(residency, { countryCode, ...period }) {
  const counts = countDaysInPeriod({ ...residency, ...period, countryCode });
  const periodText = formatPeriod(period.firstDate, period.lastDate);
  return {
    text: joinParagraphs(
      `${getCountryName(countryCode)}, ${periodText}: ${describePeriodCounts(counts)}.`,
      joinSentences(
        "Any part of a day counts here. Your limit and the country’s test use their own dates.",
        describeEmptyDates(residency, period),
      ),
    ),
    dayCount: counts.dayCount,
    link: { screen: "Country", params: { countryCode, year: getYear(period.lastDate) } },
  };
}

async function getYearDays(dependencies, { userId, today, countryCode, year = getYear(today) }) {
  assertRecordablePeriod(getYearPeriod(DEFAULT_LIMIT.yearStart, year), today);
  const residency = await loadResidency(dependencies, { userId, today });
  return countryCode
    ? summarizeCountryYear(residency, { countryCode, year })
    : summarizeYear(residency, { year });
}

async function getPeriodDays(
  dependencies,
  { userId, today, countryCode, fromDate, toDate = today },
) {
  if (!fromDate || fromDate > toDate) {
    return { text: "To count days I need a first day, then a last day.", isDeclined: true };
  }
  const period = { firstDate: fromDate, lastDate: toDate };
  assertRecordablePeriod(period, today);
  const residency = await loadResidency(dependencies, { userId, today });
  return countryCode
    ? summarizeCountryPeriod(residency, { countryCode, ...period })
    : summarizePeriod(residency, period);
}

async function getResidencyDays(dependencies, parameters) {
  return parameters.fromDate || parameters.toDate
    ? getPeriodDays(dependencies, parameters)
    : getYearDays(dependencies, parameters);
}

export const DAY_COUNT_TOOLS = {
  getResidencyDays: {
    description:
      "Days used and left in a country. Omit countryCode for every country, and year for the current one. For any other period, give fromDate and toDate in place of year.",
    schema: z.object({
      countryCode: countrySchema.optional(),
      year: z.int().min(1900).max(2100).optional(),
      fromDate: z.iso.date().optional(),
      toDate: z.iso.date().optional(),
    }),
    run: getResidencyDays,
  },
};
