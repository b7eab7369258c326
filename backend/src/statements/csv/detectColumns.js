import { AppError } from "@bideworth/domain/errors";
import { countItems, findMaxItem, listGroups } from "../collections.js";
import { isAmountCell, isBlankAmount, parseCurrency, splitCurrency } from "./amountCells.js";
import { chooseAmountColumns, chooseDateColumn } from "./chooseColumns.js";
import { isDateCell, isSerialDateCell } from "./dateCells.js";
import { getHeaderRank, isDateHeader } from "./headerVocabulary.js";
import { getHeaderWords, hasDateAndAmount } from "./readTable.js";
import { parseDirection } from "./signs.js";

const SAMPLE_ROW_COUNT = 200;
const TEXT_ROLES = ["counterparty", "payee", "payer", "description", "memo"];

/** Returns transaction rows from all parts of the table. */
function sampleRows(rows) {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sample = rows.filter((_, index) => index % step === 0);
  const transactionRows = sample.filter(hasDateAndAmount);
  return transactionRows.length > 0 ? transactionRows : sample;
}

/** Returns what most of the values are. A few bad cells do not change a column's kind. */
function getColumnKind(values, words) {
  const isMostly = (predicate) => countItems(values, predicate) * 2 >= values.length;
  if (values.length === 0) return "empty";
  if (isMostly(isDateCell)) return "date";
  if (isDateHeader(words) && isMostly(isSerialDateCell)) return "date";
  if (isMostly(isAmountCell)) return "number";
  return isMostly(parseCurrency) ? "currency" : "text";
}

function describeColumns(header, sample) {
  const columnCount = Math.max(header.length, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const label = header[index] ?? "";
    const cells = sample.map((row) => row.cells[index] ?? "");
    const values = cells.filter((cell) => !isBlankAmount(cell));
    return {
      index,
      label,
      words: getHeaderWords(label),
      cells,
      values,
      kind: getColumnKind(values, getHeaderWords(label)),
    };
  });
}

/** Returns the columns of one of kinds whose headers match role best. */
function findColumns(columns, role, kinds) {
  const getRank = (column) => getHeaderRank(role, column.words);
  const matches = columns.filter((column) => kinds.includes(column.kind) && getRank(column) >= 0);
  const bestRank = Math.min(...matches.map(getRank));
  return matches.filter((column) => getRank(column) === bestRank);
}

function detectDateColumn(columns, answer) {
  const candidates = [
    findColumns(columns, "bookingDate", ["date"]),
    findColumns(columns, "date", ["date"]),
    columns.filter(({ kind }) => kind === "date"),
    // With no readable date at all, the header still says which cells to name in the error.
    findColumns(columns, "date", ["number", "text", "empty"]).slice(0, 1),
  ].find((list) => list.length > 0);
  if (!candidates) throw new AppError("statement_unrecognized", "No column holds dates");
  return chooseDateColumn(candidates, answer);
}

function detectMoneyColumns(columns, answer) {
  const findNumberColumns = (role, pool) => findColumns(pool, role, ["number", "empty"]);
  const matchesRole = (column, role) => getHeaderRank(role, column.words) >= 0;
  const [balance] = findColumns(columns, "balance", ["number"]);
  const [fee] = findColumns(columns, "fee", ["number"]);
  const pool = columns.filter((column) => column !== fee && !matchesRole(column, "balance"));

  // One column named "Debit/Credit" holds signed amounts.
  const oneWayPool = pool.filter(
    (column) => !(matchesRole(column, "debit") && matchesRole(column, "credit")),
  );
  const [debit] = findNumberColumns("debit", oneWayPool);
  const [credit] = findNumberColumns("credit", oneWayPool);
  const otherPool = pool.filter((column) => column !== debit && column !== credit);
  const namedColumns = findColumns(otherPool, "amount", ["number"]);
  if (debit && (credit || namedColumns.length === 0)) {
    return { debit, credit, amount: namedColumns[0], balance, fee };
  }

  const candidates = [
    namedColumns,
    findColumns(pool, "amount", ["text"]).slice(0, 1),
    pool.filter(({ kind }) => kind === "number"),
    findColumns(pool, "amount", ["empty"]).slice(0, 1),
  ].find((list) => list.length > 0);
  if (!candidates) throw new AppError("statement_unrecognized", "No column holds amounts");
  const chosen = chooseAmountColumns(candidates, { balance, answer });
  const isNetAmount = /\bnet/.test(chosen.amount?.words);
  return { balance, fee: isNetAmount ? undefined : fee, ...chosen };
}

/** Of several currency columns, the one nearest to the amount belongs to it. */
function detectCurrencyColumn(columns, amountColumn) {
  const namedColumns = findColumns(columns, "currency", ["currency"]);
  const unnamedColumns = columns.filter(({ kind, words }) => kind === "currency" && words === "");
  return findMaxItem(
    (namedColumns.length > 0 ? namedColumns : unnamedColumns).toReversed(),
    ({ index }) => -Math.abs(index - amountColumn.index),
  );
}

/** A dash alone fills empty cells of any column. It is a direction only beside plus signs. */
function isDirectionColumn({ cells }) {
  const marks = cells.includes("+") ? cells : cells.filter((cell) => cell !== "-");
  const marksOnlyCredits = cells.some(Boolean) && cells.every((cell) => /^(CR)?$/i.test(cell));
  return marksOnlyCredits || countItems(marks, parseDirection) * 2 > cells.length;
}

function detectDirectionColumn(columns) {
  return findMaxItem(columns.filter(isDirectionColumn), ({ cells }) =>
    countItems(cells, parseDirection),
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
  if (Object.values(textColumns).some((column) => column?.values.length > 0)) return textColumns;
  // No header says which column describes the row, so take the one with the most varied text.
  const description = findMaxItem(
    columns.filter(({ kind }) => kind === "text"),
    ({ values }) => [...new Set(values)].join("").replace(/\P{L}/gu, "").length,
  );
  return { description };
}

/**
 * Finds the meaning of each column from its header and its content. Returns `indexes`, which maps
 * a role to a column index, with `otherDateIndexes`, `headerCurrency` and `columnCount`.
 */
export function detectColumns({ header, rows }, answers) {
  const sample = sampleRows(rows);
  const columns = describeColumns(header, sample);
  const date = detectDateColumn(columns, answers.dateColumn);
  const otherColumns = columns.filter((column) => column !== date);
  const money = detectMoneyColumns(otherColumns, answers.amountColumn);
  const amountColumn = money.debit ?? money.amount;
  const headerCurrency = splitCurrency(amountColumn.label).currency;
  const direction = money.debit ? undefined : detectDirectionColumn(otherColumns);
  const usedColumns = [direction, ...Object.values(money)];
  const freeColumns = otherColumns.filter((column) => !usedColumns.includes(column));

  const roles = {
    date,
    ...money,
    direction,
    currency: headerCurrency ? undefined : detectCurrencyColumn(freeColumns, amountColumn),
    status: findColumns(freeColumns, "status", ["text", "empty"])[0],
    account: findColumns(freeColumns, "account", ["text", "number"]).find(({ cells }) =>
      cells.every(Boolean),
    ),
    ...detectTextColumns(freeColumns),
  };
  const widthGroups = listGroups(
    sample.map(({ cells }) => cells.length).sort((first, second) => first - second),
    (width) => width,
  );
  const [usualWidth] = findMaxItem(widthGroups, (group) => group.length);
  return {
    indexes: Object.fromEntries(
      Object.entries(roles).map(([role, column]) => [role, column?.index]),
    ),
    otherDateIndexes: otherColumns.filter(({ kind }) => kind === "date").map(({ index }) => index),
    headerCurrency: headerCurrency ?? splitCurrency(money.balance?.label ?? "").currency,
    columnCount: Math.max(header.length, usualWidth),
  };
}
