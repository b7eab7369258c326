import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "./Text";

const MAX_SHOWN_COUNT = 9;
const BADGE_SIZE = 19;

/** A count over an icon. `style` positions it, and the parent names it for screen readers. */
export default function CountBadge({ count, style }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <Text variant="caption" color="onPrimary" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: BADGE_SIZE / 2,
  },
});
