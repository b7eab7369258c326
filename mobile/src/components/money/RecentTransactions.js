import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatShortDate } from "../../utils/dates";
import Card from "../ui/Card";
import SectionTitle from "../ui/SectionTitle";
import TransactionItem from "./TransactionItem";

/** listParams are the route parameters of the full list. */
export default function RecentTransactions({ transactions, listParams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (transactions.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t("home.recentTransactions")}
        link={{
          label: t("common.seeAll"),
          "aria-label": t("home.seeAllTransactions"),
          onPress: () => navigation.navigate("Transactions", listParams),
        }}
      />
      <Card isGroup>
        {transactions.map((transaction) => (
          <TransactionItem
            key={transaction.id}
            transaction={transaction}
            detail={
              listParams.accountId
                ? undefined
                : `${formatShortDate(transaction.date)} · ${transaction.accountName}`
            }
          />
        ))}
      </Card>
    </>
  );
}
