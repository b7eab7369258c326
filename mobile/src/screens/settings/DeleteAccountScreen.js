import { useTranslation } from "react-i18next";
import PasswordPrompt from "../../components/settings/PasswordPrompt";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import Notice from "../../components/ui/Notice";
import useDeleteAccount from "../../hooks/settings/useDeleteAccount";

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, confirmDisclosure } = useDeleteAccount();

  return (
    <PasswordPrompt
      form={form}
      textKey="settings.deleteAccount"
      icon="trash"
      isDestructive
      onSubmit={confirmDisclosure.onOpen}
    >
      <Notice
        icon="archive"
        title={t("settings.deleteAccount.exportTitle")}
        text={t("settings.deleteAccount.exportText")}
        links={[{ label: t("settings.export.start"), onPress: navigation.goBack }]}
      />
      <Notice
        tone="warning"
        icon="card"
        title={t("settings.deleteAccount.planTitle")}
        text={t("settings.deleteAccount.planText")}
      />
      <ConfirmSheet
        disclosure={confirmDisclosure}
        title={t("settings.deleteAccount.confirmTitle")}
        text={t("settings.deleteAccount.confirmText")}
        confirmLabel={t("settings.deleteAccount.confirm")}
        isDestructive
        isPending={form.isSubmitting}
        onConfirm={form.submitForm}
      />
    </PasswordPrompt>
  );
}
