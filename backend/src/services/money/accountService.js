import { AppError } from "@bideworth/domain/errors";
import { isAccountInView } from "@bideworth/domain/money";
import { runInTransaction } from "../../database/queries.js";
import {
  deleteAccount,
  findAccount,
  listAccounts,
  updateAccount,
  upsertAccount,
  upsertDailyBalance,
} from "../../repositories/money/accountRepository.js";

/** Returns the account, or throws when userId does not own it. */
export async function getOwnedAccount({ database }, { userId, accountId }) {
  const account = await findAccount(database, accountId);
  if (account?.userId !== userId)
    throw new AppError("not_found", `accountId ${accountId} was not found`);
  return account;
}

function assertManualAccount(account) {
  if (account.connectionId) {
    throw new AppError(
      "account_is_linked",
      `accountId ${account.id} is managed by a bank connection`,
    );
  }
}

/** Returns the user's visible accounts, optionally only those tagged with `owner`. */
export async function listAccountsInView({ database }, { userId, owner }) {
  const accounts = await listAccounts(database, userId);
  return accounts.filter(
    (account) => isAccountInView(account) && (!owner || account.owner === owner),
  );
}

export async function addManualAccount(dependencies, { userId, account, today }) {
  return runInTransaction(dependencies.database, async (database) => {
    const accountId = await upsertAccount(database, {
      ...account,
      userId,
      balanceUpdatedAt: dependencies.clock.getNow(),
    });
    await upsertDailyBalance(database, { accountId, date: today, balance: account.balance });
    return { id: accountId };
  });
}

export async function changeAccount(dependencies, { userId, accountId, changes, today }) {
  const account = await getOwnedAccount(dependencies, { userId, accountId });
  const hasNewBalance = changes.balance !== undefined;
  if (hasNewBalance) assertManualAccount(account);

  await runInTransaction(dependencies.database, async (database) => {
    const balanceUpdatedAt = hasNewBalance ? dependencies.clock.getNow() : undefined;
    await updateAccount(database, { ...changes, accountId, balanceUpdatedAt });
    if (hasNewBalance)
      await upsertDailyBalance(database, { accountId, date: today, balance: changes.balance });
  });
}

export async function removeManualAccount(dependencies, { userId, accountId }) {
  assertManualAccount(await getOwnedAccount(dependencies, { userId, accountId }));
  await deleteAccount(dependencies.database, accountId);
}
