import { StyleSheet, View } from "react-native";
import ChatText from "../chat/ChatText";
import Text from "../ui/Text";

const BULLET = "• ";

function AnswerLine({ line }) {
  if (!line.startsWith(BULLET)) return <ChatText text={line} />;
  return (
    <View style={styles.item}>
      <Text aria-hidden color="primary">
        {BULLET.trim()}
      </Text>
      <ChatText text={line.slice(BULLET.length)} style={styles.itemText} />
    </View>
  );
}

/** Lays out plain text as paragraphs, with a hanging indent for lines that start with BULLET. */
export default function AnswerText({ text }) {
  return text.split("\n\n").map((paragraph, paragraphIndex) => (
    <View key={paragraphIndex} style={styles.paragraph}>
      {paragraph.split("\n").map((line, lineIndex) => (
        <AnswerLine key={lineIndex} line={line} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  paragraph: { gap: 3 },
  item: { flexDirection: "row", gap: 7 },
  itemText: { flexShrink: 1 },
});
