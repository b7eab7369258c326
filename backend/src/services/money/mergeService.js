import { AppError } from "@bideworth/domain/errors";
import { isLikelyDuplicate, resolveMergedAccounts } from "@bideworth/domain/money";
import { listWidenedShares } from "@bideworth/domain/sharing";
import { listAccounts } from "../../repositories/money/accountRepository.js";
import {
  addDistinctAccount,
  clearMergeTargets,
  listMergeGroupIds,
  updateMergeTarget,
} from "../../repositories/money/mergeRepository.js";
import { listGivenShares } from "../../repositories/sharing/shareRepository.js";
import { getOwnedAccount } from "./accountService.js";
import { markDuplicateTransactions } from "./duplicateMarkingService.js";
import { runWithUserLock } from "./moneyLock.js";

/** Returns the merge group of each of the two accounts, which userId must own. */
async function getOwnedPair(dependencies, { userId, accountId, keptAccountId }) {
  await getOwnedAccount(dependencies, { userId, accountId });
  await getOwnedAccount(dependencies, { userId, accountId: keptAccountId });
  const accounts = resolveMergedAccounts(await listAccounts(dependencies.database, userId));
  const findGroup = (id) => accounts.find(({ memberIds }) => memberIds.includes(id));
  return { account: findGroup(accountId), keptAccount: findGroup(keptAccountId) };
}

/** allowsWiderSharing says that the question told the user that a partner would see more. */
export async function mergeAccounts(dependencies, { userId, allowsWiderSharing, ...accountIds }) {
  await runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database } = lockedDependencies;
    const pair = await getOwnedPair(lockedDependencies, { userId, ...accountIds });
    const { account, keptAccount } = pair;
    if (account === keptAccount) return;
    if (!isLikelyDuplicate(account, keptAccount)) {
      throw new AppError(
        "invalid_request",
        `accountId ${account.id} differs from keptAccountId ${keptAccount.id} in institution, number or currency`,
      );
    }
    if (
      !allowsWiderSharing &&
      listWidenedShares(await listGivenShares(database, userId), pair).length > 0
    ) {
      throw new AppError(
        "merge_widens_sharing",
        "The merge widens a share, and allowsWiderSharing is not true",
      );
    }
    await updateMergeTarget(database, { accountId: account.id, keptAccountId: keptAccount.id });
    await markDuplicateTransactions(
      lockedDependencies,
      await listMergeGroupIds(database, keptAccount.id),
    );
  });
}

/** Separates every account in accountId's merge group. */
export async function undoMerge(dependencies, { userId, accountId }) {
  await getOwnedAccount(dependencies, { userId, accountId });
  await runWithUserLock(dependencies, userId, async ({ database }) => {
    await clearMergeTargets(database, await listMergeGroupIds(database, accountId));
  });
}

export async function markAccountsDistinct(dependencies, { userId, accountId, keptAccountId }) {
  const { database } = dependencies;
  await getOwnedPair(dependencies, { userId, accountId, keptAccountId });
  await addDistinctAccount(database, { accountId, otherAccountId: keptAccountId });
  await addDistinctAccount(database, { accountId: keptAccountId, otherAccountId: accountId });
}
