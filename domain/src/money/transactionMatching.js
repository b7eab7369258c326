// Transactions match one to one, across two sources and never within one.
// rule: { getKey(transaction), isMatch?(existing, incoming) }. A null key matches nothing.
import Big from "big.js";
import { getDayDifference } from "../calendar/index.js";
import { normalizeSearchText } from "../text/index.js";
import { groupItems } from "./groupItems.js";

export const MAX_BOOKING_DELAY_DAYS = 14;

const isPending = (transaction) => transaction.status === "pending";
const getAmountKey = (transaction) => Big(transaction.amount).toFixed();
const getExternalId = (transaction) => transaction.externalId?.trim() || null;

function getContentKey(transaction) {
  const { date, description } = transaction;
  return `${date}|${getAmountKey(transaction)}|${normalizeSearchText(description)}`;
}

function canSettleAs(earlier, later) {
  const delayDays = getDayDifference(earlier.date, later.date);
  return (
    isPending(earlier) && !isPending(later) && delayDays >= 0 && delayDays <= MAX_BOOKING_DELAY_DAYS
  );
}

const SAME_CONTENT = { getKey: getContentKey };

const SAME_CONTENT_AND_STATUS = {
  getKey: (transaction) => `${transaction.status}|${getContentKey(transaction)}`,
};

// Banks reuse ids, so an id counts only when the merchant or the amount agrees too.
const SAME_PENDING_ID = {
  getKey: getExternalId,
  isMatch: (existing, incoming) =>
    (isPending(existing) || isPending(incoming)) &&
    Math.abs(getDayDifference(existing.date, incoming.date)) <= MAX_BOOKING_DELAY_DAYS &&
    (existing.merchantKey === incoming.merchantKey || Big(existing.amount).eq(incoming.amount)),
};

const SETTLED_UNDER_NEW_ID = {
  getKey: (transaction) => `${getAmountKey(transaction)}|${transaction.merchantKey}`,
  isMatch: (existing, incoming) =>
    canSettleAs(existing, incoming) || canSettleAs(incoming, existing),
};

const REWORDED_BY_BANK = {
  getKey: (transaction) =>
    getExternalId(transaction) &&
    `${transaction.date}|${getAmountKey(transaction)}|${transaction.externalId}`,
};

function listWords({ description }) {
  return normalizeSearchText(description).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function isAbridgedFrom(transaction, fullTransaction) {
  const [words, fullWords] = [transaction, fullTransaction].map(listWords);
  return words.length > 0 && words.every((word) => fullWords.includes(word));
}

// A bank's feed and its file formats describe one payment at different lengths.
const ABRIDGED_DESCRIPTION = {
  getKey: (transaction) => `${transaction.date}|${getAmountKey(transaction)}`,
  isMatch: (existing, incoming) =>
    isAbridgedFrom(existing, incoming) || isAbridgedFrom(incoming, existing),
};

function listRules(existingTransactions, incomingTransactions) {
  return existingTransactions.some(isPending) || incomingTransactions.some(isPending)
    ? [SAME_CONTENT_AND_STATUS, SAME_PENDING_ID, SETTLED_UNDER_NEW_ID, SAME_CONTENT]
    : [SAME_CONTENT];
}

/** Applies each rule to what the earlier rules left unmatched. */
function pairTransactions(existingTransactions, incomingTransactions, rules) {
  const unmatchedExisting = new Set(existingTransactions);
  const unmatchedIncoming = new Set(incomingTransactions);
  const pairs = [];
  for (const { getKey, isMatch = () => true } of rules) {
    if (unmatchedExisting.size === 0 || unmatchedIncoming.size === 0) break;
    const candidatesByKey = groupItems(unmatchedExisting, getKey);
    candidatesByKey.delete(null);
    for (const incoming of unmatchedIncoming) {
      const candidates = candidatesByKey.get(getKey(incoming)) ?? [];
      const index = candidates.findIndex((existing) => isMatch(existing, incoming));
      if (index === -1) continue;
      const [existing] = candidates.splice(index, 1);
      unmatchedExisting.delete(existing);
      unmatchedIncoming.delete(incoming);
      pairs.push({ existing, incoming });
    }
  }
  return {
    pairs,
    unmatchedExisting: [...unmatchedExisting],
    unmatchedIncoming: [...unmatchedIncoming],
  };
}

/** Pairs the transactions of two sources by date, amount and description. */
export function matchDuplicateTransactions(existingTransactions, incomingTransactions) {
  const { pairs } = pairTransactions(existingTransactions, incomingTransactions, [SAME_CONTENT]);
  return pairs.map(({ existing, incoming }) => ({
    existingId: existing.id,
    incomingId: incoming.id,
  }));
}

/**
 * Compares one source with an account's stored transactions. Returns the rows to add, the rows
 * that replace a stored one (under its id), the ids of the stored rows that matched, and the ids
 * of pending rows that the bank dropped.
 * isSync says that the source is the bank's complete list for the period of existingTransactions.
 */
export function reconcileTransactions(existingTransactions, incomingTransactions, { isSync }) {
  const rules = listRules(existingTransactions, incomingTransactions);
  const { pairs, unmatchedExisting, unmatchedIncoming } = pairTransactions(
    existingTransactions,
    incomingTransactions,
    [...rules, ...(isSync ? [REWORDED_BY_BANK] : []), ABRIDGED_DESCRIPTION],
  );
  const isReplaced = ({ existing, incoming }) =>
    isPending(existing) || (isSync && Boolean(existing.importId) && !isPending(incoming));
  const isDropped = (existing) => isSync && isPending(existing) && !existing.importId;
  return {
    additions: unmatchedIncoming,
    knownIds: pairs.map(({ existing }) => existing.id),
    replacements: pairs
      .filter(isReplaced)
      .map(({ existing, incoming }) => ({ ...incoming, id: existing.id })),
    droppedIds: unmatchedExisting.filter(isDropped).map(({ id }) => id),
  };
}

/**
 * Takes one list of transactions per merged account, and returns `{ duplicateId, keptId }` for each
 * row that another list also holds. A booked row is kept over a pending one, then the earlier list's.
 */
export function findMergeDuplicates(transactionLists) {
  const duplicates = [];
  let keptTransactions = [];
  for (const transactions of transactionLists) {
    const { pairs, unmatchedExisting, unmatchedIncoming } = pairTransactions(
      keptTransactions,
      transactions,
      [...listRules(keptTransactions, transactions), REWORDED_BY_BANK, ABRIDGED_DESCRIPTION],
    );
    keptTransactions = [...unmatchedExisting, ...unmatchedIncoming];
    for (const { existing, incoming } of pairs) {
      const isSettled = isPending(existing) && !isPending(incoming);
      const [kept, duplicate] = isSettled ? [incoming, existing] : [existing, incoming];
      keptTransactions.push(kept);
      duplicates.push({ duplicateId: duplicate.id, keptId: kept.id });
    }
  }
  return duplicates;
}
