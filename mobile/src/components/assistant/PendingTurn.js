import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Text from "../ui/Text";
import AssistantMessage from "./AssistantMessage";
import QuestionBubble from "./QuestionBubble";

export default function PendingTurn({ question: { text, media } }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { kind = "text", file } = media ?? {};
  const attachment = kind === "file" ? { ...file, fileName: file.name, file } : null;
  return (
    <>
      <QuestionBubble question={{ text, isSpoken: kind === "voice", attachment }} />
      <AssistantMessage aria-live="polite" style={styles.progress}>
        <ActivityIndicator color={colors.secondary} />
        <Text color="textSecondary">{t(`assistant.pending.${kind}`)}</Text>
      </AssistantMessage>
    </>
  );
}

const styles = StyleSheet.create({ progress: { flexDirection: "row", alignItems: "center" } });
