// Selects among the results of describeColumns: by header, or by asking.
import { createAmbiguityError } from "../statementErrors.js";
import { getHeaderRank } from "./headerVocabulary.js";

const EXAMPLE_COUNT = 3;
const MAX_LABEL_LENGTH = 60;

export function matchesRole({ words }, role) {
  return getHeaderRank(role, words) >= 0;
}

/** Returns the columns of one of kinds whose headers match role best. */
export function findColumns(columns, role, kinds) {
  const getRank = (column) => getHeaderRank(role, column.words);
  const matches = columns.filter((column) => kinds.includes(column.kind) && getRank(column) >= 0);
  const bestRank = Math.min(...matches.map(getRank));
  return matches.filter((column) => getRank(column) === bestRank);
}

export function excludeColumns(columns, excludedColumns) {
  return columns.filter((column) => !excludedColumns.includes(column));
}

export function areColumnsEqual(columns) {
  return new Set(columns.map(({ cells }) => cells.join("\n"))).size <= 1;
}

/** Returns the candidate whose index is answer. Without one, throws a question if they differ. */
export function selectColumn(questionType, candidates, answer) {
  const answeredColumn = candidates.find(({ index }) => index === answer);
  if (answeredColumn) return answeredColumn;
  if (areColumnsEqual(candidates)) return candidates[0];
  throw createAmbiguityError({
    type: questionType,
    options: candidates.map(({ index, label, values }) => ({
      value: index,
      header: label.slice(0, MAX_LABEL_LENGTH),
      examples: values.slice(0, EXAMPLE_COUNT).map((value) => value.slice(0, MAX_LABEL_LENGTH)),
    })),
  });
}
