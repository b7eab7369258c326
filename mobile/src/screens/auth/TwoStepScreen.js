import { useTranslation } from "react-i18next";
import AuthLayout from "../../components/auth/AuthLayout";
import CodeField from "../../components/auth/CodeField";
import CodeStatus from "../../components/auth/CodeStatus";
import Button from "../../components/ui/Button";
import LinkButton from "../../components/ui/LinkButton";
import TextField from "../../components/ui/TextField";
import useTwoStep from "../../hooks/auth/useTwoStep";

export default function TwoStepScreen({ navigation, route }) {
  const { t } = useTranslation();
  const twoStep = useTwoStep(route.params);
  const { codeInput, isRecovery } = twoStep;

  return (
    <AuthLayout
      title={t("auth.twoStep.title")}
      text={t(isRecovery ? "auth.twoStep.recoveryText" : "auth.twoStep.text")}
    >
      {isRecovery ? (
        <TextField
          label={t("auth.twoStep.recoveryCode")}
          value={twoStep.recoveryCode}
          onChangeText={twoStep.setRecoveryCode}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={twoStep.submitRecoveryCode}
        />
      ) : (
        <CodeField
          value={codeInput.code}
          onChange={codeInput.changeCode}
          disabled={codeInput.isLocked}
        />
      )}
      <CodeStatus codeInput={codeInput} />
      {isRecovery && (
        <Button
          label={t("common.continue")}
          disabled={!twoStep.canSubmit}
          isLoading={codeInput.isPending}
          onPress={twoStep.submitRecoveryCode}
        />
      )}
      <Button
        variant="outlined"
        label={t(isRecovery ? "auth.twoStep.useAuthenticator" : "auth.twoStep.useRecoveryCode")}
        isLoading={codeInput.isPending && !isRecovery}
        onPress={twoStep.toggleRecovery}
      />
      <LinkButton label={t("auth.backToLogin")} onPress={navigation.popToTop} />
    </AuthLayout>
  );
}
