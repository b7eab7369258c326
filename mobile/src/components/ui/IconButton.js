import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  color = "text",
  isOutlined = false,
  disabled = false,
  children,
  ...touchableProps
}) {
  const colors = useThemeColors();
  const outlineStyle = {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, isOutlined && outlineStyle, disabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon name={icon} size={isOutlined ? 20 : 22} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.3 },
});
