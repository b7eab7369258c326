import { getYear } from "@bideworth/domain/calendar";
import { DEFAULT_LIMIT } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatDate } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import LinkButton from "../ui/LinkButton";
import Text from "../ui/Text";
import LimitBar from "./LimitBar";
import LimitStatusPill from "./LimitStatusPill";

export default function CountrySummaryCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode, maxDays, yearStart, isTarget, firstDate } = summary;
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
        <View style={styles.limit}>
          <Text variant="detail">{t("residency.country.limit")}</Text>
          <Text variant="figure">{maxDays}</Text>
        </View>
      </Inline>
      <LimitBar {...summary} />
      <Inline isSpread style={styles.footer}>
        <LimitStatusPill status={summary.status} />
        <LinkButton
          label={t("residency.country.changeLimit")}
          onPress={() =>
            navigation.navigate("Limit", { countryCode, maxDays, yearStart, isTarget })
          }
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  limit: { alignItems: "flex-end" },
  footer: { marginVertical: -8 },
});
