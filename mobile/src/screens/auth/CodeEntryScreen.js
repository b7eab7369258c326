import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import CodeHelpSheet from "../../components/auth/CodeHelpSheet";
import EmailCodeForm from "../../components/auth/EmailCodeForm";
import Inline from "../../components/ui/Inline";
import LinkButton from "../../components/ui/LinkButton";
import useCodeEntry from "../../hooks/auth/useCodeEntry";

export default function CodeEntryScreen() {
  const { t } = useTranslation();
  const { email, emailCode, openEmailChange, helpDisclosure, cancelSignup } = useCodeEntry();

  return (
    <AuthLayout title={t("auth.code.title")} text={t("auth.code.text", { email })}>
      <EmailCodeForm emailCode={emailCode} />
      <Inline isSpread>
        <LinkButton
          label={t("auth.changeEmail.title")}
          disabled={emailCode.isLocked}
          onPress={openEmailChange}
        />
        <LinkButton label={t("auth.help.open")} onPress={helpDisclosure.onOpen} />
        <LinkButton label={t("auth.modes.login")} onPress={cancelSignup} />
      </Inline>
      <CodeHelpSheet disclosure={helpDisclosure} />
    </AuthLayout>
  );
}
