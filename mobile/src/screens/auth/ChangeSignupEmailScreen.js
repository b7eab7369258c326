import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import Button from "../../components/ui/Button";
import useChangeSignupEmail from "../../hooks/auth/useChangeSignupEmail";

export default function ChangeSignupEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { email, setEmail, sendAction } = useChangeSignupEmail();

  return (
    <AuthLayout title={t("auth.changeEmail.title")} text={t("auth.changeEmail.text")}>
      <EmailField
        value={email}
        onChangeText={setEmail}
        errorText={sendAction.errorText}
        autoFocus
      />
      <Button
        label={t("auth.changeEmail.send")}
        isLoading={sendAction.isPending}
        onPress={sendAction.runAction}
      />
      <Button variant="text" label={t("common.cancel")} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
