import { joinCells } from "./cells.js";
import { findDateRange } from "./printedDates.js";

const MAX_WRAPPED_LINE_COUNT = 4;
const INDENT_TOLERANCE = 2;

function endsTable({ type, balances = [] }) {
  return (
    type === "total" ||
    balances.some((balance) => ["closing", "carriedForward"].includes(balance.type))
  );
}

/** A wrapped line starts where a description cell of its row does, unlike a page footer. */
function isAligned(line, rowLine) {
  return line.descriptionCells.some((cell) =>
    rowLine.descriptionCells.some(({ start }) => Math.abs(start - cell.start) <= INDENT_TOLERANCE),
  );
}

function listFollowingLines(lines, rowIndex) {
  const candidates = lines.slice(rowIndex + 1, rowIndex + 1 + MAX_WRAPPED_LINE_COUNT);
  const endIndex = candidates.findIndex(
    (line) => line.type !== "text" || line.dateText || !isAligned(line, lines[rowIndex]),
  );
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

function listPrecedingLines(lines, rowIndex) {
  const minIndex = Math.max(0, rowIndex - MAX_WRAPPED_LINE_COUNT);
  let startIndex = rowIndex;
  while (
    startIndex > minIndex &&
    !lines[startIndex].dateText &&
    lines[startIndex - 1].type === "text"
  ) {
    startIndex -= 1;
  }
  return lines.slice(startIndex, rowIndex);
}

/** Some banks print the amount on the last line of a wrapped description, and others on the first. */
function hasAmountsOnLastLine(lines) {
  return lines.some(
    (line, index) => line.type === "transaction" && listPrecedingLines(lines, index)[0]?.dateText,
  );
}

function resemblesRow({ type, text, dateText, descriptionCells }) {
  return type === "text" && dateText && descriptionCells.length > 0 && !findDateRange(text);
}

/** Some banks print the original amount of a foreign payment below the amount that was booked. */
function isForeignAmount(line, previousRow) {
  const [currency, previousCurrency] = [line, previousRow].map(
    ({ debit, credit, amount }) => (debit ?? credit ?? amount).currency,
  );
  return currency && previousCurrency && currency !== previousCurrency;
}

/**
 * Returns `{ rows, hasUnreadRows }`. A row is `{ dateText, description, debit, credit, amount,
 * balance }`, and one without a date takes that of the row before. An unread row has a date and a
 * description, but no amount was found for it.
 */
export function collectRows(allLines) {
  // The account summary above the first header has amounts, but no transactions.
  const lines = allLines.slice(allLines.findIndex(({ type }) => type === "header") + 1);
  const isAmountLast = lines.length < allLines.length && hasAmountsOnLastLine(lines);
  const unreadLines = new Set(lines.filter(resemblesRow));
  const rows = [];
  let isInTable = false;
  for (const [index, line] of lines.entries()) {
    if (line.type !== "text" && line.type !== "transaction") {
      isInTable = rows.length > 0 && !endsTable(line);
    }
    if (line.type !== "transaction") continue;

    const rowLines = isAmountLast
      ? [...listPrecedingLines(lines, index), line]
      : [line, ...listFollowingLines(lines, index)];
    const { dateText } = rowLines[0];
    if (!dateText && (!isInTable || isForeignAmount(line, rows.at(-1)))) continue;
    isInTable = true;
    unreadLines.delete(rowLines[0]);
    const { debit, credit, amount, balance } = line;
    rows.push({
      dateText: dateText ?? rows.at(-1).dateText,
      hasOwnDate: dateText !== null,
      description: joinCells(rowLines.flatMap((rowLine) => rowLine.descriptionCells)),
      debit,
      credit,
      amount,
      balance,
    });
  }
  return { rows, hasUnreadRows: unreadLines.size > 0 };
}
