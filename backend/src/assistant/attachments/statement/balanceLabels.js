import {
  CLOSING_LABEL_PATTERN,
  OPENING_LABEL_PATTERN,
} from "../../../statements/csv/cellVocabulary.js";
import { createLabelPattern, normalizeWords } from "../../../statements/csv/words.js";
import { getOverlap } from "./cells.js";
import { getCellRole } from "./columns.js";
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
      `start balance, previous closing balance, previous statement balance,
      balance from previous statement, last month s balance`,
    ),
  ],
  ["closing", createLabelPattern("end balance, statement balance")],
  ["opening", OPENING_LABEL_PATTERN],
  ["closing", CLOSING_LABEL_PATTERN],
];
// On a dated row, New Balance is a shop.
const UNDATED_CLOSING_PATTERN = createLabelPattern("new balance, your new balance");

function getLabelType(text, isDated) {
  const label = text.slice(findLeadingDate(text)?.length).replace(/(?: (?:vom|at|du))? ?\d.*/, "");
  const words = normalizeWords(label);
  if (!isDated && UNDATED_CLOSING_PATTERN.test(words)) return "closing";
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** A table without a balance column prints an overdrawn balance among the debits. */
function readBalance({ money, ...cell }, columns) {
  const roles = columns?.map((column) => column.role) ?? [];
  const isOverdrawn =
    roles.includes("credit") &&
    !roles.includes("balance") &&
    getCellRole(cell, columns) === "debit";
  return isOverdrawn ? { ...money, value: money.value.abs().neg(), mark: "debit" } : money;
}

/** Returns `[{ type, isDated, money }]` for each label with an amount beside or below it. */
export function findLabelledBalances(cells, { nextCells, columns }) {
  const isDated = findLeadingDate(cells[0].text) !== null;
  return cells.flatMap((cell, index) => {
    const type = !cell.money && getLabelType(cell.text, isDated);
    if (!type) return [];
    const amountCell =
      cells.slice(index + 1).find(({ money }) => money) ??
      nextCells.find((nextCell) => nextCell.money && getOverlap(cell, nextCell) > 0);
    return amountCell ? [{ type, isDated, money: readBalance(amountCell, columns) }] : [];
  });
}
