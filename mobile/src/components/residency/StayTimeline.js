import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import { formatDateRange } from "../../utils/dates";
import Card from "../ui/Card";
import ConfirmSheet from "../ui/ConfirmSheet";
import Row from "../ui/Row";
import Text from "../ui/Text";

export default function StayTimeline({ stays, onRemoveStay }) {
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
            detail={stay.sources.map((source) => t(`residency.sources.${source}`)).join(" · ")}
            trailing={<Text variant="amount">{t("residency.days", { count: stay.dayCount })}</Text>}
            style={styles.row}
            onPress={() => setSelectedStay(stay)}
          />
        </View>
      ))}
      {selectedStay && (
        <ConfirmSheet
          disclosure={{ isOpen: true, onClose: () => setSelectedStay(null) }}
          title={formatDateRange(selectedStay.firstDate, selectedStay.lastDate)}
          text={t("residency.stays.removeText", { count: selectedStay.dayCount })}
          confirmLabel={t("residency.stays.remove")}
          isDestructive
          onConfirm={() => onRemoveStay(selectedStay)}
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
