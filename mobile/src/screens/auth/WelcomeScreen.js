import { useRef } from "react";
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
  const form = useWelcome();
  const passwordRef = useRef(null);
  const modeOptions = ["login", "signup"].map((mode) => ({
    value: mode,
    label: t(`auth.modes.${mode}`),
  }));

  return (
    <AuthLayout title={t("common.appName")} text={t("auth.tagline")}>
      <SegmentedControl options={modeOptions} value={form.mode} onChange={form.changeMode} />
      <EmailField
        value={form.email}
        onChangeText={form.setEmail}
        errorText={form.emailErrorText}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        isNew={form.isSignup}
        value={form.password}
        onChangeText={form.setPassword}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t(`auth.modes.${form.mode}`)} />
      {!form.isSignup && (
        <LinkButton
          label={t("auth.reset.open")}
          onPress={() => navigation.navigate("ResetPassword", { email: form.email })}
        />
      )}
    </AuthLayout>
  );
}
