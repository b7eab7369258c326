import { groupItems } from "@bideworth/domain/money";

export function countItems(items, predicate) {
  return items.reduce((count, item, index) => count + (predicate(item, index) ? 1 : 0), 0);
}

/** Returns the groups of items that share a key, in order of first appearance. */
export function listGroups(items, getKey) {
  return [...groupItems(items, getKey).values()];
}

/** Returns the item with the highest score. The first one wins a tie. */
export function findMaxItem(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((max, score) => Math.max(max, score), -Infinity))];
}

/** Returns a copy of items, oldest first. Items of one date keep their order. */
export function sortByDate(items) {
  return items.toSorted(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
}
