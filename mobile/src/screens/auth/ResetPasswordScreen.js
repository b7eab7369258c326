import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import SubmitButton from "../../components/auth/SubmitButton";
import LinkButton from "../../components/ui/LinkButton";
import useResetPassword from "../../hooks/auth/useResetPassword";

export default function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useResetPassword(route.params.email);

  return (
    <AuthLayout title={t("auth.reset.title")} text={t("auth.reset.text")}>
      <EmailField {...form.getFieldProps("email")} textContentType="username" />
      <PasswordField {...form.getFieldProps("newPassword")} isNew label={t("auth.newPassword")} />
      <SubmitButton form={form} label={t("auth.changeEmail.send")} />
      <LinkButton label={t("auth.backToLogin")} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
