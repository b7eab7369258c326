import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getWeekdayIndex } from "../../utils/dates";
import Text from "./Text";

// Slightly under a seventh, so that rounding never wraps the last column.
const COLUMN_WIDTH_PERCENT = 14.28;

/** Lays out consecutive days, each with a `date`, in weeks that start on Monday. */
export default function CalendarGrid({ days, renderDay }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {[...t("common.calendar.weekdayInitials")].map((initial, index) => (
        <Text key={index} aria-hidden variant="detail" isCentered style={styles.column}>
          {initial}
        </Text>
      ))}
      <View style={{ width: `${getWeekdayIndex(days[0].date) * COLUMN_WIDTH_PERCENT}%` }} />
      {days.map((day) => (
        <View key={day.date} style={styles.column}>
          {renderDay(day)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -4 },
  column: { width: `${COLUMN_WIDTH_PERCENT}%` },
});
