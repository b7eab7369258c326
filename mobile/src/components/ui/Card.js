import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Touchable from "./Touchable";

/** With isGroup, the card holds Rows, which bring their own vertical padding. */
export default function Card({ isGroup = false, style, ...containerProps }) {
  const colors = useThemeColors();
  const Container = containerProps.onPress ? Touchable : View;
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    boxShadow: colors.cardShadow,
  };
  return (
    <Container
      style={[styles.card, isGroup && styles.group, colorStyle, style]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1, paddingHorizontal: 14, paddingVertical: 14, gap: 10 },
  group: { borderRadius: 18, paddingVertical: 4, gap: 0 },
});
