import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useAmountMask from "../../hooks/chat/useAmountMask";
import useChargeReview from "../../hooks/money/useChargeReview";
import useDisclosure from "../../hooks/useDisclosure";
import { formatDate } from "../../utils/dates";
import Money from "../ui/Money";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import ChargeReview from "./ChargeReview";
import TransactionRow from "./TransactionRow";

/** Shows the member's answer, with a link that corrects a wrong tap. */
function ReviewNotice({ transaction: { id, review } }) {
  const { t } = useTranslation();
  const { knownAction, notMeAction } = useChargeReview(id);
  const isDisowned = review === "not_me";
  return (
    <Notice
      tone={isDisowned ? "danger" : "success"}
      icon={isDisowned ? "flag" : "checkmark-circle"}
      text={t(`money.flags.answers.${review}.text`)}
      links={[
        {
          label: t(`money.flags.answers.${review}.change`),
          onPress: (isDisowned ? knownAction : notMeAction).runAction,
        },
      ]}
    />
  );
}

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
      {["known", "not_me"].includes(transaction.review) && (
        <ReviewNotice transaction={transaction} />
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
function TransactionItem({ transaction, detail }) {
  const disclosure = useDisclosure();
  return (
    <>
      <TransactionRow transaction={transaction} detail={detail} onPress={disclosure.onOpen} />
      {transaction.flag === "unexpected" && <ChargeReview charge={transaction} />}
      {disclosure.isOpen && <TransactionSheet disclosure={disclosure} transaction={transaction} />}
    </>
  );
}

export default memo(TransactionItem);
