import { formatYearPeriod, getTestName, UK_LOWEST_MAX_DAYS } from "@bideworth/domain/residency";
import { formatShortDate, getToday } from "../../utils/dates";

/** Returns "18 days left", "3 days over" or the like for a country's summary. */
export function describeRemainingDays(t, summary) {
  const { status, rule, isRuleBinding, remainingDayCount: count } = summary;
  const test = getTestName(summary.countryCode);
  const formatRuleDays = (dayCount) =>
    t(rule.dayType === "midnight" ? "residency.nights" : "residency.days", { count: dayCount });
  if (status === "target") {
    if (isRuleBinding) {
      return t("residency.rule.needed", { days: formatRuleDays(summary.neededDayCount), test });
    }
    return summary.neededDayCount > 0
      ? t("residency.daysNeeded", { count: summary.neededDayCount, maxDays: summary.maxDays })
      : t("residency.targetReached");
  }
  if (status === "over") {
    return isRuleBinding
      ? t("residency.rule.isMet", { test })
      : t("residency.daysOver", { count: summary.excessDayCount });
  }
  if (rule?.firstMetDate && rule.taxYear.lastDate < getToday()) {
    return t("residency.rule.wasMet", { test });
  }
  if (count === null) return t("residency.rule.lowestLimit", { maxDays: UK_LOWEST_MAX_DAYS });
  const { lastDate } = isRuleBinding ? rule.taxYear : summary;
  const context = lastDate < getToday() ? "ended" : undefined;
  if (!isRuleBinding) return t("residency.daysLeft", { count, context });
  return t("residency.rule.left", { days: formatRuleDays(count), test, context });
}

function getCountTextKey(rule) {
  const { type, isLimitUnknown, isReachable, dayCount, priorYearDayCounts, asOfDate } = rule;
  if (isLimitUnknown) return "noLimit";
  if (!isReachable) return "unreachable";
  if (type === "continuousStay") return dayCount > 0 ? "stay" : "noStay";
  if (type === "rollingWindow") return asOfDate === getToday() ? "window" : "datedWindow";
  const addsPriorYears = type !== "sufficientTies" && priorYearDayCounts?.some(Boolean);
  return addsPriorYears ? "severalYears" : "year";
}

/** Returns "38 of 90 midnights since 6 Apr" or the like for a summary's rule. */
export function describeRuleCount(t, rule) {
  const countsMidnights = rule.dayType === "midnight" && !rule.isDeemingApplied;
  const unitKey = countsMidnights ? "residency.midnights" : "residency.days";
  const countText = t(`residency.rule.counts.${getCountTextKey(rule)}`, {
    context: rule.taxYear.lastDate < getToday() ? "ended" : undefined,
    taxYear: formatYearPeriod(rule.taxYear),
    dayCount: rule.dayCount,
    days: t(unitKey, { count: rule.dayCount }),
    maxDays: t(unitKey, { count: rule.maxDays }),
    monthCount: rule.monthCount,
    firstDate: formatShortDate(rule.firstDate),
    lastDate: formatShortDate(rule.asOfDate),
  });
  if (!rule.firstMetDate) return countText;
  return t("residency.rule.metOn", { countText, date: formatShortDate(rule.firstMetDate) });
}
