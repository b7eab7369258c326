import { BALANCE_PATTERN, TOTAL_PATTERN } from "../../../statements/csv/cellVocabulary.js";
import { normalizeWords } from "../../../statements/csv/words.js";
import { findLabelledBalances } from "./balanceLabels.js";
import { joinCells, splitCells } from "./cells.js";
import { assignMoneyCells, parseHeader } from "./columns.js";
import { findLeadingDate } from "./printedDates.js";

const MAX_LINE_LENGTH = 600;

function removeLeadingDate(cell) {
  return { ...cell, text: cell.text.slice(findLeadingDate(cell.text)?.length).trim() };
}

function readTableLine(cells, columns) {
  const dateText = findLeadingDate(cells[0].text);
  const moneyCells = assignMoneyCells(cells, columns);
  const descriptionCells = cells
    .filter((cell) => !Object.values(moneyCells).includes(cell))
    .map(removeLeadingDate)
    .filter(({ text }) => /[\p{L}\d]/u.test(text));
  return {
    // An amount such as 12.05 also reads as a date.
    dateText: Object.values(moneyCells).includes(cells[0]) ? null : dateText,
    descriptionCells,
    debit: moneyCells.debit?.money,
    credit: moneyCells.credit?.money,
    amount: moneyCells.amount?.money,
    balance: moneyCells.balance?.money,
  };
}

function getTableLineType({ dateText, descriptionCells, debit, credit, amount }) {
  if (!debit && !credit && !amount) return "text";
  const words = normalizeWords(joinCells(descriptionCells));
  const isSummary = !dateText && (TOTAL_PATTERN.test(words) || BALANCE_PATTERN.test(words));
  return isSummary ? "total" : "transaction";
}

/**
 * Returns each non-empty line as `{ type, text, ... }`. The type is "header", "balance" (with
 * `balances`), or "transaction", "total" or "text" (with the fields of readTableLine).
 */
export function classifyLines(text, currency) {
  const cellLines = text
    .split("\n")
    .map((lineText) => splitCells(lineText.slice(0, MAX_LINE_LENGTH), currency))
    .filter((cells) => cells.length > 0);

  let columns = null;
  return cellLines.map((cells, index) => {
    const lineText = joinCells(cells);
    const headerColumns = parseHeader(cells, joinCells(cellLines[index - 1] ?? []));
    if (headerColumns) {
      columns = headerColumns;
      return { type: "header", text: lineText };
    }
    const balances = findLabelledBalances(cells, {
      nextCells: cellLines[index + 1] ?? [],
      columns,
    });
    if (balances.length > 0) return { type: "balance", text: lineText, balances };
    const tableLine = readTableLine(cells, columns);
    return { type: getTableLineType(tableLine), text: lineText, ...tableLine };
  });
}
