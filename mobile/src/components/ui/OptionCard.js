import { StyleSheet } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import Row from "./Row";

const MARK_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
};

/** A selectable card with Row's props. `role` is "radio" or "checkbox". */
export default function OptionCard({ isSelected, role = "radio", ...rowProps }) {
  const colors = useThemeColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.cardBorder };

  return (
    <Row
      role={role}
      aria-checked={isSelected}
      style={[styles.card, colorStyle]}
      trailing={
        <Icon
          name={MARK_ICONS[role][isSelected ? "selected" : "unselected"]}
          size={22}
          color={isSelected ? "primary" : "fieldBorder"}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 62, paddingHorizontal: 14, borderRadius: 16, borderWidth: 1 },
});
