import { useTranslation } from "react-i18next";
import useAmountMask from "../../hooks/chat/useAmountMask";
import { formatShortDate } from "../../utils/dates";
import Money from "../ui/Money";
import LedgerRow from "./LedgerRow";

/** `detail` replaces the date. */
export default function TransactionRow({ transaction, detail, onPress }) {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const isCredit = Number(transaction.amount) > 0;
  const isDisowned = transaction.review === "not_me";
  const notes = [
    transaction.status === "pending" && t("money.transactions.statuses.pending"),
    isDisowned && t("money.flags.markedNotMe"),
  ];
  return (
    <LedgerRow
      icon={isCredit ? "arrow-down" : "receipt-outline"}
      tone={isCredit ? "success" : "secondary"}
      title={maskText(transaction.merchant || t("money.transactions.unnamed"))}
      detail={detail ?? formatShortDate(transaction.date)}
      note={notes.filter(Boolean).join(" · ")}
      noteColor={isDisowned ? "warning" : "textSecondary"}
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
