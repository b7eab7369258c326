import { addDays, clampDate, listDates } from "@bideworth/domain/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import { formatDate, getMonthStart, getToday } from "../../utils/dates";
import CalendarGrid from "./CalendarGrid";
import Card from "./Card";
import PeriodSelector from "./PeriodSelector";
import Text from "./Text";
import Touchable from "./Touchable";

const PERIODS = [
  { unit: "month", monthCount: 1, pattern: "MMM" },
  { unit: "year", monthCount: 12, pattern: "YYYY" },
];

function DayButton({ day: { date, isSelected, isToday, isDisabled }, onPress }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const dateText = formatDate(date, "D MMMM YYYY");
  return (
    <Touchable
      aria-label={isSelected ? t("common.calendar.selectedDate", { date: dateText }) : dateText}
      disabled={isDisabled}
      style={[
        styles.day,
        isToday && { borderWidth: 1, borderColor: colors.text },
        isSelected && { backgroundColor: colors.primary },
        isDisabled && styles.disabled,
      ]}
      onPress={onPress}
    >
      <Text
        variant="rowTitle"
        color={isSelected ? "onPrimary" : "text"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

/** Picks one calendar date. It opens on the month of `date`, or else of initialDate. */
export default function DateCalendar({
  date,
  initialDate = getToday(),
  minDate = "1900-01-01",
  maxDate = "2099-12-31",
  onChange,
}) {
  const { t } = useTranslation();
  const [visibleDate, setVisibleDate] = useState(date ?? initialDate);
  const clampMonth = (dateInMonth) =>
    getMonthStart(clampDate(dateInMonth, { firstDate: minDate, lastDate: maxDate }));
  const monthStart = clampMonth(visibleDate);
  const today = getToday();
  const days = listDates(monthStart, addDays(getMonthStart(monthStart, 1), -1)).map((dayDate) => ({
    date: dayDate,
    isSelected: dayDate === date,
    isToday: dayDate === today,
    isDisabled: dayDate < minDate || dayDate > maxDate,
  }));

  function getArrowProps(label, monthOffset) {
    const targetMonthStart = clampMonth(getMonthStart(monthStart, monthOffset));
    return {
      label,
      disabled: targetMonthStart === monthStart,
      onPress: () => setVisibleDate(targetMonthStart),
    };
  }

  return (
    <Card>
      <View style={styles.header}>
        {PERIODS.map(({ unit, monthCount, pattern }) => (
          <View key={unit} style={styles.period}>
            <PeriodSelector
              title={formatDate(monthStart, pattern)}
              previous={getArrowProps(t(`common.calendar.previous.${unit}`), -monthCount)}
              next={getArrowProps(t(`common.calendar.next.${unit}`), monthCount)}
            />
          </View>
        ))}
      </View>
      <CalendarGrid
        days={days}
        renderDay={(day) => <DayButton day={day} onPress={() => onChange(day.date)} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: 20 },
  period: { flex: 1 },
  day: {
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
  },
  disabled: { opacity: 0.3 },
});
