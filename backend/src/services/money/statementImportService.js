import { AppError } from "@bideworth/domain/errors";
import { resolveMergedAccounts } from "@bideworth/domain/money";
import {
  deleteAccount,
  listAccounts,
  upsertAccount,
} from "../../repositories/money/accountRepository.js";
import {
  deleteImport,
  insertImport,
  insertImportAccount,
  listImportEntries,
  transferSharedTransactions,
} from "../../repositories/money/statementImportRepository.js";
import { listGroups, sortByDate } from "../../statements/collections.js";
import { runWithUserLock } from "./moneyLock.js";
import {
  getBaseBalance,
  getStatementBalance,
  hasEntryBalance,
  isNewerBalance,
  revertBalance,
  writeBalance,
  writePastBalance,
} from "./statementBalanceService.js";
import { planImport } from "./statementPlanService.js";
import {
  ingestTransactions,
  previewIngest,
  removeImportedTransactions,
} from "./transactionIngestService.js";

const PREVIEW_ROW_COUNT = 5;

async function listAccountEntries(database, { userId, accountId }) {
  const entries = await listImportEntries(database, userId);
  return entries.filter((entry) => entry.accountId === accountId);
}

async function previewItem(dependencies, { userId, item: { source, account } }) {
  const { transactions, closingBalance, calculatedBalance } = source;
  const accountId = account.id ?? null;
  const { addedCount, knownCount } = accountId
    ? await previewIngest(dependencies, { userId, accountId, transactions })
    : { addedCount: transactions.length, knownCount: 0 };
  const entries = await listAccountEntries(dependencies.database, { userId, accountId });
  return {
    accountId,
    name: account.name,
    currency: account.currency,
    firstDate: source.firstDate,
    lastDate: source.lastDate,
    addedCount,
    knownCount,
    closingBalance,
    calculatedBalance,
    hasBalanceMismatch:
      Boolean(closingBalance && calculatedBalance) && closingBalance !== calculatedBalance,
    accountBalance: account.balance,
    updatesBalance: !accountId || isNewerBalance({ source, account, entries, addedCount }),
    latestTransactions: sortByDate(transactions).slice(-PREVIEW_ROW_COUNT).reverse(),
  };
}

/** Returns `{ question }`, or `{ accounts, hasSavedAnswers }` once nothing is open. Writes nothing. */
export async function previewImport(dependencies, { userId, bytes, choices }) {
  const plan = await planImport(dependencies, { userId, bytes, choices });
  if (plan.question) return { question: plan.question };
  const accounts = [];
  for (const item of plan.items) accounts.push(await previewItem(dependencies, { userId, item }));
  return { accounts, hasSavedAnswers: plan.hasSavedAnswers };
}

/** Returns the user's imports, newest first. */
export async function listImports({ database }, { userId }) {
  const groups = listGroups(await listImportEntries(database, userId), (entry) => entry.importId);
  return groups.reverse().map((entries) => ({
    id: entries[0].importId,
    fileName: entries[0].fileName,
    createdAt: entries[0].createdAt,
    accounts: entries.map((entry) => ({
      accountId: entry.accountId,
      name: entry.accountName,
      firstDate: entry.firstDate,
      lastDate: entry.lastDate,
      addedCount: entry.addedCount,
      knownCount: entry.knownCount,
    })),
  }));
}

async function importIntoNewAccount(dependencies, { source, account }, ingestOptions) {
  const { database, clock } = dependencies;
  const typedBalance = { balance: account.balance, balanceUpdatedAt: clock.getNow() };
  const datedBalance = getStatementBalance(source) ?? typedBalance;
  const { userId } = ingestOptions;
  const accountId = await upsertAccount(database, { ...account, ...datedBalance, userId });
  await writeBalance(database, accountId, datedBalance);
  const result = await ingestTransactions(dependencies, { ...ingestOptions, accountId });
  return { ...result, ...datedBalance, accountId };
}

async function importIntoExistingAccount(dependencies, { source, account: { id } }, ingestOptions) {
  const { database } = dependencies;
  const { userId } = ingestOptions;
  const result = await ingestTransactions(dependencies, { ...ingestOptions, accountId: id });
  // The plan read the account before the lock was taken.
  const accounts = await listAccounts(database, userId);
  const account = accounts.find((candidate) => candidate.id === id);
  const mergedAccount = resolveMergedAccounts(accounts).find(({ memberIds }) =>
    memberIds.includes(id),
  );
  const entries = await listAccountEntries(database, { userId, accountId: id });
  const datedBalance = getStatementBalance(source);
  if (isNewerBalance({ source, account: mergedAccount, entries, addedCount: result.addedCount })) {
    await writeBalance(database, id, datedBalance);
  } else if (datedBalance) {
    await writePastBalance(database, id, datedBalance);
  }
  const baseBalance = getBaseBalance(account, entries);
  return { ...result, ...datedBalance, ...baseBalance, accountId: id };
}

/** Imports the whole file in one transaction. Repeating an importId returns the first result. */
export async function importStatement(dependencies, { userId, importId, upload, choices, today }) {
  const { question, items, layoutKey, answers } = await planImport(dependencies, {
    userId,
    bytes: upload.bytes,
    choices,
  });
  if (question) {
    throw new AppError("statement_ambiguous", `choices leaves ${question.type} open`, { question });
  }

  await runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database, clock } = lockedDependencies;
    const record = { importId, userId, fileName: upload.name, layoutKey, answers };
    if (!(await insertImport(database, { ...record, createdAt: clock.getNow() }))) return;
    for (const item of items) {
      const { transactions, firstDate, lastDate } = item.source;
      const importItem = item.account.id ? importIntoExistingAccount : importIntoNewAccount;
      const ingestOptions = { userId, importId, transactions, today };
      const result = await importItem(lockedDependencies, item, ingestOptions);
      const entry = { ...result, importId, label: item.label, firstDate, lastDate };
      await insertImportAccount(database, entry);
    }
  });
  const result = (await listImports(dependencies, { userId })).find(({ id }) => id === importId);
  if (!result) throw new AppError("invalid_request", `importId ${importId} is already in use`);
  return result;
}

/** Returns true when entry is the last import of an account that only imports have written to. */
function isAccountUnused({ account, accounts, entry, otherEntries }) {
  const isMerged =
    account.mergedIntoId || accounts.some((other) => other.mergedIntoId === account.id);
  return (
    entry.baseBalance === null &&
    otherEntries.length === 0 &&
    hasEntryBalance(account, entry) &&
    !isMerged
  );
}

/** Removes what only this import brought. Like every deletion, it needs no plan. */
export async function undoImport(dependencies, { userId, importId }) {
  return runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database } = lockedDependencies;
    const entries = await listImportEntries(database, userId);
    const ownEntries = entries.filter((entry) => entry.importId === importId);
    if (ownEntries.length === 0) {
      throw new AppError("not_found", `importId ${importId} was not found`);
    }

    await transferSharedTransactions(database, importId);
    const result = await removeImportedTransactions(lockedDependencies, { userId, importId });
    await deleteImport(database, importId);
    const accounts = await listAccounts(database, userId);
    for (const entry of ownEntries) {
      const account = accounts.find(({ id }) => id === entry.accountId);
      const otherEntries = entries.filter(
        (other) => other.accountId === account.id && other !== entry,
      );
      if (isAccountUnused({ account, accounts, entry, otherEntries })) {
        await deleteAccount(database, account.id);
      } else {
        await revertBalance(database, { account, entry, otherEntries });
      }
    }
    return result;
  });
}
