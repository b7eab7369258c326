import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";

const RADIUS = 18;

/** One row's slice of a group card, so that a virtualized list can draw the card row by row. */
export default function CardSegment({ isFirst, isLast, children }) {
  const colors = useThemeColors();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.cardBorder };
  return (
    <View style={[styles.segment, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    paddingTop: 4,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  last: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
});
