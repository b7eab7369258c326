import { StyleSheet, View } from "react-native";
import ChatBubble from "../chat/ChatBubble";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

/** A bubble beside the assistant's avatar, with an optional note below it. */
export default function AssistantMessage({ note, style, ...bubbleProps }) {
  return (
    <View style={styles.row}>
      <IconTile icon="sparkles" tone="secondary" size={32} isRound />
      <View style={styles.column}>
        <ChatBubble style={[styles.bubble, style]} {...bubbleProps} />
        {Boolean(note) && (
          <Text variant="detail" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  column: { flex: 1, gap: 3 },
  bubble: { maxWidth: "96%" },
  note: { paddingLeft: 6 },
});
