import { getCountryPhrase } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import { formatDate, isInCurrentYear } from "../../utils/dates";
import CalendarGrid from "../ui/CalendarGrid";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import PeriodSelector from "../ui/PeriodSelector";
import Text from "../ui/Text";
import { getDayAppearance } from "./dayAppearance";
import DayCell from "./DayCell";

const LEGEND_KINDS = ["present", "travel", "planned", "unassigned"];

export default function MonthGrid({
  countryCode,
  month: { days, hasPrevious, hasNext },
  onShiftMonth,
  onSelectDate,
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const firstDate = days[0].date;
  const dayCount = days.filter(({ kind }) => kind === "present" || kind === "travel").length;

  return (
    <Card>
      <PeriodSelector
        title={t("residency.country.monthTitle", {
          month: formatDate(firstDate, isInCurrentYear(firstDate) ? "MMMM" : "MMMM YYYY"),
          count: dayCount,
        })}
        previous={{
          label: t("common.calendar.previous.month"),
          disabled: !hasPrevious,
          onPress: () => onShiftMonth(-1),
        }}
        next={{
          label: t("common.calendar.next.month"),
          disabled: !hasNext,
          onPress: () => onShiftMonth(1),
        }}
      />
      <CalendarGrid
        days={days}
        renderDay={(day) => <DayCell day={day} onSelectDate={onSelectDate} />}
      />
      <Inline>
        {LEGEND_KINDS.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.swatch, getDayAppearance(kind, colors).style]} />
            <Text variant="detail">
              {t(`residency.legend.${kind}`, { country: getCountryPhrase(countryCode) })}
            </Text>
          </View>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: 4 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
