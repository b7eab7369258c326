import { AppError } from "@bideworth/domain/errors";
import { MAX_STATEMENT_ACCOUNTS } from "@bideworth/domain/statements";
import { countItems, findMaxItem, listGroups } from "../collections.js";
import { splitCurrency } from "./amountCells.js";
import { areColumnsEqual, chooseAmountColumns, chooseDateColumn } from "./chooseColumns.js";
import { describeColumns, sampleRows } from "./describeColumns.js";
import { getHeaderRank, isBilledHeader } from "./headerVocabulary.js";
import { parseDirection } from "./signs.js";

const MAX_STATUS_WORD_COUNT = 4;
const TEXT_ROLES = ["counterparty", "payee", "payer", "description", "memo"];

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
  // Beside a fee, a tax is another charge. Alone, it is the VAT within the amount.
  const [tax] = fee ? findColumns(columns, "tax", ["number"]) : [];
  const pool = columns.filter(
    (column) => ![fee, tax].includes(column) && !matchesRole(column, "balance"),
  );

  // One column named "Debit/Credit" holds signed amounts.
  const oneWayPool = pool.filter(
    (column) => !(matchesRole(column, "debit") && matchesRole(column, "credit")),
  );
  const [debit] = findNumberColumns("debit", oneWayPool);
  const [credit] = findNumberColumns("credit", oneWayPool);
  const otherPool = pool.filter((column) => column !== debit && column !== credit);
  const namedColumns = findColumns(otherPool, "amount", ["number"]);
  // With amounts in two currencies, the debit and credit columns could hold either.
  if (debit && (credit || namedColumns.length === 0) && areColumnsEqual(namedColumns)) {
    return { debit, credit, amount: namedColumns[0], balance, fee, tax };
  }

  const candidates = [
    namedColumns,
    pool.filter((column) => column.kind === "number" && !oneWayPool.includes(column)),
    findColumns(pool, "amount", ["text"]).slice(0, 1),
    pool.filter(({ kind }) => kind === "number"),
    findColumns(pool, "amount", ["empty"]).slice(0, 1),
  ].find((list) => list.length > 0);
  if (!candidates) throw new AppError("statement_unrecognized", "No column holds amounts");
  const chosen = chooseAmountColumns(candidates, { balance, answer });
  const isNetAmount = /\bnet/.test(chosen.amount?.words);
  return isNetAmount ? { balance, ...chosen } : { balance, fee, tax, ...chosen };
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
    (words === "" || getHeaderRank("accountNumber", words) >= 0) &&
    distinctCount > 1 &&
    distinctCount <= Math.min(cells.length - 1, MAX_STATEMENT_ACCOUNTS) &&
    cells.every((cell) => /\d{6}/.test(cell.replace(/[ .-]/g, "")))
  );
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
  const usedColumns = Object.values(textColumns).filter(Boolean);
  if (usedColumns.some(({ values }) => values.length > 0)) {
    const unusedColumns = columns.filter((column) => !usedColumns.includes(column));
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

/**
 * Finds the meaning of each column from its header and its content. Returns `indexes`, which maps
 * a role to a column index, with `otherDateIndexes`, `accountNumberIndexes`, `textIndexes`,
 * `headerCurrency` and `columnCount`.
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
    status: detectStatusColumn(freeColumns),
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
    accountNumberIndexes: freeColumns.filter(hasAccountNumbers).map(({ index }) => index),
    textIndexes: TEXT_ROLES.flatMap((role) => roles[role]?.index ?? []),
    headerCurrency: headerCurrency ?? splitCurrency(money.balance?.label ?? "").currency,
    columnCount: Math.max(header.length, usualWidth),
  };
}
