import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Money from "../ui/Money";
import Text from "../ui/Text";

/** The gradient card of a screen's main figure. `aside` sits beside the amount, and `lines` under it. */
export default function BalanceCard({ label, amount, currency, aside, lines, isDimmed }) {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.card, isDimmed && styles.dimmed]}
    >
      <View style={styles.top}>
        <View style={styles.figure}>
          <Text variant="rowTitle" color="onGradient">
            {label}
          </Text>
          <Money
            variant="figure"
            color="onGradient"
            amount={amount}
            currency={currency}
            style={styles.amount}
          />
        </View>
        {aside}
      </View>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="label" color="onGradient">
          {line}
        </Text>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 20, borderRadius: 20 },
  dimmed: { opacity: 0.6 },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 10 },
  figure: { flexShrink: 1, gap: 4 },
  amount: { fontSize: 30 },
});
