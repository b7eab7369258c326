import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import Text from "./Text";

export default function Pill({ label, icon, tone = "info" }) {
  const colors = useThemeColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
