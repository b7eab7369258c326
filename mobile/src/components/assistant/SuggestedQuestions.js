import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function SuggestedQuestions({ questions, onSelect }) {
  const colors = useThemeColors();
  return (
    <View style={styles.list}>
      {questions.map((question) => (
        <Touchable
          key={question}
          aria-label={question}
          onPress={() => onSelect(question)}
          style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.cardBorder }]}
        >
          <Icon name="sparkles" size={14} color="secondary" />
          <Text variant="label" style={styles.label}>
            {question}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: "center", gap: 8 },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 22,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
