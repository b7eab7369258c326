import { useTranslation } from "react-i18next";
import Button from "../../components/ui/Button";
import QuestionHeading from "../../components/ui/QuestionHeading";
import Screen from "../../components/ui/Screen";
import TextField from "../../components/ui/TextField";
import useCustomRateForm from "../../hooks/money/useCustomRateForm";

export default function CustomRateScreen({ route }) {
  const { t } = useTranslation();
  const { currency, anchorCurrency } = route.params;
  const { rateText, setRateText, saveAction } = useCustomRateForm(route.params);

  return (
    <Screen
      title={t("money.rate.title")}
      footer={
        <Button
          label={t("common.save")}
          disabled={rateText.trim() === ""}
          isLoading={saveAction.isPending}
          onPress={saveAction.runAction}
        />
      }
    >
      <QuestionHeading
        icon="swap-horizontal"
        title={t("money.rate.question", { currency, anchorCurrency })}
        text={t("money.rate.text", { currency })}
      />
      <TextField
        label={t("money.rate.label", { currency, anchorCurrency })}
        inputMode="decimal"
        autoFocus
        value={rateText}
        onChangeText={setRateText}
        errorText={saveAction.errorText}
      />
    </Screen>
  );
}
