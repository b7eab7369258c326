// A dated balance is `{ balance, balanceUpdatedAt }`. Accounts and import entries have those fields.
import { getUtcDate } from "@bideworth/domain/calendar";
import { updateAccount, upsertDailyBalance } from "../../repositories/money/accountRepository.js";
import { deleteImportedDailyBalance } from "../../repositories/money/statementImportRepository.js";

/** Returns the dated balance that a file states, or null. Noon UTC is that date in most time zones. */
export function getStatementBalance({ closingBalance, closingDate }) {
  if (!closingBalance || !closingDate) return null;
  return { balance: closingBalance, balanceUpdatedAt: new Date(`${closingDate}T12:00:00Z`) };
}

/** Returns true when the account's balance is still the one that this import entry brought. */
export function hasEntryBalance(account, entry) {
  return (
    entry.balance === account.balance &&
    entry.balanceUpdatedAt.getTime() === account.balanceUpdatedAt.getTime()
  );
}

/**
 * Of two statements that end on one date, the later is the one that brings more rows. A balance
 * that was typed or synced on that date stays. entries are the account's import entries.
 */
export function isNewerBalance({ source, account, entries, addedCount }) {
  if (!getStatementBalance(source)) return false;
  const accountDate = getUtcDate(account.balanceUpdatedAt);
  if (source.closingDate !== accountDate) return source.closingDate > accountDate;
  return addedCount > 0 && entries.some((entry) => hasEntryBalance(account, entry));
}

/** Returns the account's last balance that came from no import. */
export function getBaseBalance(account, entries) {
  const entry = entries.findLast((candidate) => hasEntryBalance(account, candidate));
  return entry
    ? { baseBalance: entry.baseBalance, baseBalanceUpdatedAt: entry.baseBalanceUpdatedAt }
    : { baseBalance: account.balance, baseBalanceUpdatedAt: account.balanceUpdatedAt };
}

export async function writeBalance(database, accountId, { balance, balanceUpdatedAt }) {
  await updateAccount(database, { accountId, balance, balanceUpdatedAt });
  await upsertDailyBalance(database, { accountId, date: getUtcDate(balanceUpdatedAt), balance });
}

/** Takes back entry's balance. If the account still shows it, the newest remaining one replaces it. */
export async function revertBalance(database, { account, entry, otherEntries }) {
  if (!entry.balance) return;
  const date = getUtcDate(entry.balanceUpdatedAt);
  await deleteImportedDailyBalance(database, {
    accountId: account.id,
    date,
    balance: entry.balance,
  });

  const base = { balance: entry.baseBalance, balanceUpdatedAt: entry.baseBalanceUpdatedAt };
  const remainingBalances = hasEntryBalance(account, entry) ? [base, ...otherEntries] : [];
  const newestBalance = remainingBalances
    .filter(({ balance }) => balance)
    .sort((first, second) => first.balanceUpdatedAt - second.balanceUpdatedAt)
    .at(-1);
  await writeBalance(database, account.id, newestBalance ?? account);
}
