import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import { formatDateRange } from "../../utils/dates";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

function describeStay(t, { sources, dayCount, periodDayCount }) {
  const details = sources.map((source) => t(`residency.sources.${source}`));
  if (periodDayCount < dayCount)
    details.push(t("residency.stays.inPeriod", { count: periodDayCount }));
  return details.join(" · ");
}

function StaySheet({ stay, onClose, onEdit, onRemove }) {
  const { t } = useTranslation();

  function closeAndRun(action) {
    onClose();
    action(stay);
  }

  return (
    <Sheet
      disclosure={{ isOpen: true, onClose }}
      title={formatDateRange(stay.firstDate, stay.lastDate)}
    >
      <Text color="textSecondary">{t("residency.stays.removeText", { count: stay.dayCount })}</Text>
      <Button label={t("residency.stays.edit")} onPress={() => closeAndRun(onEdit)} />
      <Button
        label={t("residency.stays.remove")}
        variant="danger"
        onPress={() => closeAndRun(onRemove)}
      />
      <Button label={t("common.cancel")} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}

export default function StayTimeline({ stays, onEditStay, onRemoveStay }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [selectedStay, setSelectedStay] = useState(null);
  const lineStyle = { backgroundColor: colors.primarySoft };

  return (
    <Card isGroup>
      {stays.length === 0 && <Row title={t("residency.stays.empty")} />}
      {stays.map((stay, index) => (
        <View key={stay.firstDate} style={styles.item}>
          <View style={styles.rail}>
            <View style={[styles.line, index > 0 && lineStyle]} />
            <View
              style={[
                styles.dot,
                { borderColor: colors.primary },
                !stay.isPlanned && { backgroundColor: colors.primary },
              ]}
            />
            <View style={[styles.line, index < stays.length - 1 && lineStyle]} />
          </View>
          <Row
            title={formatDateRange(stay.firstDate, stay.lastDate)}
            detail={describeStay(t, stay)}
            trailing={<Text variant="amount">{t("residency.days", { count: stay.dayCount })}</Text>}
            style={styles.row}
            onPress={() => setSelectedStay(stay)}
          />
        </View>
      ))}
      {selectedStay && (
        <StaySheet
          stay={selectedStay}
          onClose={() => setSelectedStay(null)}
          onEdit={onEditStay}
          onRemove={onRemoveStay}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: 10 },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
  row: { flex: 1 },
});
