import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "../ui/Text";

const AVATAR_SIZE = 50;

export default function AdvisorIdentity({ advisor: { displayName, firm } }) {
  const colors = useThemeColors();
  const [initial] = displayName.toUpperCase();
  return (
    <View style={styles.identity}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
        <Text
          variant="headerTitle"
          color="onPrimary"
          allowFontScaling={false}
          style={styles.initial}
        >
          {initial}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="sectionTitle" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {displayName}
        </Text>
        <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {firm}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 10 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: AVATAR_SIZE / 2,
  },
  initial: { fontSize: 21 },
  texts: { flex: 1 },
});
