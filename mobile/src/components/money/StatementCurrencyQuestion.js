import { useState } from "react";
import { useTranslation } from "react-i18next";
import CurrencyList from "../ui/CurrencyList";
import StatementQuestion from "./StatementQuestion";

export default function StatementCurrencyQuestion({ flow }) {
  const { t } = useTranslation();
  const [currency, setCurrency] = useState(flow.step.answer ?? null);
  return (
    <StatementQuestion
      flow={flow}
      isList
      title={t("statements.currency.title")}
      text={t("statements.currency.text")}
      canContinue={currency !== null}
      onContinue={() => flow.submitAnswer(currency)}
    >
      <CurrencyList selectedValues={currency ? [currency] : []} onSelect={setCurrency} />
    </StatementQuestion>
  );
}
