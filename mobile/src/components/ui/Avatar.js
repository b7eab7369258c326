import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "./Text";

const AVATAR_SIZE = 50;

/** The first letter of name in a circle. */
export default function Avatar({ name }) {
  const colors = useThemeColors();
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
      <Text variant="headerTitle" color="onPrimary" allowFontScaling={false} style={styles.initial}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: AVATAR_SIZE / 2,
  },
  initial: { fontSize: 21 },
});
