import {
  ACCOUNT_OWNERS,
  getCurrencyName,
  isDebtType,
  MANUAL_ACCOUNT_TYPES,
  MAX_ACCOUNT_NAME_LENGTH,
} from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ChipGroup from "../../components/ui/ChipGroup";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import CurrencyList from "../../components/ui/CurrencyList";
import ErrorText from "../../components/ui/ErrorText";
import PickerModal from "../../components/ui/PickerModal";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import SegmentedControl from "../../components/ui/SegmentedControl";
import Text from "../../components/ui/Text";
import TextField from "../../components/ui/TextField";
import useManualAccountForm from "../../hooks/money/useManualAccountForm";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";

export default function ManualAccountScreen({ route }) {
  const { t } = useTranslation();
  const account = route.params?.account;
  const formatMoney = useMoneyFormatter();
  const form = useManualAccountForm(account);
  const { fields, updateFields, saveAction } = form;
  const isAmountError = saveAction.error?.code?.startsWith("amount_");
  const createOptions = (values, textKey) =>
    values.map((value) => ({ value, label: t(`${textKey}.${value}`) }));

  return (
    <Screen
      title={t(account ? "money.manual.editTitle" : "money.manual.addTitle")}
      backGuard={form.backGuard}
      footer={
        <>
          {!isAmountError && <ErrorText text={saveAction.errorText} isCentered />}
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
          <Card isGroup>
            <Row
              title={t("money.currency")}
              detail={getCurrencyName(fields.currency)}
              value={fields.currency}
              onPress={form.currencyDisclosure.onOpen}
            />
          </Card>
        </>
      )}
      <TextField
        label={t("money.manual.balance", { currency: fields.currency })}
        // The decimal keypad has no minus sign, which an overdraft needs.
        keyboardType={isDebtType(fields.type) ? "decimal-pad" : "numbers-and-punctuation"}
        hint={
          account &&
          t("money.manual.currentBalance", {
            amount: formatMoney(account.balance, account.currency),
          })
        }
        errorText={isAmountError ? saveAction.errorText : null}
        value={fields.balanceText}
        onChangeText={(balanceText) => updateFields({ balanceText })}
      />
      {isDebtType(fields.type) && (
        <SegmentedControl
          options={createOptions(["owed", "credit"], "money.manual.directions")}
          value={fields.direction}
          onChange={(direction) => updateFields({ direction })}
        />
      )}
      <Text variant="label">{t("money.owner")}</Text>
      <ChipGroup
        label={t("money.owner")}
        options={createOptions(ACCOUNT_OWNERS, "money.owners")}
        value={fields.owner}
        onChange={(owner) => updateFields({ owner })}
      />
      {account && (
        <Button
          variant="danger"
          label={t("money.manual.delete")}
          onPress={form.deleteDisclosure.onOpen}
        />
      )}

      <PickerModal
        disclosure={form.currencyDisclosure}
        title={t("money.currency")}
        list={CurrencyList}
        selectedValues={[fields.currency]}
        onSelect={(currency) => updateFields({ currency })}
      />
      <ConfirmSheet
        disclosure={form.deleteDisclosure}
        title={t("money.manual.deleteTitle", { name: fields.name })}
        text={t("money.manual.deleteText")}
        confirmLabel={t("common.delete")}
        isDestructive
        isPending={form.deleteAction.isPending}
        onConfirm={form.deleteAction.runAction}
      />
    </Screen>
  );
}
