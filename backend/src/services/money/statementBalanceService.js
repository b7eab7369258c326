// A dated balance is `{ balance, balanceUpdatedAt }`. Accounts and import entries have those fields.
import { getUtcDate } from "@bideworth/domain/calendar";
import { updateAccount, upsertDailyBalance } from "../../repositories/money/accountRepository.js";
import {
  deleteImportedDailyBalance,
  insertImportedDailyBalance,
} from "../../repositories/money/statementImportRepository.js";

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

/** Returns the account's last balance that came from no import. Its fields are null if it had none. */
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

/** Adds a balance that is not the account's newest to the net worth history. */
export async function writePastBalance(database, accountId, { balance, balanceUpdatedAt }) {
  const date = getUtcDate(balanceUpdatedAt);
  await insertImportedDailyBalance(database, { accountId, date, balance });
}

/** Removes entry's balance. If the account still shows it, the newest remaining one replaces it. */
export async function revertBalance(database, { account, entry, otherEntries }) {
  if (!entry.balance) return;
  const { accountId } = entry;
  const base = { balance: entry.baseBalance, balanceUpdatedAt: entry.baseBalanceUpdatedAt };
  const remainingBalances = [base, ...otherEntries]
    .filter(({ balance }) => balance)
    .sort((first, second) => first.balanceUpdatedAt - second.balanceUpdatedAt);

  const date = getUtcDate(entry.balanceUpdatedAt);
  await deleteImportedDailyBalance(database, { accountId, date, balance: entry.balance });
  const sameDateBalance = remainingBalances.findLast(
    ({ balanceUpdatedAt }) => getUtcDate(balanceUpdatedAt) === date,
  );
  if (sameDateBalance) await writePastBalance(database, accountId, sameDateBalance);

  const replacement = hasEntryBalance(account, entry) ? remainingBalances.at(-1) : undefined;
  await writeBalance(database, accountId, replacement ?? account);
}
