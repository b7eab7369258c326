import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "./Text";
import Touchable from "./Touchable";

/** options: `[{ value, label }]`. */
export default function SegmentedControl({ options, value, onChange }) {
  const colors = useThemeColors();
  return (
    <View
      role="tablist"
      style={[styles.control, { borderColor: colors.primarySoft, backgroundColor: colors.card }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="link"
              color={isSelected ? "onPrimary" : "text"}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", padding: 2, borderRadius: 25, borderWidth: 1 },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 22,
  },
});
