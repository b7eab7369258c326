// An amount layout is one signed column, `{ amount }`, or a pair, `{ debit, credit }`.
import { AppError } from "@bideworth/domain/errors";
import { convertToAmount, splitAmountCell } from "./amountCells.js";
import { countBalanceMatches } from "./balances.js";
import {
  areColumnsEqual,
  excludeColumns,
  findColumns,
  matchesRole,
  selectColumn,
} from "./selectColumns.js";

const isNumberColumn = ({ kind }) => kind === "number";

/** Returns the column with `numbers`, in which a blank cell is 0. They are only for comparing columns. */
function addNumbers(column) {
  const numbers = column.cells.map(splitAmountCell).map((parts) => parts && convertToAmount(parts));
  return { ...column, numbers: numbers.map(Number) };
}

/** Account numbers, references and row counters are numbers, but not amounts. */
function isReferenceColumn({ values }) {
  const isCounter = values.every((cell, index) => cell === String(Number(values[0]) + index));
  return (isCounter && values.length > 1) || values.every((cell) => /^(0\d+|\d{7,})$/.test(cell));
}

/** Returns the column that has a number in exactly the rows where column has none. */
function findComplement(column, columns) {
  return columns.find((other) =>
    other.numbers.every((number, index) => (number === 0) !== (column.numbers[index] === 0)),
  );
}

/** Cheque numbers are integers that most rows lack. So are some credits, but they complement debits. */
function isChequeNumberColumn(column, columns) {
  const { values, cells } = column;
  return (
    values.length * 2 <= cells.length &&
    values.every((cell) => /^\d+$/.test(cell)) &&
    !findComplement(column, columns)
  );
}

function createAmountLayout(column, columns) {
  const credit = findComplement(column, columns);
  return credit ? { debit: column, credit } : { amount: column };
}

/** Returns true when most changes in the balance column equal the layout's amounts. */
function isRunningBalance(balance, { amount, debit, credit }) {
  if ([amount, debit, credit].includes(balance)) return false;
  const rows = balance.numbers.map((number, index) => ({
    balance: number,
    amount: amount?.numbers[index] ?? credit.numbers[index] - Math.abs(debit.numbers[index]),
  }));
  return countBalanceMatches(rows) * 2 > rows.length - 1;
}

/**
 * Chooses between columns that headers cannot tell apart: by the running balance, or else by answer,
 * the index of the column with the amount of a purchase. Returns an amount layout, with `balance`
 * when the running balance decided.
 */
function chooseAmountLayout(candidates, { balance, answer }) {
  const numberColumns = candidates.map(addNumbers);
  const moneyColumns = numberColumns.filter(
    (column) => !isReferenceColumn(column) && !isChequeNumberColumn(column, numberColumns),
  );
  const columns = moneyColumns.length > 0 ? moneyColumns : numberColumns;
  if (columns.length === 1) return { amount: columns[0] };

  const balanceCandidates = balance ? [addNumbers(balance)] : columns;
  const confirmedLayouts = columns
    .map((column) => createAmountLayout(column, columns))
    .map((layout) => ({
      ...layout,
      balance: balanceCandidates.findLast((column) => isRunningBalance(column, layout)),
    }))
    .filter((layout) => layout.balance);
  if (confirmedLayouts.length === 1) return confirmedLayouts[0];
  return createAmountLayout(selectColumn("amountColumn", columns, answer), columns);
}

/** One column named "Debit/Credit" holds signed amounts. */
function hasTwoWayHeader(column) {
  return matchesRole(column, "debit") && matchesRole(column, "credit");
}

function detectAmountLayout(columns, { balance, answer }) {
  const twoWayColumns = columns.filter(hasTwoWayHeader);
  const oneWayColumns = excludeColumns(columns, twoWayColumns);
  const [debit] = findColumns(oneWayColumns, "debit", ["number", "empty"]);
  const [credit] = findColumns(oneWayColumns, "credit", ["number", "empty"]);
  const namedColumns = findColumns(excludeColumns(columns, [debit, credit]), "amount", ["number"]);
  // With amounts in two currencies, the debit and credit columns could hold either.
  if (debit && (credit || namedColumns.length === 0) && areColumnsEqual(namedColumns)) {
    return { debit, credit, amount: namedColumns[0] };
  }

  // A column of kind "text" or "empty" is a candidate so that the error can name its first row.
  const candidates = [
    namedColumns,
    twoWayColumns.filter(isNumberColumn),
    findColumns(columns, "amount", ["text"]).slice(0, 1),
    columns.filter(isNumberColumn),
    findColumns(columns, "amount", ["empty"]).slice(0, 1),
  ].find((list) => list.length > 0);
  if (!candidates) throw new AppError("statement_unrecognized", "No column holds amounts");
  return chooseAmountLayout(candidates, { balance, answer });
}

/** Returns an amount layout, with the `balance`, `fee` and `tax` columns that the table has. */
export function detectMoneyColumns(columns, answer) {
  const [balance] = findColumns(columns, "balance", ["number"]);
  const [fee] = findColumns(columns, "fee", ["number"]);
  // Beside a fee, a tax is another charge. Alone, it is the VAT within the amount.
  const [tax] = fee ? findColumns(columns, "tax", ["number"]) : [];
  const balanceColumns = columns.filter((column) => matchesRole(column, "balance"));
  const otherColumns = excludeColumns(columns, [fee, tax, ...balanceColumns]);
  const layout = detectAmountLayout(otherColumns, { balance, answer });
  const isNetOfFees = !layout.debit && /\bnet/.test(layout.amount.words);
  return isNetOfFees ? { balance, ...layout } : { balance, fee, tax, ...layout };
}
