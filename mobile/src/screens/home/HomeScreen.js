import { useTranslation } from "react-i18next";
import AdvisorInvites from "../../components/advisor/AdvisorInvites";
import AccountsSection from "../../components/home/AccountsSection";
import AttentionList from "../../components/home/AttentionList";
import HomeHeader from "../../components/home/HomeHeader";
import NetWorthCard from "../../components/home/NetWorthCard";
import RateNotices from "../../components/home/RateNotices";
import TaxCheckupCard from "../../components/home/TaxCheckupCard";
import TransactionRow from "../../components/money/TransactionRow";
import Card from "../../components/ui/Card";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import useHome from "../../hooks/home/useHome";

export default function HomeScreen() {
  const { t } = useTranslation();
  const { resource, ownerName, ownerFilter, setOwnerFilter } = useHome();

  return (
    <Screen header={<HomeHeader ownerName={ownerName} />} refreshable={resource}>
      <ResourceView resource={resource}>
        {({
          netWorth,
          taxCheckup,
          priorityActions,
          accounts,
          recentTransactions,
          advisorInvites,
        }) => (
          <>
            <NetWorthCard netWorth={netWorth} />
            <RateNotices netWorth={netWorth} accounts={accounts} />
            <TaxCheckupCard taxCheckup={taxCheckup} />
            <AdvisorInvites invites={advisorInvites} />
            {priorityActions.length > 0 && (
              <>
                <SectionTitle title={t("home.priorityActions")} />
                <AttentionList items={priorityActions} />
              </>
            )}
            <AccountsSection
              accounts={accounts}
              ownerFilter={ownerFilter}
              onOwnerFilterChange={setOwnerFilter}
            />
            {recentTransactions.length > 0 && (
              <>
                <SectionTitle title={t("home.recentTransactions")} />
                <Card isGroup>
                  {recentTransactions.map((transaction) => (
                    <TransactionRow key={transaction.id} transaction={transaction} />
                  ))}
                </Card>
              </>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
