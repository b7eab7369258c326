import { findMaxItem, listGroups } from "../collections.js";
import { countBalanceMatches } from "./balances.js";

export function groupByAccount(rows) {
  const normalizeIdentifier = (text) =>
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[^\p{L}\d]/gu, "");
  return listGroups(
    rows,
    (row) => `${row.identifier && normalizeIdentifier(row.identifier)}|${row.currency}`,
  );
}

/** Sums countBalanceMatches over the accounts in rows. Of two readings, the right one scores higher. */
export function countAccountBalanceMatches(rows) {
  return groupByAccount(rows).reduce((count, group) => count + countBalanceMatches(group), 0);
}

/**
 * A column of account numbers can be the owner's or the counterparty's. It is the owner's when each
 * number has a running balance of its own. Each of numberColumns has one cell for each of rows.
 */
export function splitByAccountNumber(rows, numberColumns) {
  if (numberColumns.length === 0) return rows;
  const candidates = numberColumns
    .map((cells) => rows.map((row, index) => ({ ...row, identifier: cells[index] })))
    .filter((candidate) => countAccountBalanceMatches(candidate) > 0);
  const matchCount = countAccountBalanceMatches(rows);
  const keepsAllMatches = (candidate) => countAccountBalanceMatches(candidate) >= matchCount;
  return findMaxItem(candidates.filter(keepsAllMatches), countAccountBalanceMatches) ?? rows;
}
