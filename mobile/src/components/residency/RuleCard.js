import { formatWeightedDays, getTestName } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import Text from "../ui/Text";
import CardHeading from "./CardHeading";
import LimitBar from "./LimitBar";
import { describeRuleCount } from "./limitText";

/** A country's own test, for a summary whose rule differs from its limit. */
export default function RuleCard({ summary: { countryCode, rule, isTarget } }) {
  const { t } = useTranslation();
  const hasLimit = rule.isReachable && !rule.isLimitUnknown;

  return (
    <Card>
      <CardHeading
        icon="library"
        tone="info"
        title={getTestName(countryCode)}
        detail={describeRuleCount(t, rule)}
      />
      {hasLimit && <LimitBar {...rule} status={isTarget ? "target" : rule.status} />}
      {rule.weightedSixths !== undefined && (
        <Text variant="detail">
          {t("residency.rule.weightedTotal", {
            dayCount: rule.dayCount,
            lastYear: rule.priorYearDayCounts[0],
            yearBefore: rule.priorYearDayCounts[1],
            total: formatWeightedDays(rule.weightedSixths),
          })}
        </Text>
      )}
      {rule.isDeemingApplied && <Text variant="detail">{t("residency.rule.deemingNote")}</Text>}
    </Card>
  );
}
