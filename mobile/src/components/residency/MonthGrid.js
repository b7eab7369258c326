import { getCountryPhrase } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import { formatDate, getWeekdayIndex, isInCurrentYear } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import PeriodSelector from "../ui/PeriodSelector";
import Text from "../ui/Text";
import { getDayAppearance } from "./dayAppearance";
import DayCell from "./DayCell";

// Slightly under a seventh, so that rounding never wraps the last column.
const COLUMN_WIDTH_PERCENT = 14.28;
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
          label: t("residency.country.previousMonth"),
          disabled: !hasPrevious,
          onPress: () => onShiftMonth(-1),
        }}
        next={{
          label: t("residency.country.nextMonth"),
          disabled: !hasNext,
          onPress: () => onShiftMonth(1),
        }}
      />
      <View style={styles.grid}>
        {[...t("residency.country.weekdayInitials")].map((initial, index) => (
          <Text key={index} aria-hidden variant="detail" isCentered style={styles.column}>
            {initial}
          </Text>
        ))}
        <View style={{ width: `${getWeekdayIndex(firstDate) * COLUMN_WIDTH_PERCENT}%` }} />
        {days.map((day) => (
          <DayCell
            key={day.date}
            day={day}
            style={styles.column}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </View>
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
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -4 },
  column: { width: `${COLUMN_WIDTH_PERCENT}%` },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: 4 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
