import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "./Text";
import Touchable from "./Touchable";

/** A single choice among options: `[{ value, label }]`. */
export default function ChipGroup({ label, options, value, onChange }) {
  const colors = useThemeColors();
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.cardBorder };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}>
              <Text variant="label" color={isSelected ? "primary" : "text"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -4 },
  target: { maxWidth: "100%", minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 22,
    borderWidth: 1,
  },
});
