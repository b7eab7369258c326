import { ACCOUNTS_RESOURCE } from "../../services/accountService";
import { TRANSACTIONS_RESOURCE } from "../../services/transactionService";
import useBankRefresh from "./useBankRefresh";
import useMoneyResource from "./useMoneyResource";
import useMoneyScope from "./useMoneyScope";

const RECENT_TRANSACTION_COUNT = 5;

function findAccountDetails(
  { accounts = [], hiddenAccounts = [], connections = [], properties = [] },
  accountId,
) {
  const findAccount = (id) => [...accounts, ...hiddenAccounts].find((account) => account.id === id);
  const account = findAccount(accountId);
  const property = properties.find((item) =>
    [item.accountId, item.mortgageAccountId].includes(accountId),
  );
  return {
    account,
    connection: connections.find(({ id }) => id === account?.connectionId),
    property: property && {
      ...property,
      account: findAccount(property.accountId),
      mortgageAccount: findAccount(property.mortgageAccountId),
    },
  };
}

/** `property` is set for a property and for its mortgage. */
export default function useAccount({ accountId, ...scopeParams }) {
  const scope = { ...useMoneyScope(scopeParams), ownerFilter: undefined };
  const resource = useMoneyResource(ACCOUNTS_RESOURCE, scope);
  const transactionResource = useMoneyResource(TRANSACTIONS_RESOURCE, scope, { accountId });
  return {
    ...findAccountDetails(resource.data ?? {}, accountId),
    scope,
    resource,
    refreshable: useBankRefresh(resource, scope),
    transactions: transactionResource.data?.transactions.slice(0, RECENT_TRANSACTION_COUNT) ?? [],
  };
}
