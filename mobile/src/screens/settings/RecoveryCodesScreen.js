import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import CodeText from "../../components/settings/CodeText";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Inline from "../../components/ui/Inline";
import Notice from "../../components/ui/Notice";
import QuestionHeading from "../../components/ui/QuestionHeading";
import Screen from "../../components/ui/Screen";
import useRecoveryCodes from "../../hooks/settings/useRecoveryCodes";

export default function RecoveryCodesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { recoveryCodes } = route.params;
  const { copyCodes, shareCodes } = useRecoveryCodes(recoveryCodes);

  return (
    <Screen
      title={t("security.recoveryCodes.title")}
      footer={<Button label={t("security.recoveryCodes.saved")} onPress={navigation.goBack} />}
    >
      <Notice tone="success" icon="shield-checkmark" title={t("security.twoStep.done")} />
      <QuestionHeading
        title={t("security.recoveryCodes.saveHeading")}
        text={t("security.recoveryCodes.saveText")}
      />
      <Card>
        <Inline>
          {recoveryCodes.map((code) => (
            <CodeText key={code} isCentered style={styles.column}>
              {code}
            </CodeText>
          ))}
        </Inline>
      </Card>
      <Inline>
        <Button
          variant="tinted"
          icon="copy-outline"
          label={t("security.recoveryCodes.copy")}
          onPress={copyCodes}
          style={styles.column}
        />
        <Button
          variant="tinted"
          icon="share-outline"
          label={t("security.recoveryCodes.share")}
          onPress={shareCodes}
          style={styles.column}
        />
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, minWidth: "45%" } });
