import { useTranslation } from "react-i18next";
import EmailCodeForm from "../../components/auth/EmailCodeForm";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import SubmitButton from "../../components/auth/SubmitButton";
import QuestionHeading from "../../components/ui/QuestionHeading";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useChangeEmail from "../../hooks/settings/useChangeEmail";

export default function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { user, form, pendingChange, emailCode, backGuard } = useChangeEmail();
  const screenProps = { title: t("security.changeEmail.title"), backGuard };

  if (pendingChange) {
    return (
      <Screen {...screenProps}>
        <QuestionHeading
          icon="mail"
          title={t("auth.code.title")}
          text={t("auth.code.text", { email: pendingChange.email })}
        />
        <EmailCodeForm emailCode={emailCode} />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={<SubmitButton form={form} label={t("auth.changeEmail.send")} />}
    >
      <Text color="textSecondary">{t("security.changeEmail.text", { email: user.email })}</Text>
      <EmailField {...form.getFieldProps("email")} label={t("security.changeEmail.newEmail")} />
      <PasswordField {...form.getFieldProps("password")} />
    </Screen>
  );
}
