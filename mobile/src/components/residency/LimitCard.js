import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { DEFAULT_LIMIT, getTestName } from "@bideworth/domain/residency";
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

export default function LimitCard({ summary, onPress }) {
  const { t } = useTranslation();
  const { countryCode, plannedDayCount, status, rule } = summary;
  // The limit's bar can be nearly empty while the test warns.
  const hasRuleBar = status !== summary.limitStatus && !rule.isLimitUnknown;
  const notes = [
    summary.yearStart !== DEFAULT_LIMIT.yearStart &&
      t("residency.countedFrom", { date: formatDate(summary.firstDate) }),
    plannedDayCount > 0 && t("residency.daysPlanned", { count: plannedDayCount }),
  ].filter(Boolean);

  return (
    <Card onPress={onPress}>
      <CardHeading
        emoji={getCountryFlag(countryCode)}
        title={getCountryName(countryCode)}
        detail={describeRemainingDays(t, summary)}
        counts={summary}
      />
      <LimitBar {...summary} status={summary.limitStatus} />
      {(status !== "within" || notes.length > 0) && (
        <Inline isSpread>
          {status !== "within" && <LimitStatusPill status={status} />}
          <Text variant="detail">{notes.join(" · ")}</Text>
        </Inline>
      )}
      {rule && !rule.isSameAsLimit && (
        <Inline isSpread>
          <Pill label={getTestName(countryCode)} />
          <Text variant="detail">{describeRuleCount(t, rule)}</Text>
        </Inline>
      )}
      {hasRuleBar && <LimitBar {...rule} />}
    </Card>
  );
}
