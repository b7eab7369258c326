import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import PasswordField from "../../components/auth/PasswordField";
import SignOutPage from "../../components/auth/SignOutPage";
import SubmitButton from "../../components/auth/SubmitButton";
import Button from "../../components/ui/Button";
import Inline from "../../components/ui/Inline";
import LinkButton from "../../components/ui/LinkButton";
import useLockScreen from "../../hooks/auth/useLockScreen";

export default function LockScreen() {
  const { t } = useTranslation();
  const { unlockWithBiometrics, isPasswordShown, showPassword, passwordForm, signOutDisclosure } =
    useLockScreen();

  if (signOutDisclosure.isOpen) return <SignOutPage onCancel={signOutDisclosure.onClose} />;
  return (
    <AuthLayout
      title={t("security.lock.title")}
      text={t(isPasswordShown ? "security.lock.passwordText" : "security.lock.text")}
    >
      {isPasswordShown ? (
        <>
          <PasswordField {...passwordForm.getFieldProps("password")} autoFocus />
          <SubmitButton form={passwordForm} label={t("security.lock.unlock")} />
        </>
      ) : (
        <Button
          icon="finger-print"
          label={t("security.lock.unlock")}
          onPress={unlockWithBiometrics}
        />
      )}
      <Inline isSpread>
        <LinkButton
          label={t(isPasswordShown ? "security.lock.useBiometrics" : "security.lock.usePassword")}
          onPress={isPasswordShown ? unlockWithBiometrics : showPassword}
        />
        <LinkButton label={t("settings.signOut.open")} onPress={signOutDisclosure.onOpen} />
      </Inline>
    </AuthLayout>
  );
}
