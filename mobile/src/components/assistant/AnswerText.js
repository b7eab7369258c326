import { StyleSheet, View } from "react-native";
import ChatText from "../chat/ChatText";
import Text from "../ui/Text";

const BULLET = "• ";

function AnswerLine({ line, isHeadline }) {
  if (!line.startsWith(BULLET))
    return <ChatText text={line} style={isHeadline && styles.headline} />;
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
export default function AnswerText({ text, hasHeadline }) {
  return text.split("\n\n").map((paragraph, paragraphIndex) => (
    <View key={paragraphIndex} style={styles.paragraph}>
      {paragraph.split("\n").map((line, lineIndex) => (
        <AnswerLine
          key={lineIndex}
          line={line}
          isHeadline={hasHeadline && paragraphIndex === 0 && lineIndex === 0}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  paragraph: { gap: 3 },
  headline: { fontWeight: "700" },
  item: { flexDirection: "row", gap: 7 },
  itemText: { flexShrink: 1 },
});
