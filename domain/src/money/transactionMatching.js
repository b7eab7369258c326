import Big from "big.js";
import { normalizeSearchText } from "../text/index.js";

function getMatchKey({ date, amount, description }) {
  return `${date}|${Big(amount).toFixed()}|${normalizeSearchText(description)}`;
}

/**
 * Pairs transactions from two sources one to one by date, amount and description. Equal
 * transactions within one source are distinct, so each is matched at most once.
 */
export function matchDuplicateTransactions(existingTransactions, incomingTransactions) {
  const unmatchedIdsByKey = new Map();
  for (const transaction of existingTransactions) {
    const key = getMatchKey(transaction);
    if (!unmatchedIdsByKey.has(key)) unmatchedIdsByKey.set(key, []);
    unmatchedIdsByKey.get(key).push(transaction.id);
  }

  const matches = [];
  for (const transaction of incomingTransactions) {
    const existingId = unmatchedIdsByKey.get(getMatchKey(transaction))?.shift();
    if (existingId !== undefined) matches.push({ existingId, incomingId: transaction.id });
  }
  return matches;
}
