import { getYearlySavingPercent } from "@bideworth/domain/plans";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Money from "../ui/Money";
import Text from "../ui/Text";
import { listPlanHighlights } from "./planText";

export default function PlanCard({ plan, prices, period, isCurrent, isSelected, onSelect }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(plan)}
      style={[styles.card, isSelected && { borderColor: colors.accent }]}
    >
      {isCurrent && (
        <View style={[styles.ribbon, { backgroundColor: colors.primary }]}>
          <Text variant="caption" color="onPrimary">
            {t("plans.current")}
          </Text>
        </View>
      )}
      <Inline isSpread style={[styles.heading, { borderColor: colors.cardBorder }]}>
        <Inline>
          <Icon
            name={isSelected ? "radio-button-on" : "radio-button-off"}
            size={22}
            color={isSelected ? "primary" : "fieldBorder"}
          />
          <View>
            <Text variant="headerTitle">{t(`plans.names.${plan}`)}</Text>
            {period === "yearly" && (
              <Text variant="caption" color="success">
                {t("plans.saving", { percent: getYearlySavingPercent(prices) })}
              </Text>
            )}
          </View>
        </Inline>
        <View style={styles.priceBlock}>
          <Money amount={prices[period]} currency={prices.currency} style={styles.price} />
          <Text variant="detail">{t(`plans.perPeriod.${period}`)}</Text>
        </View>
      </Inline>
      {listPlanHighlights(t, plan).map((highlight) => (
        <View key={highlight} style={styles.highlight}>
          <Icon name="checkmark-circle" size={16} color="secondary" />
          <Text variant="label" color="textSecondary" style={styles.highlightText}>
            {highlight}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, gap: 7 },
  ribbon: {
    alignSelf: "flex-end",
    marginTop: -15,
    marginRight: -15,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderTopRightRadius: 16,
    borderBottomLeftRadius: 12,
  },
  heading: { paddingBottom: 10, marginBottom: 3, borderBottomWidth: 1 },
  priceBlock: { alignItems: "flex-end" },
  price: { fontSize: 22, fontWeight: "800" },
  highlight: { flexDirection: "row", gap: 8 },
  highlightText: { flex: 1, fontWeight: "500" },
});
