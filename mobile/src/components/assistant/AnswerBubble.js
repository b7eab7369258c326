import { getCountryPhrase } from "@bideworth/domain/residency";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useAnswerLink from "../../hooks/assistant/useAnswerLink";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import AnswerText from "./AnswerText";
import AssistantMessage from "./AssistantMessage";

function AnswerLink({ link }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const openLink = useAnswerLink();
  const countryCode = link.params?.countryCode;
  const label = t(`assistant.links.${link.screen ?? "source"}`, {
    country: countryCode && getCountryPhrase(countryCode),
  });
  return (
    <Touchable
      aria-label={label}
      style={[styles.link, { borderColor: colors.cardBorder }]}
      onPress={() => openLink(link)}
    >
      <Text variant="link" color="link" style={styles.linkLabel}>
        {label}
      </Text>
      <Icon name={link.url ? "open-outline" : "chevron-forward"} size={16} color="link" />
    </Touchable>
  );
}

function AnswerBubble({ answer: { text, links, note, isDeclined } }) {
  const { t } = useTranslation();
  return (
    <AssistantMessage note={isDeclined ? `${t("assistant.notCounted")} ${note}` : note}>
      <AnswerText text={text} hasHeadline={!isDeclined && text.includes("\n")} />
      {links.map((link) => (
        <AnswerLink key={JSON.stringify(link)} link={link} />
      ))}
    </AssistantMessage>
  );
}

export default memo(AnswerBubble);

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    marginBottom: -8,
    borderTopWidth: 1,
  },
  linkLabel: { flexShrink: 1 },
});
