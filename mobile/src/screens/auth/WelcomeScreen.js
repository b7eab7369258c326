import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import SubmitButton from "../../components/auth/SubmitButton";
import LinkButton from "../../components/ui/LinkButton";
import SegmentedControl from "../../components/ui/SegmentedControl";
import useWelcome from "../../hooks/auth/useWelcome";

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { mode, changeMode, isSignup, form } = useWelcome();
  const modeOptions = ["login", "signup"].map((value) => ({
    value,
    label: t(`auth.modes.${value}`),
  }));

  return (
    <AuthLayout title={t("common.appName")} text={t("auth.tagline")}>
      <SegmentedControl options={modeOptions} value={mode} onChange={changeMode} />
      <EmailField {...form.getFieldProps("email")} textContentType="username" />
      <PasswordField {...form.getFieldProps("password")} isNew={isSignup} />
      <SubmitButton form={form} label={t(`auth.modes.${mode}`)} />
      {!isSignup && (
        <LinkButton
          label={t("auth.reset.open")}
          onPress={() => navigation.navigate("ResetPassword", { email: form.values.email })}
        />
      )}
    </AuthLayout>
  );
}
