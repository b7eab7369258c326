import { clampDate } from "../calendar/index.js";
import { COUNTRY_RULES } from "./rules/countryRules.js";
import { indexPresence } from "./rules/presence.js";
import { getRecordedUkTies, getUkTaxYear } from "./rules/ukTies.js";
import { NINETY_DAY_TIE_TRIGGER } from "./rules/unitedKingdom.js";
import { evaluateMemberRule } from "./ruleSummary.js";
import { countEmptyDates } from "./unassignedDays.js";

/** Returns true when the unrecorded days of a prior tax year would be enough for the 90-day tie. */
function couldGapsHideTie({ dayRecords, startYear, priorYearDayCounts }) {
  return priorYearDayCounts.some((dayCount, index) => {
    const gapDayCount = countEmptyDates({ dayRecords, ...getUkTaxYear(startYear - index - 1) });
    return dayCount + gapDayCount >= NINETY_DAY_TIE_TRIGGER;
  });
}

/**
 * Returns the tieCount and maxDays that `answers` give in a tax year, and the recordedTies. A
 * recorded tie is undefined when the records are too incomplete to decide it.
 */
export function previewUkTies({ dayRecords, today, startYear, answers }) {
  const presence = indexPresence({ dayRecords, today }).observed;
  const asOfDate = clampDate(today, getUkTaxYear(startYear));
  const ukTies = [{ ...answers, startYear }];
  const { results, ukStatus } = evaluateMemberRule(COUNTRY_RULES.GB, {
    presence,
    asOfDate,
    ukTies,
  });
  const [{ maxDays, priorYearDayCounts }] = results;
  const recordedTies = getRecordedUkTies(presence, asOfDate);
  if (
    !recordedTies.hasNinetyDayTie &&
    couldGapsHideTie({ dayRecords, startYear, priorYearDayCounts })
  ) {
    recordedTies.hasNinetyDayTie = undefined;
  }
  return { recordedTies, tieCount: ukStatus.tieCount, maxDays };
}
