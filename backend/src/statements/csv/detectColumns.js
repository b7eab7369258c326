import { AppError } from "@bideworth/domain/errors";
import { MAX_STATEMENT_ACCOUNTS } from "@bideworth/domain/statements";
import { countItems, findMaxItem, listGroups } from "../collections.js";
import { splitCurrency } from "./amountCells.js";
import { parseDirection } from "./cellVocabulary.js";
import { describeColumns, sampleRows } from "./describeColumns.js";
import { detectMoneyColumns } from "./detectMoneyColumns.js";
import { isBilledHeader } from "./headerVocabulary.js";
import { excludeColumns, findColumns, matchesRole, selectColumn } from "./selectColumns.js";

const MAX_STATUS_WORD_COUNT = 4;
const TEXT_ROLES = ["counterparty", "payee", "payer", "description", "memo"];

function detectDateColumn(columns, answer) {
  const candidates = [
    findColumns(columns, "bookingDate", ["date"]),
    findColumns(columns, "date", ["date"]),
    columns.filter(({ kind }) => kind === "date"),
    // With no readable date at all, the header still says which cells to name in the error.
    findColumns(columns, "date", ["number", "text", "empty"]).slice(0, 1),
  ].find((list) => list.length > 0);
  if (!candidates) throw new AppError("statement_unrecognized", "No column holds dates");
  return selectColumn("dateColumn", candidates, answer);
}

/** A currency that most rows lack, or that stands apart from a billed amount, is the merchant's. */
function isMerchantCurrency({ index, words, cells, values }, amountColumn) {
  if (values.length * 2 <= cells.length) return true;
  return (
    isBilledHeader(amountColumn.words) && !isBilledHeader(words) && index !== amountColumn.index + 1
  );
}

/** Of several currency columns, the one nearest to the amount belongs to it. */
function detectCurrencyColumn(allColumns, amountColumn) {
  const columns = allColumns.filter((column) => !isMerchantCurrency(column, amountColumn));
  const namedColumns = findColumns(columns, "currency", ["currency"]);
  const unnamedColumns = columns.filter(({ kind, words }) => kind === "currency" && words === "");
  return findMaxItem(
    (namedColumns.length > 0 ? namedColumns : unnamedColumns).toReversed(),
    ({ index }) => -Math.abs(index - amountColumn.index),
  );
}

/** A dash alone fills empty cells of any column. It is a direction only beside plus signs. */
function isDirectionColumn({ cells }) {
  if (cells.some(Boolean) && cells.every((cell) => /^(CR)?$/i.test(cell))) return true;
  const marks = cells.includes("+") ? cells : cells.filter((cell) => cell !== "-");
  // Without a debit beside it, C could mean cleared and IN could be a country.
  const isConclusive = (cell) => parseDirection(cell) === "debit" || cell.length > 2;
  return countItems(marks, parseDirection) * 2 > cells.length && marks.some(isConclusive);
}

function detectDirectionColumn(columns) {
  return findMaxItem(columns.filter(isDirectionColumn), ({ cells }) =>
    countItems(cells, parseDirection),
  );
}

/** A status is a few fixed words. Free text under a header such as "Info" must not void a row. */
function detectStatusColumn(columns) {
  return findColumns(columns, "status", ["text", "empty"]).find(({ values }) =>
    values.every((cell) => !/\d/.test(cell) && cell.split(" ").length <= MAX_STATUS_WORD_COUNT),
  );
}

/** Any party's account number looks like this. splitByAccountNumber finds the owner's. */
function hasAccountNumbers({ kind, words, cells }) {
  const distinctCount = new Set(cells).size;
  return (
    kind !== "date" &&
    (words === "" || matchesRole({ words }, "accountNumber")) &&
    distinctCount > 1 &&
    distinctCount <= Math.min(cells.length - 1, MAX_STATEMENT_ACCOUNTS) &&
    cells.every((cell) => /\d{6}/.test(cell.replace(/[ .-]/g, "")))
  );
}

function detectAccountColumn(columns) {
  return findColumns(columns, "account", ["text", "number"]).find(({ cells }) =>
    cells.every(Boolean),
  );
}

/** The header alone decides, so that a row has one description in every file that holds it. */
function findTextColumn(columns, role) {
  const matches = findColumns(columns, role, ["text", "number", "currency", "empty"]);
  // Beside "Description 1", a plain "Description" is the name of the account.
  return matches.find(({ label }) => label.endsWith("1")) ?? matches[0];
}

function detectTextColumns(columns) {
  const textColumns = Object.fromEntries(
    TEXT_ROLES.map((role) => [role, findTextColumn(columns, role)]),
  );
  const usedColumns = Object.values(textColumns).filter(Boolean);
  if (usedColumns.some(({ values }) => values.length > 0)) {
    const unusedColumns = excludeColumns(columns, usedColumns);
    return { ...textColumns, fallbackDescription: findTextColumn(unusedColumns, "description") };
  }
  const remarks = findTextColumn(columns, "remarks");
  if (remarks?.values.length > 0) return { description: remarks };
  // No header says which column describes the row, so take the one with the most varied text.
  const description = findMaxItem(
    columns.filter(({ kind }) => kind === "text"),
    ({ values }) => [...new Set(values)].join("").replace(/\P{L}/gu, "").length,
  );
  return { description };
}

/** Returns the most frequent number of cells in a row, or the lowest of several. */
function getUsualCellCount(rows) {
  const cellCounts = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  const groups = listGroups(cellCounts, (cellCount) => cellCount);
  return findMaxItem(groups, (group) => group.length)[0];
}

/**
 * Finds the role of each column from its header and its content. Returns the table's layout:
 *
 * - indexes: maps each role to its column index, which is undefined for a role that no column has
 * - otherDateIndexes: the columns that can date a row which is not booked yet
 * - accountNumberIndexes: the candidates for splitByAccountNumber
 * - textIndexes: the columns that describe a row
 * - headerCurrency: the currency in the header of the amount or the balance, or null
 * - columnCount
 */
export function detectColumns({ header, rows }, options) {
  const sample = sampleRows(rows);
  const columns = describeColumns(header, sample);
  const date = detectDateColumn(columns, options.dateColumn);
  const otherColumns = excludeColumns(columns, [date]);
  const money = detectMoneyColumns(otherColumns, options.amountColumn);
  const amountColumn = money.debit ?? money.amount;
  const headerCurrency = splitCurrency(amountColumn.label).currency;
  const direction = money.debit ? undefined : detectDirectionColumn(otherColumns);
  const unusedColumns = excludeColumns(otherColumns, [direction, ...Object.values(money)]);

  const roles = {
    date,
    ...money,
    direction,
    currency: headerCurrency ? undefined : detectCurrencyColumn(unusedColumns, amountColumn),
    status: detectStatusColumn(unusedColumns),
    account: detectAccountColumn(unusedColumns),
    ...detectTextColumns(unusedColumns),
  };
  return {
    indexes: Object.fromEntries(
      Object.entries(roles).map(([role, column]) => [role, column?.index]),
    ),
    otherDateIndexes: otherColumns.filter(({ kind }) => kind === "date").map(({ index }) => index),
    accountNumberIndexes: unusedColumns.filter(hasAccountNumbers).map(({ index }) => index),
    textIndexes: TEXT_ROLES.flatMap((role) => roles[role]?.index ?? []),
    headerCurrency: headerCurrency ?? splitCurrency(money.balance?.label ?? "").currency,
    columnCount: Math.max(header.length, getUsualCellCount(sample)),
  };
}
