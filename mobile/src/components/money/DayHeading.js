import { memo } from "react";
import { addDays } from "@bideworth/domain/calendar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDate, formatShortDate } from "../../utils/dates";
import Text from "../ui/Text";

function DayHeading({ date, today }) {
  const { t } = useTranslation();
  const relativeKey = { [today]: "today", [addDays(today, -1)]: "yesterday" }[date];
  return (
    <Text role="heading" variant="link" color="secondary" style={styles.heading}>
      {relativeKey
        ? t(`money.transactions.${relativeKey}`)
        : `${formatDate(date, "ddd")} ${formatShortDate(date)}`}
    </Text>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 14, paddingBottom: 6 },
});
