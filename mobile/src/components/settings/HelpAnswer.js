import { useState } from "react";
import { StyleSheet } from "react-native";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function HelpAnswer({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.questionRow}
      >
        <Text variant="rowTitle" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  questionRow: { minHeight: 46, flexDirection: "row", alignItems: "center", gap: 10 },
  question: { flex: 1, paddingVertical: 8 },
  answer: { fontSize: 14, paddingBottom: 10 },
});
