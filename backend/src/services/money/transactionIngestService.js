// transaction: { date, amount, description, status?, currency?, merchant?, externalId? }.
// The defaults are "booked", the account's currency and the description.
import { addDays } from "@bideworth/domain/calendar";
import {
  findUnexpectedCharges,
  getFlagWindowStart,
  getMerchantKey,
  getSearchText,
  isFlagCandidate,
  listRepricedTransactions,
  matchDuplicateTransactions,
  MAX_BOOKING_DELAY_DAYS,
  NEW_MERCHANT_DAYS,
  reconcileTransactions,
} from "@bideworth/domain/money";
import { listMergeGroupIds } from "../../repositories/money/mergeRepository.js";
import {
  clearDisprovedFlags,
  deleteDroppedTransactions,
  deleteImportedTransactions,
  hasTransactions,
  insertTransactions,
  listMerchantHistory,
  listStoredTransactions,
  replaceTransactions,
} from "../../repositories/money/transactionIngestRepository.js";
import { getOwnedAccount } from "./accountService.js";
import { markDuplicateTransactions } from "./duplicateMarkingService.js";
import { runWithUserLock } from "./moneyLock.js";

/** PostgreSQL cannot store NUL. */
function cleanText(text) {
  return (text ?? "").replaceAll("\0", "").trim();
}

function completeTransaction(transaction, account) {
  const description = cleanText(transaction.description);
  const merchant = cleanText(transaction.merchant) || description;
  return {
    externalId: cleanText(transaction.externalId) || null,
    date: transaction.date,
    amount: transaction.amount,
    currency: transaction.currency ?? account.currency,
    status: transaction.status ?? "booked",
    description,
    merchant,
    merchantKey: getMerchantKey(merchant),
    searchText: getSearchText({ merchant, description }),
  };
}

/** Returns the period in which a stored row can match one of the file's transactions. */
function getFilePeriod(transactions) {
  const dates = [...new Set(transactions.map(({ date }) => date))].sort();
  if (dates.length === 0) return {};
  return {
    firstDate: addDays(dates[0], -MAX_BOOKING_DELAY_DAYS),
    lastDate: addDays(dates.at(-1), MAX_BOOKING_DELAY_DAYS),
  };
}

/** A bank can return rows from before the date that it was asked for, such as an old pending one. */
function getSyncPeriod(transactions, { firstDate }) {
  if (!firstDate) return {};
  return {
    firstDate: transactions.reduce((first, { date }) => (date < first ? date : first), firstDate),
  };
}

/**
 * Returns the first date whose duplicate marks an ingest over `period` can change. Only a pending
 * row matches one of another date, so earlier booked rows keep their marks.
 */
function getFirstRematchDate(period, storedTransactions) {
  if (!period.firstDate) return null;
  const [firstDate] = [period.firstDate, storedTransactions[0]?.date].sort();
  return addDays(firstDate, -MAX_BOOKING_DELAY_DAYS);
}

/** Returns the repricedRows that mergedTransactions lacks. The others have been checked there. */
function listUnseenRepricedRows(mergedTransactions, repricedRows) {
  const matches = matchDuplicateTransactions(mergedTransactions, repricedRows);
  return repricedRows.filter(({ id }) => !matches.some(({ incomingId }) => incomingId === id));
}

async function planIngest(dependencies, { userId, accountId, transactions, syncPeriod }) {
  const { database } = dependencies;
  const account = await getOwnedAccount(dependencies, { userId, accountId });
  const accountIds = await listMergeGroupIds(database, accountId);
  const period = syncPeriod ? getSyncPeriod(transactions, syncPeriod) : getFilePeriod(transactions);
  const storedTransactions = await listStoredTransactions(database, { accountIds, ...period });
  const incomingTransactions = transactions.map((transaction) =>
    completeTransaction(transaction, account),
  );
  const isSync = Boolean(syncPeriod);
  const changes = reconcileTransactions(
    storedTransactions.filter((stored) => stored.accountId === accountId),
    incomingTransactions,
    { isSync },
  );
  const mergedTransactions = storedTransactions.filter(
    (stored) => stored.accountId !== accountId && !stored.isDuplicate,
  );
  // A merged account's own connection may have ended, so this sync drops its pending rows too.
  const { droppedIds: mergedDroppedIds } = reconcileTransactions(
    mergedTransactions,
    incomingTransactions,
    { isSync },
  );
  // A row that a merged account already shows is stored too, so that the merge can be undone.
  const { additions: unseenAdditions } = reconcileTransactions(
    mergedTransactions,
    changes.additions,
    { isSync: false },
  );
  const addedCount = unseenAdditions.length;
  const counts = { addedCount, knownCount: transactions.length - addedCount };
  const repricedRows = listRepricedTransactions(storedTransactions, changes.replacements);
  return {
    ...changes,
    droppedIds: [...changes.droppedIds, ...mergedDroppedIds],
    uncheckedRows: [
      ...unseenAdditions,
      ...listUnseenRepricedRows(mergedTransactions, repricedRows),
    ],
    firstRematchDate: getFirstRematchDate(period, storedTransactions),
    accountIds,
    counts,
  };
}

/**
 * An addition with an id replaces that stored row, which is then no part of its history. Neither is
 * a flagged row in droppedIds, which would count as the previous price of its own booked row.
 */
async function findFlags(database, { userId, accountIds, additions, droppedIds, today }) {
  const windowStart = getFlagWindowStart(today);
  const candidates = additions.filter((addition) => isFlagCandidate(addition, windowStart));
  if (candidates.length === 0) return new Map();

  const merchantKeys = [...new Set(candidates.map(({ merchantKey }) => merchantKey))];
  const storedRows = await listMerchantHistory(database, { userId, merchantKeys, windowStart });
  const replacedIds = new Set(additions.map(({ id }) => id));
  const isDroppedFlag = ({ id, review }) => review === "pending" && droppedIds.includes(id);
  const history = storedRows.filter((row) => !replacedIds.has(row.id) && !isDroppedFlag(row));
  const hasBaseline =
    additions.some(({ date }) => date < windowStart) ||
    (await hasTransactions(database, accountIds));
  return findUnexpectedCharges({ additions, history, hasBaseline, today });
}

/** Returns the `{ addedCount, knownCount }` that ingestTransactions would, and writes nothing. */
export async function previewIngest(dependencies, { userId, accountId, transactions }) {
  return (await planIngest(dependencies, { userId, accountId, transactions })).counts;
}

/**
 * Stores the transactions of one source that the account lacks, settles pending rows and flags
 * unexpected charges. Returns `{ addedCount, knownCount, knownIds, flaggedCount }`, where knownIds
 * are the stored rows that matched. A bank sync passes syncPeriod, `{ firstDate }`, from which its
 * list is complete. Joins the caller's transaction, if any.
 */
export async function ingestTransactions(
  dependencies,
  { userId, accountId, transactions, importId, syncPeriod, today },
) {
  return runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database } = lockedDependencies;
    const plan = await planIngest(lockedDependencies, {
      userId,
      accountId,
      transactions,
      syncPeriod,
    });
    const { additions, replacements, droppedIds, knownIds, accountIds, counts } = plan;
    const flags = await findFlags(database, {
      userId,
      accountIds,
      additions: plan.uncheckedRows,
      droppedIds,
      today,
    });
    const applyFlag = (row) =>
      flags.has(row) ? { ...row, ...flags.get(row), review: "pending" } : row;

    await insertTransactions(database, {
      accountId,
      importId,
      transactions: additions.map(applyFlag),
    });
    await replaceTransactions(database, {
      transactions: replacements.map(applyFlag),
      isSync: Boolean(syncPeriod),
    });
    await deleteDroppedTransactions(database, droppedIds);
    if (accountIds.length > 1) {
      await markDuplicateTransactions(lockedDependencies, accountIds, plan.firstRematchDate);
    }
    await clearDisprovedFlags(database, { userId, dayCount: NEW_MERCHANT_DAYS });
    return { ...counts, knownIds, flaggedCount: flags.size };
  });
}

/** Deletes the rows that importId added and no bank has since reported. Returns `{ removedCount }`. */
export async function removeImportedTransactions(dependencies, { userId, importId }) {
  return runWithUserLock(dependencies, userId, async (lockedDependencies) => {
    const { database } = lockedDependencies;
    const removals = await deleteImportedTransactions(database, { userId, importId });
    for (const { accountId } of removals) {
      const accountIds = await listMergeGroupIds(database, accountId);
      if (accountIds.length > 1) await markDuplicateTransactions(lockedDependencies, accountIds);
    }
    return { removedCount: removals.reduce((sum, { removedCount }) => sum + removedCount, 0) };
  });
}
