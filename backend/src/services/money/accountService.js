import { AppError } from "@bideworth/domain/errors";
import {
  deleteAccount,
  findAccount,
  updateAccount,
  upsertAccount,
  upsertDailyBalance,
} from "../../repositories/money/accountRepository.js";
import { listMergeGroupIds } from "../../repositories/money/mergeRepository.js";
import { findProperty } from "../../repositories/money/propertyRepository.js";
import { findActiveShare } from "../../repositories/sharing/shareRepository.js";
import { assertFeature } from "../plans/entitlementService.js";
import { runWithUserLock } from "./moneyLock.js";
import { getMoneyView } from "./moneyViewService.js";

async function isSharedWithUser(dependencies, { userId, account }) {
  const ownerId = account.userId;
  if (!(await findActiveShare(dependencies.database, { ownerId, viewerId: userId }))) return false;
  const view = await getMoneyView(dependencies, { userId, ownerId });
  return view.accountsByMemberId.has(account.id);
}

/** Returns the account. Throws read_only when userId only views it, and otherwise not_found. */
export async function getOwnedAccount(dependencies, { userId, accountId }) {
  const account = await findAccount(dependencies.database, accountId);
  if (account?.userId === userId) return account;
  if (account && (await isSharedWithUser(dependencies, { userId, account }))) {
    throw new AppError(
      "read_only",
      `accountId ${accountId} is shared with userId ${userId} read-only`,
    );
  }
  throw new AppError("not_found", `The account was not found for userId ${userId}`);
}

function assertManualAccount(account) {
  if (account.connectionId) {
    throw new AppError(
      "account_is_linked",
      `accountId ${account.id} is managed by a bank connection`,
    );
  }
}

export async function listAccountsInView(dependencies, { userId }) {
  return (await getMoneyView(dependencies, { userId })).accounts;
}

export async function addManualAccount(dependencies, { userId, account, today }) {
  await assertFeature(dependencies, { userId, feature: "money" });
  return runWithUserLock(dependencies, userId, async ({ database, clock }) => {
    const accountId = await upsertAccount(database, {
      ...account,
      userId,
      balanceUpdatedAt: clock.getNow(),
    });
    await upsertDailyBalance(database, { accountId, date: today, balance: account.balance });
    return { id: accountId };
  });
}

/** A mortgage follows its property's owner and visibility, so no total has one without the other. */
async function updateMortgageView(database, propertyAccountId, { owner, hidden }) {
  const { mortgageAccountId: accountId } = await findProperty(database, propertyAccountId);
  if (accountId) await updateAccount(database, { accountId, owner, hidden });
}

export async function changeAccount(dependencies, { userId, accountId, changes, today }) {
  await runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database, clock } = lockedDependencies;
    const account = await getOwnedAccount(lockedDependencies, { userId, accountId });
    const hasNewBalance = changes.balance !== undefined;
    if (hasNewBalance) {
      assertManualAccount(account);
      await upsertDailyBalance(database, { accountId, date: today, balance: changes.balance });
    }
    const balanceUpdatedAt = hasNewBalance ? clock.getNow() : undefined;
    await updateAccount(database, { ...changes, accountId, balanceUpdatedAt });
    if (account.type === "property") await updateMortgageView(database, accountId, changes);
  });
}

/** Deletes an account that no bank manages, with the accounts merged with it or its mortgage. */
export async function removeManualAccount(dependencies, { userId, accountId }) {
  await runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database } = lockedDependencies;
    await getOwnedAccount(lockedDependencies, { userId, accountId });
    const property = await findProperty(database, accountId);
    if (property?.mortgageAccountId) await deleteAccount(database, property.mortgageAccountId);
    for (const memberId of await listMergeGroupIds(database, accountId)) {
      assertManualAccount(await findAccount(database, memberId));
      await deleteAccount(database, memberId);
    }
  });
}
