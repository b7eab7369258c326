import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import CodeField from "../../components/auth/CodeField";
import CodeStatus from "../../components/auth/CodeStatus";
import AuthenticatorKey from "../../components/settings/AuthenticatorKey";
import Button from "../../components/ui/Button";
import QuestionHeading from "../../components/ui/QuestionHeading";
import Screen from "../../components/ui/Screen";
import useAddAuthenticator from "../../hooks/settings/useAddAuthenticator";

export default function AddAuthenticatorScreen({ route }) {
  const { t } = useTranslation();
  const setup = useAddAuthenticator(route.params);
  const { codeInput, backGuard } = setup;

  if (setup.isCodeStep) {
    return (
      <Screen title={t("security.twoStep.title")} backGuard={backGuard}>
        <QuestionHeading
          icon="keypad"
          title={t("security.twoStep.codeHeading")}
          text={t("security.twoStep.codeText")}
        />
        <CodeField
          value={codeInput.code}
          onChange={codeInput.changeCode}
          disabled={codeInput.isLocked}
        />
        <CodeStatus codeInput={codeInput} />
        {codeInput.isPending && <ActivityIndicator aria-label={t("common.loading")} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t("security.twoStep.title")}
      footer={<Button label={t("common.continue")} onPress={setup.showCodeStep} />}
    >
      <QuestionHeading
        title={t("security.twoStep.keyHeading")}
        text={t("security.twoStep.keyText")}
      />
      <Button
        variant="tinted"
        icon="open-outline"
        label={t("security.twoStep.open")}
        onPress={setup.openAuthenticator}
      />
      <AuthenticatorKey {...route.params} onCopy={setup.copySecret} />
    </Screen>
  );
}
