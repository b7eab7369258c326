import { ActivityIndicator, StyleSheet } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANT_TOKENS = {
  solid: { background: "primary", foreground: "onPrimary" },
  tinted: { background: "primaryTint", foreground: "primary" },
  outlined: { border: "fieldBorder", foreground: "text" },
  text: { foreground: "link" },
  danger: { background: "dangerTint", foreground: "danger" },
};

export default function Button({
  label,
  icon,
  variant = "solid",
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const colors = useThemeColors();
  const { background, border, foreground } = VARIANT_TOKENS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} color={foreground} />}
          <Text variant="strong" color={foreground} isCentered style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
