import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailCodeForm from "../../components/auth/EmailCodeForm";
import Inline from "../../components/ui/Inline";
import LinkButton from "../../components/ui/LinkButton";
import useResetCode from "../../hooks/auth/useResetCode";

export default function ResetCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const emailCode = useResetCode(route.params);
  const { email } = route.params;

  return (
    <AuthLayout title={t("auth.code.title")} text={t("auth.reset.codeText", { email })}>
      <EmailCodeForm emailCode={emailCode} />
      <Inline isSpread>
        <LinkButton label={t("auth.changeEmail.title")} onPress={navigation.goBack} />
        <LinkButton label={t("auth.backToLogin")} onPress={navigation.popToTop} />
      </Inline>
    </AuthLayout>
  );
}
