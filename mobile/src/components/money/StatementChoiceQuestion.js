import { useState } from "react";
import { useTranslation } from "react-i18next";
import useAmountMask from "../../hooks/chat/useAmountMask";
import useHideBalances from "../../hooks/useHideBalances";
import { formatDate } from "../../utils/dates";
import Card from "../ui/Card";
import OptionCard from "../ui/OptionCard";
import Row from "../ui/Row";
import StatementQuestion from "./StatementQuestion";

const ICONS = {
  amountColumn: "grid",
  balanceSign: "card",
  creditSign: "swap-vertical",
  dateColumn: "grid",
  dateOrder: "calendar",
  decimalSeparator: "calculator",
  feeMode: "receipt",
  purchaseSign: "swap-vertical",
};

function getOptionKey({ type, transaction }, value) {
  if (type !== "purchaseSign") return { ".": "point", ",": "comma" }[value] ?? value;
  const exampleSign = transaction.amount.startsWith("-") ? "negative" : "positive";
  return value === exampleSign ? "out" : "in";
}

function getOptionTexts(t, question, { value, date, header, examples }, maskAmount) {
  const { type } = question;
  if (examples) {
    const exampleText = examples.join(" · ");
    return {
      title: header || t("statements.columnNumber", { number: value + 1 }),
      detail: type === "amountColumn" ? maskAmount(exampleText) : exampleText,
    };
  }
  if (type === "dateOrder") {
    return { title: formatDate(date, "D MMMM YYYY"), detail: t(`statements.dateOrder.${value}`) };
  }
  const key = getOptionKey(question, value);
  return {
    title: t(`statements.${type}.${key}.title`),
    detail: t(`statements.${type}.${key}.text`),
  };
}

/** Asks how to read the file, with an example from it. Its amounts are shown as the file has them. */
export default function StatementChoiceQuestion({ flow, question }) {
  const { t } = useTranslation();
  const { hideBalances } = useHideBalances();
  const maskText = useAmountMask();
  const [value, setValue] = useState(flow.step.answer ?? null);
  const { type, example, options, transaction } = question;
  const maskAmount = (text) => (hideBalances ? t("common.hiddenAmount") : text);
  const textValues = {
    example: type === "dateOrder" ? example : maskAmount(example),
    fee: maskAmount(transaction?.fee),
  };
  return (
    <StatementQuestion
      flow={flow}
      icon={ICONS[type]}
      title={t(`statements.${type}.title`, textValues)}
      text={t(`statements.${type}.text`, textValues)}
      canContinue={value !== null}
      onContinue={() => flow.submitAnswer(value)}
    >
      {transaction && (
        <Card isGroup>
          <Row
            icon="document-text"
            tone="info"
            title={maskText(transaction.description) || t("statements.noDescription")}
            detail={formatDate(transaction.date)}
            value={maskAmount(transaction.amount)}
          />
        </Card>
      )}
      {options.map((option) => (
        <OptionCard
          key={option.value}
          {...getOptionTexts(t, question, option, maskAmount)}
          isSelected={option.value === value}
          onPress={() => setValue(option.value)}
        />
      ))}
    </StatementQuestion>
  );
}
