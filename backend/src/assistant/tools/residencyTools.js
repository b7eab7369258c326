import { addDays, getDayDifference } from "@bideworth/domain/calendar";
import { getCountryName } from "@bideworth/domain/countries";
import { evaluateTrip, explainResidencyRule, summarizeSchengen } from "@bideworth/domain/residency";
import { z } from "zod";
import { getHome } from "../../services/home/homeService.js";
import {
  formatBullets,
  formatCount,
  formatDate,
  formatPeriod,
  joinParagraphs,
  joinSentences,
} from "../answerText.js";
import { countrySchema, loadResidency } from "./residencyInputs.js";
import {
  describeAllowance,
  describeCheckupIssue,
  describeEmptyDates,
  describeExcess,
  describeSchengenStay,
} from "./residencyText.js";

const SCHENGEN_WINDOW_DAYS = 180;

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
    link: { screen: "AddTrip", params: trip },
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
