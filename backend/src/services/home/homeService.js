import { buildTaxCheckup, listReconnectIssues } from "@bideworth/domain/home";
import { findUser } from "../../repositories/auth/userRepository.js";
import { listRecentTransactions } from "../../repositories/money/transactionRepository.js";
import { getAdvisorHomeItems } from "../advisor/advisorHomeService.js";
import { listAccountsInView } from "../money/accountService.js";
import { listConnections } from "../money/connectionService.js";
import { getNetWorth } from "../money/netWorthService.js";
import { getResidencyIssues } from "../residency/residencyService.js";

const RECENT_TRANSACTION_COUNT = 10;

/** Returns everything that Home shows. `owner` filters the money to one owner tag. */
export async function getHome(dependencies, { userId, owner, today }) {
  const { database } = dependencies;
  const [user, accounts, connections, residencyIssues, advisorItems] = await Promise.all([
    findUser(database, userId),
    listAccountsInView(dependencies, { userId, owner }),
    listConnections(dependencies, { userId }),
    getResidencyIssues(dependencies, { userId, today }),
    getAdvisorHomeItems(dependencies, { userId }),
  ]);
  const [netWorth, recentTransactions] = await Promise.all([
    getNetWorth(dependencies, { userId, accounts, baseCurrency: user.baseCurrency, today }),
    listRecentTransactions(database, {
      accountIds: accounts.map(({ id }) => id),
      rowCount: RECENT_TRANSACTION_COUNT,
    }),
  ]);
  const reconnectIssues = listReconnectIssues(connections);
  return {
    netWorth,
    accounts,
    recentTransactions,
    taxCheckup: buildTaxCheckup([...residencyIssues, ...advisorItems.issues, ...reconnectIssues]),
    priorityActions: [...reconnectIssues, ...advisorItems.priorityActions],
    advisorInvites: advisorItems.advisorInvites,
  };
}
