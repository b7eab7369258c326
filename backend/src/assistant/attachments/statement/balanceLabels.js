import {
  CLOSING_LABEL_PATTERN,
  OPENING_LABEL_PATTERN,
} from "../../../statements/csv/cellVocabulary.js";
import { createLabelPattern, normalizeWords } from "../../../statements/csv/words.js";
import { getOverlap } from "./cells.js";
import { findLeadingDate } from "./printedDates.js";

// The first match wins: the last two patterns also cover balances that only link two pages.
const LABEL_PATTERNS = [
  [
    "broughtForward",
    createLabelPattern(
      "brought forward, balance brought forward, balance b f, balance forward, ubertrag",
    ),
  ],
  ["carriedForward", createLabelPattern("carried forward, balance carried forward, balance c f")],
  [
    "opening",
    createLabelPattern(
      "start balance, previous closing balance, previous statement balance, balance from previous statement",
    ),
  ],
  ["closing", createLabelPattern("end balance, statement balance")],
  ["opening", OPENING_LABEL_PATTERN],
  ["closing", CLOSING_LABEL_PATTERN],
];
// On a dated row, New Balance is a shop.
const UNDATED_CLOSING_PATTERN = createLabelPattern("new balance, your new balance");

function getLabelType(text, isDated) {
  const label = text.slice(findLeadingDate(text)?.length).replace(/\d.*/, "");
  const words = normalizeWords(label);
  if (!isDated && UNDATED_CLOSING_PATTERN.test(words)) return "closing";
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Returns `[{ type, money }]` for each labelled balance, whose amount is beside or below it. */
export function findLabelledBalances(cells, nextCells = []) {
  const isDated = findLeadingDate(cells[0].text) !== null;
  return cells.flatMap((cell, index) => {
    const type = !cell.money && getLabelType(cell.text, isDated);
    if (!type) return [];
    const amountCell =
      cells.slice(index + 1).find(({ money }) => money) ??
      nextCells.find((nextCell) => nextCell.money && getOverlap(cell, nextCell) > 0);
    return amountCell ? [{ type, money: amountCell.money }] : [];
  });
}
