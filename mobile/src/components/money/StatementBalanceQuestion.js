import { isDebtType, parseBalance } from "@bideworth/domain/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorText } from "../../utils/errorText";
import SegmentedControl from "../ui/SegmentedControl";
import TextField from "../ui/TextField";
import StatementQuestion from "./StatementQuestion";

export default function StatementBalanceQuestion({ flow, question: { currency, accountType } }) {
  const { t } = useTranslation();
  const [balanceText, setBalanceText] = useState("");
  const [direction, setDirection] = useState("owed");
  const [errorText, setErrorText] = useState(null);

  function submitBalance() {
    try {
      flow.submitAnswer(parseBalance({ balanceText, currency, type: accountType, direction }));
      setErrorText(null);
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <StatementQuestion
      flow={flow}
      icon="wallet"
      title={t("statements.balance.title")}
      text={t("statements.balance.text")}
      canContinue={balanceText.trim() !== ""}
      onContinue={submitBalance}
    >
      <TextField
        label={t("money.manual.balance", { currency })}
        keyboardType={isDebtType(accountType) ? "decimal-pad" : "numbers-and-punctuation"}
        errorText={errorText}
        value={balanceText}
        onChangeText={setBalanceText}
      />
      {isDebtType(accountType) && (
        <SegmentedControl
          options={["owed", "credit"].map((value) => ({
            value,
            label: t(`money.manual.directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      )}
    </StatementQuestion>
  );
}
