import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import Text from "./Text";

/** An icon or emoji on a tinted tile. `tone` is a palette token that has a tint. */
export default function IconTile({ icon, emoji, tone = "primary", size = 40, isRound = false }) {
  const colors = useThemeColors();
  const shapeStyle = { width: size, height: size, borderRadius: isRound ? size / 2 : 11 };

  return (
    <View aria-hidden style={[styles.tile, shapeStyle, { backgroundColor: colors[`${tone}Tint`] }]}>
      {emoji ? (
        <Text allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
      ) : (
        <Icon name={icon} size={Math.max(20, size * 0.4)} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  emoji: { fontSize: 22, lineHeight: 28 },
});
