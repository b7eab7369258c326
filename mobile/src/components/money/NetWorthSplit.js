import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Money from "../ui/Money";
import SectionTitle from "../ui/SectionTitle";
import Text from "../ui/Text";

/** subtotals: `[{ key, total }]`, each with a bar relative to the largest. */
export default function NetWorthSplit({ title, subtotals, currency, getLabel }) {
  const colors = useThemeColors();
  if (subtotals.length === 0) return null;
  const maxMagnitude = Math.max(1, ...subtotals.map(({ total }) => Math.abs(total)));
  const getBarStyle = (total) => ({
    width: `${(Math.abs(total) / maxMagnitude) * 100}%`,
    backgroundColor: Number(total) < 0 ? colors.accent : colors.secondary,
  });

  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {subtotals.map(({ key, total }) => (
          <View key={key} style={styles.item}>
            <Inline isSpread>
              <Text variant="rowTitle">{getLabel(key)}</Text>
              <Money amount={total} currency={currency} />
            </Inline>
            <View style={[styles.bar, { backgroundColor: colors.cardBorder }]}>
              <View style={[styles.bar, getBarStyle(total)]} />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6, paddingBottom: 4 },
  bar: { minWidth: 8, height: 8, borderRadius: 4 },
});
