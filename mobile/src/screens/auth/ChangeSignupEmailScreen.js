import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import SubmitButton from "../../components/auth/SubmitButton";
import Button from "../../components/ui/Button";
import useChangeSignupEmail from "../../hooks/auth/useChangeSignupEmail";

export default function ChangeSignupEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useChangeSignupEmail();

  return (
    <AuthLayout title={t("auth.changeEmail.title")} text={t("auth.changeEmail.text")}>
      <EmailField {...form.getFieldProps("email")} autoFocus />
      <SubmitButton form={form} label={t("auth.changeEmail.send")} />
      <Button variant="text" label={t("common.cancel")} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
