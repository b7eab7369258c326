import { useTranslation } from "react-i18next";
import useSupportContact from "../../hooks/useSupportContact";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

export default function CodeHelpSheet({ disclosure }) {
  const { t } = useTranslation();
  const { supportEmail, contactSupport } = useSupportContact();
  return (
    <Sheet disclosure={disclosure} title={t("auth.help.title")}>
      <Text color="textSecondary">{t("auth.help.text")}</Text>
      {supportEmail && (
        <Button
          variant="outlined"
          icon="mail-outline"
          label={supportEmail}
          onPress={contactSupport}
        />
      )}
      <Button label={t("common.done")} onPress={disclosure.onClose} />
    </Sheet>
  );
}
