import { CODE_LENGTH, extractCode } from "@bideworth/domain/auth";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { COMPACT_FONT_SCALE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "../ui/Text";

/** Six boxes under one transparent input, so that paste and autofill work. */
export default function CodeField({ value, onChange, disabled = false }) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <View style={disabled && styles.disabled}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: colors.field,
                borderColor:
                  index === value.length && !disabled ? colors.primary : colors.fieldBorder,
              },
            ]}
          >
            <Text variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.digit}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("auth.code.label")}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        editable={!disabled}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 6 },
  box: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 1.5,
  },
  digit: { fontSize: 22 },
  // iOS ignores touches on a view whose opacity is under 0.01.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
  disabled: { opacity: 0.5 },
});
