import { useTranslation } from "react-i18next";
import useAmountMask from "../../hooks/chat/useAmountMask";
import { formatShortDate } from "../../utils/dates";
import Money from "../ui/Money";
import Row from "../ui/Row";

/** `detail` replaces the date. */
export default function TransactionRow({ transaction, detail, onPress }) {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const isCredit = Number(transaction.amount) > 0;
  const details = [
    transaction.status === "pending" && t("money.transactions.statuses.pending"),
    detail ?? formatShortDate(transaction.date),
  ];
  return (
    <Row
      icon={isCredit ? "arrow-down" : "arrow-up"}
      tone={isCredit ? "success" : "primary"}
      title={maskText(transaction.merchant || t("money.transactions.unnamed"))}
      detail={details.filter(Boolean).join(" · ")}
      trailing={
        <Money
          amount={transaction.amount}
          currency={transaction.currency}
          color={isCredit ? "success" : "text"}
        />
      }
      onPress={onPress}
    />
  );
}
