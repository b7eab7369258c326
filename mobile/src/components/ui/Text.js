import { Text as NativeText, StyleSheet } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";

// At twice their size, the largest variants break single words across lines on a narrow phone.
const MAX_FONT_SCALES = { stepTitle: 1.5, figure: 1.5 };

/** `color` is a palette token. */
export default function Text({ variant = "body", color, isCentered = false, style, ...textProps }) {
  const colors = useThemeColors();
  const colorToken = color ?? (variant === "detail" ? "textSecondary" : "text");
  return (
    <NativeText
      style={[styles[variant], { color: colors[colorToken] }, isCentered && styles.centered, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  stepTitle: { fontSize: 28, fontWeight: "800", letterSpacing: -0.4 },
  tabTitle: { fontSize: 26, fontWeight: "800", letterSpacing: -0.3 },
  headerTitle: { fontSize: 18, fontWeight: "800" },
  sectionTitle: { fontSize: 17, fontWeight: "800" },
  figure: { fontSize: 28, fontWeight: "700", fontVariant: ["tabular-nums"] },
  amount: { fontSize: 15, fontWeight: "700", fontVariant: ["tabular-nums"] },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, fontWeight: "700" },
  rowTitle: { fontSize: 14, fontWeight: "600" },
  link: { fontSize: 13, fontWeight: "700" },
  label: { fontSize: 13, fontWeight: "600" },
  detail: { fontSize: 12, lineHeight: 17 },
  caption: { fontSize: 12, fontWeight: "700" },
  centered: { textAlign: "center" },
});
