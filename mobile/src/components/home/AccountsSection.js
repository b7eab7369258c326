import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import AccountRow from "../money/AccountRow";
import EmptyAccountList from "../money/EmptyAccountList";
import NoAccountsMessage from "../money/NoAccountsMessage";
import OwnerFilter from "../money/OwnerFilter";
import Card from "../ui/Card";
import SectionTitle from "../ui/SectionTitle";
import Text from "../ui/Text";

export default function AccountsSection({ home, scope, isPlaceholder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  // A partner's response has neither of the last two fields.
  const { accounts, netWorth, hiddenAccountCount = 0, priorityActions = [] } = home;
  if (accounts.length === 0 && hiddenAccountCount === 0 && !scope.ownerFilter && !isPlaceholder) {
    return <NoAccountsMessage partner={scope.partner} />;
  }

  function formatBaseValue({ id, currency }) {
    const value = netWorth.valuesByAccountId[id];
    if (!value || currency === netWorth.currency) return null;
    return t("home.baseValue", { amount: formatMoney(value, netWorth.currency, { decimals: 0 }) });
  }

  const expiredConnectionIds = priorityActions
    .filter(({ connection }) => connection?.status === "needs_reconnect")
    .map(({ id }) => id);
  const sortedAccounts = ACCOUNT_OWNERS.flatMap((owner) =>
    accounts.filter((account) => account.owner === owner),
  );
  return (
    <>
      <SectionTitle
        title={t("money.accounts.title")}
        link={{
          label: t("common.seeAll"),
          "aria-label": t("home.seeAllAccounts"),
          onPress: () => navigation.navigate("Accounts", scope.routeParams),
        }}
      />
      <OwnerFilter scope={scope} />
      <Card isGroup>
        {sortedAccounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            scope={scope}
            showsOwner={account.owner !== "me"}
            note={formatBaseValue(account)}
            isExcluded={netWorth.excludedAccountIds.includes(account.id)}
            needsReconnect={expiredConnectionIds.includes(account.connectionId)}
          />
        ))}
        {accounts.length === 0 && <EmptyAccountList scope={scope} />}
      </Card>
      {hiddenAccountCount > 0 && (
        <Text variant="detail">{t("home.hiddenAccounts", { count: hiddenAccountCount })}</Text>
      )}
    </>
  );
}
