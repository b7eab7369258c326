import { formatShortDate } from "../../utils/dates";
import Money from "../ui/Money";
import Row from "../ui/Row";

export default function TransactionRow({ transaction }) {
  const isCredit = Number(transaction.amount) > 0;
  return (
    <Row
      icon={isCredit ? "arrow-down" : "arrow-up"}
      tone={isCredit ? "success" : "primary"}
      title={transaction.merchant}
      detail={formatShortDate(transaction.date)}
      trailing={
        <Money
          amount={transaction.amount}
          currency={transaction.currency}
          color={isCredit ? "success" : "text"}
        />
      }
    />
  );
}
