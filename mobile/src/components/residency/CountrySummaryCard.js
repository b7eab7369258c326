import { getYear } from "@bideworth/domain/calendar";
import { DEFAULT_LIMIT, explainResidencyRule } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "../../utils/dates";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import LinkButton from "../ui/LinkButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import LimitBar from "./LimitBar";
import LimitStatusPill from "./LimitStatusPill";
import { describeRemainingDays } from "./limitText";

export default function CountrySummaryCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode, maxDays, yearStart, isTarget, firstDate } = summary;
  const explanation = explainResidencyRule(countryCode);
  const periodLabel =
    yearStart === DEFAULT_LIMIT.yearStart
      ? t("residency.country.daysInYear", { year: getYear(firstDate) })
      : t("residency.country.daysFrom", { date: formatDate(firstDate) });

  return (
    <Card>
      <Inline isSpread>
        <View>
          <Text variant="detail">{periodLabel}</Text>
          <Text variant="figure">{summary.dayCount}</Text>
        </View>
        <Touchable
          accessibilityHint={t("residency.country.changeLimit")}
          style={styles.limit}
          onPress={() =>
            navigation.navigate("Limit", { countryCode, maxDays, yearStart, isTarget })
          }
        >
          <View style={styles.limitLabel}>
            <Icon name="create-outline" size={14} color="link" />
            <Text variant="detail">{t("residency.country.limit")}</Text>
          </View>
          <Text variant="figure">{maxDays}</Text>
        </Touchable>
      </Inline>
      <LimitBar {...summary} status={summary.limitStatus} />
      <Text variant="detail">{describeRemainingDays(t, summary)}</Text>
      {explanation.hasNoYearlyCount && (
        <Text variant="detail">{t("residency.country.noYearlyCount")}</Text>
      )}
      <Inline isSpread>
        <LimitStatusPill status={summary.status} />
        <LinkButton
          label={explanation.title}
          style={styles.link}
          onPress={() => navigation.navigate("RuleExplanation", { countryCode })}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  limit: { alignItems: "flex-end" },
  limitLabel: { flexDirection: "row", alignItems: "center", gap: 4 },
  link: { flexShrink: 1, marginVertical: -10 },
});
