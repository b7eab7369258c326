import { buildTaxCheckup, listReconnectIssues } from "@bideworth/domain/home";
import {
  describeConnection,
  findDuplicateAccounts,
  isAccountInView,
} from "@bideworth/domain/money";
import { findHomeInputs } from "../../repositories/home/homeRepository.js";
import { getAdvisorHomeItems, getCompletedTaskCutoff } from "../advisor/advisorHomeService.js";
import {
  createOwnView,
  getViewAndPortfolio,
  isPartnerScope,
  selectHiddenAccounts,
} from "../money/moneyViewService.js";
import { summarizeNetWorth } from "../money/netWorthService.js";
import { listViewTransactions } from "../money/transactionService.js";
import { getResidencyIssues } from "../residency/residencyService.js";

const RECENT_TRANSACTION_COUNT = 10;

async function describeMoney(dependencies, { view, portfolio, today }) {
  return {
    partner: view.partner,
    netWorth: summarizeNetWorth(portfolio, { view, today }),
    accounts: view.accounts,
    recentTransactions: await listViewTransactions(dependencies, view, {
      rowCount: RECENT_TRANSACTION_COUNT,
    }),
  };
}

/** Returns the part of Home that a partner may see too, with its view and portfolio. */
export async function getHomeMoney(dependencies, { today, ...scope }) {
  const { view, portfolio } = await getViewAndPortfolio(dependencies, scope);
  return { money: await describeMoney(dependencies, { view, portfolio, today }), view, portfolio };
}

/** Like the other Priority Actions, the count ignores the owner filter. */
function countFlaggedCharges(portfolio, userId) {
  const view = createOwnView(portfolio.accounts, { userId });
  return portfolio.flagCounts
    .filter(({ accountId }) => view.accountsByMemberId.has(accountId))
    .reduce((sum, { flagCount }) => sum + flagCount, 0);
}

function listMoneyActions(portfolio, connections) {
  const duplicates = findDuplicateAccounts(portfolio.accounts.filter(isAccountInView));
  return [
    ...portfolio.disputedCharges.map((charge) => ({ type: "not_me", id: charge.id, charge })),
    ...connections
      .filter(({ status, isExpiring }) => status === "needs_reconnect" || isExpiring)
      .map((connection) => ({ type: "reconnect", id: connection.id, connection })),
    ...(duplicates.length > 0
      ? [{ type: "duplicate_accounts", id: "all", count: duplicates.length }]
      : []),
  ];
}

/** Returns everything that Home shows. `owner` filters the money, and ownerId selects a partner's. */
export async function getHome(dependencies, parameters) {
  if (isPartnerScope(parameters)) return (await getHomeMoney(dependencies, parameters)).money;

  const { userId, today } = parameters;
  const now = dependencies.clock.getNow();
  const { portfolio, residencySettings, advisorOverview } = await findHomeInputs(
    dependencies.database,
    {
      userId,
      completedAfter: getCompletedTaskCutoff(now),
    },
  );
  const view = createOwnView(portfolio.accounts, parameters);
  const [money, residencyIssues] = await Promise.all([
    describeMoney(dependencies, { view, portfolio, today }),
    getResidencyIssues(dependencies, { userId, today, settings: residencySettings }),
  ]);
  const advisorItems = getAdvisorHomeItems(advisorOverview);
  const connections = portfolio.connections.map((connection) =>
    describeConnection(connection, now),
  );
  const issues = [...residencyIssues, ...advisorItems.issues, ...listReconnectIssues(connections)];
  return {
    ...money,
    hiddenAccountCount: selectHiddenAccounts(portfolio.accounts, parameters).length,
    flaggedChargeCount: countFlaggedCharges(portfolio, userId),
    delayedConnections: connections.filter(
      ({ status, problemCode }) => status === "active" && problemCode,
    ),
    taxCheckup: buildTaxCheckup(issues),
    priorityActions: [...listMoneyActions(portfolio, connections), ...advisorItems.priorityActions],
    advisorInvites: advisorItems.advisorInvites,
  };
}
