import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import ErrorText from "./ErrorText";
import Icon from "./Icon";
import Text from "./Text";

export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  errorText,
  ...inputProps
}) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = errorText ? colors.danger : colors.fieldBorder;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="label" color="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.field,
            borderColor: isFocused ? colors.primary : restingBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={colors.isDark ? "dark" : "light"}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText text={errorText} />
      {Boolean(hint) && !errorText && <Text variant="detail">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: 12,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingRight: 8,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingVertical: 12, textAlignVertical: "top" },
});
