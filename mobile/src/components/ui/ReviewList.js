import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "./Card";
import LinkButton from "./LinkButton";
import Text from "./Text";

/** A step flow's answers, each with an Edit link. items: `[{ stepId, label, value }]`. */
export default function ReviewList({ items, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card>
      {items.map(({ stepId, label, value }) => (
        <View key={label} style={styles.item}>
          <View style={styles.texts}>
            <Text variant="detail">{label}</Text>
            <Text variant="strong">{value}</Text>
          </View>
          <LinkButton
            label={t("common.edit")}
            aria-label={t("common.editItem", { label })}
            onPress={() => onEdit(stepId)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { flex: 1 },
});
