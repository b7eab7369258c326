import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useDisclosure from "../../hooks/useDisclosure";
import { getErrorText } from "../../utils/errorText";
import ConfirmSheet from "../ui/ConfirmSheet";
import ErrorText from "../ui/ErrorText";
import Inline from "../ui/Inline";
import LinkButton from "../ui/LinkButton";

export default function MessageFailure({ error, canRetry, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const discardDisclosure = useDisclosure();
  return (
    <View style={styles.failure}>
      <ErrorText
        variant="detail"
        text={t("advisor.message.failed", { cause: getErrorText(error) })}
        style={styles.cause}
      />
      <Inline style={styles.links}>
        <LinkButton label={t("common.delete")} onPress={discardDisclosure.onOpen} />
        {canRetry && <LinkButton label={t("advisor.message.retry")} onPress={onRetry} />}
      </Inline>
      <ConfirmSheet
        disclosure={discardDisclosure}
        title={t("advisor.message.discard.title")}
        text={t("advisor.message.discard.text")}
        confirmLabel={t("advisor.message.discard.confirm")}
        isDestructive
        onConfirm={onDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: "80%", alignSelf: "flex-end", alignItems: "flex-end", marginTop: 3 },
  cause: { textAlign: "right" },
  links: { gap: 24 },
});
