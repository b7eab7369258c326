// Chooses between columns that headers cannot tell apart: by their content, or by asking.
import { createAmbiguityError } from "../statementErrors.js";
import { convertToAmount, splitAmountCell } from "./amountCells.js";
import { countBalanceSteps } from "./balances.js";

const EXAMPLE_COUNT = 3;
const MAX_LABEL_LENGTH = 60;

export function areColumnsEqual(columns) {
  return new Set(columns.map(({ cells }) => cells.join("\n"))).size <= 1;
}

function askForColumn(type, candidates, answer) {
  const answeredColumn = candidates.find(({ index }) => index === answer);
  if (answeredColumn) return answeredColumn;
  if (areColumnsEqual(candidates)) return candidates[0];
  throw createAmbiguityError({
    type,
    options: candidates.map(({ index, label, values }) => ({
      value: index,
      header: label.slice(0, MAX_LABEL_LENGTH),
      examples: values.slice(0, EXAMPLE_COUNT).map((value) => value.slice(0, MAX_LABEL_LENGTH)),
    })),
  });
}

export function chooseDateColumn(candidates, answer) {
  return askForColumn("dateColumn", candidates, answer);
}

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

function createLayout(column, columns) {
  const credit = findComplement(column, columns);
  return credit ? { debit: column, credit } : { amount: column };
}

function explainsBalance({ amount, debit, credit }, balance) {
  if ([amount, debit, credit].includes(balance)) return false;
  const rows = balance.numbers.map((number, index) => ({
    balance: number,
    amount: amount?.numbers[index] ?? credit.numbers[index] - Math.abs(debit.numbers[index]),
  }));
  return countBalanceSteps(rows) * 2 > rows.length - 1;
}

/**
 * Returns `{ amount }` or `{ debit, credit }`, and `balance` when a column turns out to be the
 * running balance. answer is the index of the column that holds the amount of a purchase.
 */
export function chooseAmountColumns(candidates, { balance, answer }) {
  const moneyColumns = candidates.filter((column) => !isReferenceColumn(column));
  const columns = (moneyColumns.length > 0 ? moneyColumns : candidates).map(addNumbers);
  if (columns.length === 1) return { amount: columns[0] };

  const balanceColumns = balance ? [addNumbers(balance)] : columns;
  const provenLayouts = columns
    .map((column) => createLayout(column, columns))
    .map((layout) => ({
      ...layout,
      balance: balanceColumns.findLast((column) => explainsBalance(layout, column)),
    }))
    .filter((layout) => layout.balance);
  if (provenLayouts.length === 1) return provenLayouts[0];
  return createLayout(askForColumn("amountColumn", columns, answer), columns);
}
