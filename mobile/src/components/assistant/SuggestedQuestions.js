import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function SuggestedQuestions({ questions, onSelect }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View style={styles.list}>
      <Text variant="caption" color="textSecondary" style={styles.heading}>
        {t("assistant.suggestionsHeading")}
      </Text>
      {questions.map((question) => (
        <Touchable
          key={question}
          aria-label={question}
          onPress={() => onSelect(question)}
          style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.cardBorder }]}
        >
          <Text variant="label" color="link" style={styles.label}>
            {question}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: "flex-start", gap: 8 },
  heading: { paddingLeft: 4, textTransform: "uppercase", letterSpacing: 1 },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 22,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
