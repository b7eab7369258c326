import { Switch } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Row from "./Row";

export default function SwitchRow({ isOn, onChange, disabled, ...rowProps }) {
  const colors = useThemeColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.onGradient}
          activeThumbColor={colors.onGradient}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        />
      }
    />
  );
}
