import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { DEFAULT_LIMIT } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDate } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Row from "../ui/Row";
import Text from "../ui/Text";
import LimitBar from "./LimitBar";
import LimitStatusPill from "./LimitStatusPill";
import { describeRemainingDays } from "./limitText";

export default function LimitCard({ summary, onPress }) {
  const { t } = useTranslation();
  const { countryCode, dayCount, plannedDayCount, maxDays, status } = summary;
  const notes = [
    summary.yearStart !== DEFAULT_LIMIT.yearStart &&
      t("residency.countedFrom", { date: formatDate(summary.firstDate) }),
    plannedDayCount > 0 && t("residency.daysPlanned", { count: plannedDayCount }),
  ].filter(Boolean);

  return (
    <Card onPress={onPress}>
      <Row
        emoji={getCountryFlag(countryCode)}
        title={getCountryName(countryCode)}
        detail={describeRemainingDays(t, summary)}
        style={styles.heading}
        trailing={
          <Text variant="amount">
            {dayCount}
            <Text variant="detail">{t("residency.ofLimit", { maxDays })}</Text>
          </Text>
        }
      />
      <LimitBar {...summary} />
      {(status !== "within" || notes.length > 0) && (
        <Inline isSpread>
          {status !== "within" && <LimitStatusPill status={status} />}
          <Text variant="detail">{notes.join(" · ")}</Text>
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: 0, paddingVertical: 0 } });
