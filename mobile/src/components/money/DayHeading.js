import { addDays } from "@bideworth/domain/calendar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDate, formatShortDate, getToday } from "../../utils/dates";
import Text from "../ui/Text";

export default function DayHeading({ date }) {
  const { t } = useTranslation();
  const today = getToday();
  const relativeKey = { [today]: "today", [addDays(today, -1)]: "yesterday" }[date];
  return (
    <Text role="heading" variant="link" color="secondary" style={styles.heading}>
      {relativeKey
        ? t(`money.transactions.${relativeKey}`)
        : `${formatDate(date, "ddd")} ${formatShortDate(date)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 14, paddingBottom: 6 },
});
