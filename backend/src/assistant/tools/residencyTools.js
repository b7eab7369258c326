import { addDays, getDayDifference, getYear } from "@bideworth/domain/calendar";
import { countryCodeSchema, getCountryName } from "@bideworth/domain/countries";
import {
  assertRecordablePeriod,
  countEmptyDates,
  DEFAULT_LIMIT,
  evaluateTrip,
  explainResidencyRule,
  getYearPeriod,
  summarizeCountries,
  summarizeCountry,
  summarizeSchengen,
} from "@bideworth/domain/residency";
import { z } from "zod";
import { getHome } from "../../services/home/homeService.js";
import { getResidency } from "../../services/residency/residencyService.js";
import {
  formatBullets,
  formatCount,
  formatDate,
  formatPeriod,
  joinParagraphs,
  joinSentences,
} from "../answerText.js";
import {
  describeAllowance,
  describeCheckupIssue,
  describeCountryDays,
  describeExcess,
  describeRuleCount,
  describeSchengenStay,
} from "./residencyText.js";

const SCHENGEN_WINDOW_DAYS = 180;

const countrySchema = countryCodeSchema.describe("ISO 3166-1 alpha-2 code, such as GB");

async function loadResidency(dependencies, { userId, today }) {
  return { ...(await getResidency(dependencies, { userId })), today };
}

/** Warns of the past dates of a period that have no record. Returns null when there are none. */
function describeEmptyDates({ dayRecords, today }, { firstDate, lastDate }) {
  const lastPastDate = lastDate < today ? lastDate : addDays(today, -1);
  const emptyDateCount = countEmptyDates({ dayRecords, firstDate, lastDate: lastPastDate });
  if (emptyDateCount === 0) return null;
  return `No country is recorded for ${formatCount(emptyDateCount, "past day")}, so the true count may be higher.`;
}

/** Counts a country's days in the year from yearStart, whatever year the member's limit uses. */
function countDaysInYear(inputs, yearStart) {
  const limits = [{ ...DEFAULT_LIMIT, countryCode: inputs.countryCode, yearStart }];
  const { firstDate, lastDate, dayCount } = summarizeCountry({ ...inputs, limits });
  return { firstDate, lastDate, dayCount };
}

function summarizeAllCountries(residency, year) {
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

async function getResidencyDays(
  dependencies,
  { userId, today, countryCode, year = getYear(today) },
) {
  assertRecordablePeriod(getYearPeriod(DEFAULT_LIMIT.yearStart, year), today);
  const residency = await loadResidency(dependencies, { userId, today });
  if (!countryCode) return summarizeAllCountries(residency, year);

  const inputs = { ...residency, countryCode, year };
  const summary = summarizeCountry(inputs);
  const { firstDate, lastDate, dayCount, remainingDayCount, status, rule } = summary;
  return {
    text: joinParagraphs(
      describeCountryDays(summary, today),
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

async function evaluatePlannedTrip(dependencies, { userId, today, countryCode, fromDate, toDate }) {
  if (toDate < today) {
    return {
      text: "Those dates have passed. I can only check a trip that ends today or later.",
      isDeclined: true,
    };
  }
  const residency = await loadResidency(dependencies, { userId, today });
  const trip = { countryCode, firstDate: fromDate, lastDate: toDate };
  const { excesses, summary, schengenDayCount } = evaluateTrip({ ...residency, trip });
  const length = formatCount(getDayDifference(fromDate, toDate) + 1, "day");
  // Leaving before a later limit would still pass the earliest one.
  const leaveByDate = excesses.find((excess) => excess.kind !== "unknownTies")?.leaveByDate;
  const outcome =
    excesses.length > 0
      ? joinSentences(
          ...excesses.map(describeExcess),
          leaveByDate && `Leave by ${formatDate(leaveByDate)}.`,
        )
      : joinSentences(
          `This stays within your limits. After the trip: ${describeAllowance(summary)}.`,
          schengenDayCount !== null &&
            `You’ll have used ${schengenDayCount} of your 90 Schengen days.`,
        );
  return {
    text: joinParagraphs(
      `${getCountryName(countryCode)}, ${formatPeriod(fromDate, toDate)} (${length}).`,
      outcome,
      describeEmptyDates(residency, summary),
    ),
    excesses,
    link: { screen: "AddTrip", params: { countryCode } },
  };
}

async function getSchengenAllowance(dependencies, { userId, today }) {
  const residency = await loadResidency(dependencies, { userId, today });
  const summary = summarizeSchengen(residency);
  const { dayCount, maxDays, maxStayDays, lastAllowedDate, overstayDate } = summary;
  const firstDate = addDays(today, 1 - SCHENGEN_WINDOW_DAYS);
  const text = joinParagraphs(
    !residency.isSchengenShown &&
      "Your Schengen count is switched off. The limit is for visitors, not for EU citizens or residents, so this may not apply to you.",
    joinSentences(
      `Schengen, the ${SCHENGEN_WINDOW_DAYS} days to ${formatDate(today)}: ${dayCount} of ${maxDays} days used.`,
      describeSchengenStay(summary),
      overstayDate && `Your days and plans go over the limit on ${formatDate(overstayDate)}.`,
    ),
    describeEmptyDates(residency, { firstDate, lastDate: today }),
  );
  return { text, dayCount, maxStayDays, lastAllowedDate, link: { screen: "Schengen" } };
}

async function getResidencyRule(_dependencies, { countryCode }) {
  const { title, test, day, notes, evidenceText } = explainResidencyRule(countryCode);
  return {
    text: joinParagraphs(formatBullets(`${title}:`, [test, day, ...notes]), evidenceText),
    link: { screen: "RuleExplanation", params: { countryCode } },
  };
}

async function getTaxCheckup(dependencies, { userId, today }) {
  const { issueCount, issues } = (await getHome(dependencies, { userId, today })).taxCheckup;
  const heading = `Your Tax Checkup has ${formatCount(issueCount, "issue")}:`;
  return {
    text:
      issueCount === 0
        ? "Your Tax Checkup is all clear."
        : formatBullets(heading, issues.map(describeCheckupIssue)),
    issueCount,
    link: { screen: "TaxCheckup" },
  };
}

export const RESIDENCY_TOOLS = {
  getResidencyDays: {
    description:
      "Days used and left in a country. Omit countryCode for every country, and year for the current one.",
    schema: z.object({
      countryCode: countrySchema.optional(),
      year: z.int().min(1900).max(2100).optional(),
    }),
    run: getResidencyDays,
  },
  evaluateTrip: {
    description:
      "Whether a future trip passes a tax or Schengen limit. Both dates count. Saves nothing.",
    schema: z.object({ countryCode: countrySchema, fromDate: z.iso.date(), toDate: z.iso.date() }),
    run: evaluatePlannedTrip,
  },
  getSchengenAllowance: {
    description: "Schengen days used in the last 180, and the longest stay from today.",
    schema: z.object({}),
    run: getSchengenAllowance,
  },
  getResidencyRule: {
    description: "A country's tax residence test, and what it counts as a day.",
    schema: z.object({ countryCode: countrySchema }),
    run: getResidencyRule,
  },
  getTaxCheckup: {
    description:
      "Open issues: limits that are near, days with no country, tasks and banks to reconnect.",
    schema: z.object({}),
    run: getTaxCheckup,
  },
};
