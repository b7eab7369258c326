import { useTranslation } from "react-i18next";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import { getErrorText } from "../../utils/errorText";
import TextField from "../ui/TextField";

/** A typed amount that shows how it was read. reading: `{ amount }` or `{ error }`. */
export default function AmountField({ reading: { amount, error }, currency, ...fieldProps }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const hintKey =
    fieldProps.value.trim() === "" ? "money.manual.currentBalance" : "money.manual.readAs";
  return (
    <TextField
      keyboardType="decimal-pad"
      hint={amount && t(hintKey, { amount: formatMoney(amount, currency) })}
      errorText={error && getErrorText(error)}
      {...fieldProps}
    />
  );
}
