import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { DEFAULT_LIMIT, formatYearPeriod, getTestName } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import CardHeading from "./CardHeading";
import LimitBar from "./LimitBar";
import LimitStatusPill from "./LimitStatusPill";
import { describeRemainingDays, describeRuleCount } from "./limitText";

function CountComparison({ summary }) {
  const { t } = useTranslation();
  const { countryCode, dayCount, maxDays, rule } = summary;
  return (
    <>
      <Inline isSpread>
        <Pill label={t(summary.isTarget ? "residency.yourTarget" : "residency.yourLimit")} />
        <Text variant="detail">
          {t("residency.limitCount", {
            dayCount,
            maxDays: t("residency.days", { count: maxDays }),
            year: formatYearPeriod(summary),
          })}
        </Text>
      </Inline>
      <Inline isSpread>
        <Pill label={getTestName(countryCode)} />
        <Text variant="detail">{describeRuleCount(t, rule)}</Text>
      </Inline>
    </>
  );
}

export default function LimitCard({ summary, onPress }) {
  const { t } = useTranslation();
  const { countryCode, status, rule } = summary;
  const hasOwnTest = Boolean(rule) && !rule.isSameAsLimit;
  // The heading and the bar show the count from which the days left are derived.
  const counts = summary.isRuleBinding && !rule.isLimitUnknown ? rule : summary;
  const isTiesWarning = Boolean(rule?.isLimitUnknown) && status !== summary.limitStatus;
  const headingProps = {
    emoji: getCountryFlag(countryCode),
    title: getCountryName(countryCode),
    detail: describeRemainingDays(t, summary),
  };
  const notes = [
    !hasOwnTest &&
      summary.yearStart !== DEFAULT_LIMIT.yearStart &&
      t("residency.countedFrom", { date: formatDate(summary.firstDate) }),
    counts.plannedDayCount > 0 && t("residency.daysPlanned", { count: counts.plannedDayCount }),
  ].filter(Boolean);

  return (
    <Card onPress={onPress}>
      {isTiesWarning ? (
        <CardHeading
          {...headingProps}
          trailing={<Text variant="amount">{t("residency.nights", { count: rule.dayCount })}</Text>}
        />
      ) : (
        <>
          <CardHeading {...headingProps} counts={counts} />
          <LimitBar {...counts} status={status} />
        </>
      )}
      {(status !== "within" || notes.length > 0) && (
        <Inline isSpread>
          {status !== "within" && <LimitStatusPill status={status} />}
          <Text variant="detail">{notes.join(" · ")}</Text>
        </Inline>
      )}
      {hasOwnTest && <CountComparison summary={summary} />}
    </Card>
  );
}
