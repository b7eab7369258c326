import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";

/** isOwn marks the user's side. Pass the same value to the ChatText, VoiceNote or ChatFile inside. */
export default function ChatBubble({ isOwn = false, style, ...viewProps }) {
  const colors = useThemeColors();
  const colorStyle = isOwn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.cardBorder };
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.other, colorStyle, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "80%",
    gap: 8,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: 20,
    borderWidth: 1,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: 4 },
  other: { alignSelf: "flex-start", borderTopLeftRadius: 4 },
});
