import { useTranslation } from "react-i18next";
import PasswordField from "../../components/auth/PasswordField";
import SubmitButton from "../../components/auth/SubmitButton";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useChangePassword from "../../hooks/settings/useChangePassword";

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { form, backGuard } = useChangePassword();

  return (
    <Screen
      title={t("security.changePassword.title")}
      backGuard={backGuard}
      footer={<SubmitButton form={form} label={t("security.changePassword.submit")} />}
    >
      <Text color="textSecondary">{t("security.changePassword.text")}</Text>
      <PasswordField {...form.getFieldProps("password")} label={t("security.currentPassword")} />
      <PasswordField {...form.getFieldProps("newPassword")} isNew label={t("auth.newPassword")} />
    </Screen>
  );
}
