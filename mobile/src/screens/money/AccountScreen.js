import { getOwnedBalance, isDisconnectedAccount } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import { describeAccountSource } from "../../components/money/accountAppearance";
import AccountSettings from "../../components/money/AccountSettings";
import BalanceCard from "../../components/money/BalanceCard";
import ConnectionProblem from "../../components/money/ConnectionProblem";
import RecentTransactions from "../../components/money/RecentTransactions";
import Notice from "../../components/ui/Notice";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import useAccount from "../../hooks/money/useAccount";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import { formatInstant } from "../../utils/dates";

function AccountSummary({ account, connection }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { balance, currency, sharePct, balanceUpdatedAt, institutionName } = account;

  return (
    <>
      <BalanceCard
        label={describeAccountSource(t, account)}
        amount={getOwnedBalance(account)}
        currency={currency}
        lines={[
          sharePct < 100 &&
            t("money.account.shareOf", { sharePct, amount: formatMoney(balance, currency) }),
          t("money.accounts.updated", { time: formatInstant(balanceUpdatedAt) }),
        ]}
      />
      {connection && <ConnectionProblem connection={connection} />}
      {isDisconnectedAccount(account) && (
        <Notice
          tone="warning"
          icon="unlink"
          text={t("money.account.disconnected", { institutionName })}
        />
      )}
    </>
  );
}

export default function AccountScreen({ route }) {
  const { t } = useTranslation();
  const { account, connection, property, transactions, scope, resource, refreshable } = useAccount(
    route.params,
  );

  return (
    <Screen
      title={account?.name ?? t("money.account.title")}
      subtitle={scope.title}
      refreshable={refreshable}
    >
      <ResourceView resource={resource}>
        {() =>
          account ? (
            <>
              <AccountSummary account={account} connection={connection} />
              <RecentTransactions
                transactions={transactions}
                listParams={{
                  ...scope.routeParams,
                  accountId: account.id,
                  accountName: account.name,
                }}
              />
              {!scope.partner && <AccountSettings account={account} property={property} />}
            </>
          ) : (
            <StateMessage icon="wallet" title={t("money.account.missing")} />
          )
        }
      </ResourceView>
    </Screen>
  );
}
