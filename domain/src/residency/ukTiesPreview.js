import { clampDate } from "../calendar/index.js";
import { COUNTRY_RULES } from "./rules/countryRules.js";
import { indexPresence } from "./rules/presence.js";
import { getRecordedUkTies, getUkTaxYear } from "./rules/ukTies.js";
import { evaluateMemberRule } from "./ruleSummary.js";

/** Returns the ties that the records show in a tax year, and the tieCount and maxDays that `answers` give. */
export function previewUkTies({ dayRecords, today, startYear, answers }) {
  const presence = indexPresence({ dayRecords, today }).observed;
  const asOfDate = clampDate(today, getUkTaxYear(startYear));
  const ukTies = [{ ...answers, startYear }];
  const { results, ukStatus } = evaluateMemberRule(COUNTRY_RULES.GB, {
    presence,
    asOfDate,
    ukTies,
  });
  return {
    recordedTies: getRecordedUkTies(presence, asOfDate),
    tieCount: ukStatus.tieCount,
    maxDays: results[0].maxDays,
  };
}
