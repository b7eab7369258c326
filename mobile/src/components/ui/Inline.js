import { StyleSheet, View } from "react-native";

/** Lays out children in a line that wraps at large text sizes. isSpread pushes them to both ends. */
export default function Inline({ isSpread = false, style, ...viewProps }) {
  return <View style={[styles.inline, isSpread && styles.spread, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  spread: { justifyContent: "space-between" },
});
