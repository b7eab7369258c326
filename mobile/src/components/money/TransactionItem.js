import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useAmountMask from "../../hooks/chat/useAmountMask";
import useDisclosure from "../../hooks/useDisclosure";
import { formatDate } from "../../utils/dates";
import Money from "../ui/Money";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import ChargeReview from "./ChargeReview";
import TransactionRow from "./TransactionRow";

function TransactionSheet({ disclosure, transaction }) {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const formatBankText = (text) => maskText(text || t("money.transactions.unnamed"));
  const facts = {
    date: formatDate(transaction.date, "dddd D MMMM YYYY"),
    account: transaction.accountName,
    status: t(`money.transactions.statuses.${transaction.status}`),
    description: formatBankText(transaction.description),
  };
  return (
    <Sheet disclosure={disclosure} title={formatBankText(transaction.merchant)}>
      <Money variant="figure" amount={transaction.amount} currency={transaction.currency} />
      {transaction.review === "not_me" && (
        <Notice tone="danger" icon="flag" title={t("money.transactions.disowned")} />
      )}
      {Object.entries(facts).map(([name, value]) => (
        <View key={name}>
          <Text variant="detail">{t(`money.transactions.${name}`)}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Sheet>
  );
}

/** A stored transaction: its row, its details on a tap, and the question when it is flagged. */
export default function TransactionItem({ transaction, detail }) {
  const disclosure = useDisclosure();
  return (
    <>
      <TransactionRow transaction={transaction} detail={detail} onPress={disclosure.onOpen} />
      {transaction.flag === "unexpected" && <ChargeReview charge={transaction} />}
      {disclosure.isOpen && <TransactionSheet disclosure={disclosure} transaction={transaction} />}
    </>
  );
}
