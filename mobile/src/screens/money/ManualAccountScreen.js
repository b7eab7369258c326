import { isDebtType, MANUAL_ACCOUNT_TYPES, MAX_ACCOUNT_NAME_LENGTH } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import AmountField from "../../components/money/AmountField";
import CurrencyPicker from "../../components/money/CurrencyPicker";
import OwnerPicker from "../../components/money/OwnerPicker";
import Button from "../../components/ui/Button";
import ChipGroup from "../../components/ui/ChipGroup";
import ErrorText from "../../components/ui/ErrorText";
import Screen from "../../components/ui/Screen";
import SegmentedControl from "../../components/ui/SegmentedControl";
import Text from "../../components/ui/Text";
import TextField from "../../components/ui/TextField";
import useManualAccountForm from "../../hooks/money/useManualAccountForm";

// The decimal keypad has no minus sign, which an overdraft needs.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});

export default function ManualAccountScreen({ route }) {
  const { t } = useTranslation();
  const account = route.params?.account;
  const form = useManualAccountForm(account);
  const { fields, updateFields, saveAction } = form;
  const createOptions = (values, textKey) =>
    values.map((value) => ({ value, label: t(`${textKey}.${value}`) }));

  return (
    <Screen
      title={t(account ? "money.manual.editTitle" : "money.manual.addTitle")}
      backGuard={form.backGuard}
      footer={
        <>
          <ErrorText text={form.formErrorText} isCentered />
          <Button
            label={t("common.save")}
            disabled={!form.canSave}
            isLoading={saveAction.isPending}
            onPress={saveAction.runAction}
          />
        </>
      }
    >
      <TextField
        label={t("money.manual.name")}
        placeholder={t("money.manual.nameExample")}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
      />
      {!account && (
        <>
          <Text variant="label">{t("money.manual.type")}</Text>
          <ChipGroup
            label={t("money.manual.type")}
            options={createOptions(MANUAL_ACCOUNT_TYPES, "money.types")}
            value={fields.type}
            onChange={(type) => updateFields({ type })}
          />
          <CurrencyPicker
            currency={fields.currency}
            onChange={(currency) => updateFields({ currency })}
          />
        </>
      )}
      {!account?.connectionId && (
        <AmountField
          label={t("money.manual.balance", { currency: fields.currency })}
          keyboardType={isDebtType(fields.type) ? "decimal-pad" : SIGNED_KEYBOARD_TYPE}
          currency={fields.currency}
          reading={form.balanceReading}
          value={fields.balanceText}
          onChangeText={(balanceText) => updateFields({ balanceText })}
        />
      )}
      {!account?.connectionId && isDebtType(fields.type) && (
        <SegmentedControl
          options={createOptions(["owed", "credit"], "money.manual.directions")}
          value={fields.direction}
          onChange={(direction) => updateFields({ direction })}
        />
      )}
      <OwnerPicker owner={fields.owner} onChange={(owner) => updateFields({ owner })} />
    </Screen>
  );
}
