/** Returns "18 days left", "3 days over" or "20 more days needed" for a country's summary. */
export function describeRemainingDays(t, summary) {
  if (summary.status === "over") return t("residency.daysOver", { count: summary.excessDayCount });
  if (summary.status !== "target")
    return t("residency.daysLeft", { count: summary.remainingDayCount });
  return summary.neededDayCount > 0
    ? t("residency.daysNeeded", { count: summary.neededDayCount })
    : t("residency.targetReached");
}
