import {
  describeConnection,
  findDuplicateAccounts,
  isAccountInView,
  resolveMergedAccounts,
} from "@bideworth/domain/money";
import { listWidenedShares } from "@bideworth/domain/sharing";
import { listProperties } from "../../repositories/money/propertyRepository.js";
import { listGivenShares } from "../../repositories/sharing/shareRepository.js";
import { getViewAndPortfolio, selectHiddenAccounts } from "./moneyViewService.js";
import { listExcludedAccountIds, listSubtotals } from "./netWorthService.js";

/** partnerNames lists who would see more after the merge. */
function describeDuplicate(pair, shares) {
  const partnerNames = listWidenedShares(shares, pair).map(
    (share) => share.viewerName ?? share.invitedEmail,
  );
  return { ...pair, partnerNames };
}

/** Returns what the Accounts screen shows. A partner gets the accounts and their subtotals only. */
export async function getAccountOverview(dependencies, scope) {
  const { database, clock } = dependencies;
  const { view, portfolio } = await getViewAndPortfolio(dependencies, scope);
  const overview = {
    partner: view.partner,
    accounts: view.accounts,
    currency: portfolio.baseCurrency,
    subtotals: listSubtotals(portfolio, { accounts: view.accounts, field: "owner" }),
    excludedAccountIds: listExcludedAccountIds(portfolio, view.accounts),
  };
  if (view.partner) return overview;

  const [properties, shares] = await Promise.all([
    listProperties(database, scope.userId),
    listGivenShares(database, scope.userId),
  ]);
  const accounts = resolveMergedAccounts(portfolio.accounts);
  const duplicates = findDuplicateAccounts(accounts.filter(isAccountInView));
  return {
    ...overview,
    properties,
    hiddenAccounts: selectHiddenAccounts(portfolio.accounts, scope),
    duplicates: duplicates.map((pair) => describeDuplicate(pair, shares)),
    connections: portfolio.connections.map((connection) =>
      describeConnection(connection, clock.getNow()),
    ),
  };
}
