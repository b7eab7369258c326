import Big from "big.js";
import { countItems } from "../collections.js";
import { createRowError } from "../statementErrors.js";
import { formatAmount, negateAmount } from "../statementValues.js";
import {
  chooseDecimalSeparator,
  convertToAmount,
  isBlankAmount,
  splitAmountCell,
} from "./amountCells.js";
import { parseDirection } from "./cellVocabulary.js";

/** Returns splitAmountCell's result for each money column of a row, or null for a blank cell. */
function splitMoneyCells({ cells, rowNumber }, indexes) {
  const splitCell = (index, field) => {
    if (index === undefined) return null;
    const cell = cells[index] ?? "";
    if (isBlankAmount(cell)) return null;
    const number = splitAmountCell(cell);
    if (!number) throw createRowError({ rowNumber, field, text: cell });
    return number;
  };
  return {
    amount: splitCell(indexes.amount, "amount"),
    debit: splitCell(indexes.debit, "amount"),
    credit: splitCell(indexes.credit, "amount"),
    fee: splitCell(indexes.fee, "amount"),
    tax: splitCell(indexes.tax, "amount"),
    // Banks put words such as "Pending" in the balance column.
    balance: /\d/.test(cells[indexes.balance] ?? "") ? splitCell(indexes.balance, "balance") : null,
  };
}

function listNumbers(numbersByRow) {
  const allNumbers = [];
  for (const numbers of numbersByRow) {
    for (const role in numbers) if (numbers[role]) allNumbers.push(numbers[role]);
  }
  return allNumbers;
}

/** Either amount can be null. */
function addAmounts(first, second) {
  return first && second ? formatAmount(Big(first).plus(second)) : (first ?? second);
}

/** Returns how the file as a whole shows the direction of money. */
function detectSignStyle(rows, numbersByRow, indexes) {
  const directionCells = rows.map(({ cells }) => cells[indexes.direction] ?? "");
  const countNumbers = (role, predicate) =>
    countItems(numbersByRow, (numbers) => numbers[role] && predicate(numbers[role]));
  const isNegative = (number) => number.isNegative;
  const isPositive = (number) => !number.isNegative && /[1-9]/.test(number.digits);
  const isUnsigned = countNumbers("amount", isNegative) === 0;
  const hasMarks = countNumbers("amount", ({ mark }) => mark) > 0;
  return {
    // Some banks write a whole column with minus signs. A cell with the other sign is a reversal.
    hasNegativeCredits: countNumbers("credit", isNegative) > countNumbers("credit", isPositive),
    hasNegativeDebits: countNumbers("debit", isNegative) > countNumbers("debit", isPositive),
    usesDirectionColumn: isUnsigned && indexes.direction !== undefined,
    // Card statements mark credits with CR or a plus sign, and leave purchases bare.
    marksOnlyCredits: isUnsigned && hasMarks,
    blankDirection: directionCells.every((cell) => /^(CR)?$/i.test(cell)) ? "debit" : null,
    hasMarks,
  };
}

function readSignedAmount({ cells, rowNumber }, numbers, { indexes, style, convertNumber }) {
  if (numbers.debit || numbers.credit) {
    const readColumn = (number, isNegated) =>
      number && (isNegated ? negateAmount(convertNumber(number)) : convertNumber(number));
    const debit = readColumn(numbers.debit, !style.hasNegativeDebits);
    const credit = readColumn(numbers.credit, style.hasNegativeCredits);
    return addAmounts(debit, credit);
  }

  if (!numbers.amount) throw createRowError({ rowNumber, field: "amount" });
  const amount = convertNumber(numbers.amount);
  if (style.usesDirectionColumn) {
    const text = cells[indexes.direction] ?? "";
    const direction = text === "" ? style.blankDirection : parseDirection(text);
    if (!direction) throw createRowError({ rowNumber, field: "direction", text });
    return direction === "debit" ? negateAmount(amount) : amount;
  }
  return style.marksOnlyCredits && !numbers.amount.mark ? negateAmount(amount) : amount;
}

/**
 * Reads the money columns under one number format. Returns `values`, which holds
 * `{ amount, fee, isNegatedCredit, balance, currency }` for each of rows, with the `decimalSeparator`
 * and `hasExplicitDirection`, which is false when only a sign says which way money moved.
 */
export function readAmounts(rows, indexes, { currency, decimalSeparatorAnswer }) {
  const numbersByRow = rows.map((row) => splitMoneyCells(row, indexes));
  const decimalSeparator = chooseDecimalSeparator(listNumbers(numbersByRow), {
    currency,
    answer: decimalSeparatorAnswer,
  });
  const style = detectSignStyle(rows, numbersByRow, indexes);

  const values = rows.map((row, index) => {
    const numbers = numbersByRow[index];
    const convertNumber = (number) => {
      const amount = number && convertToAmount(number, decimalSeparator);
      if (amount || !number) return amount;
      throw createRowError({ rowNumber: row.rowNumber, field: "amount", text: number.digits });
    };
    return {
      amount: readSignedAmount(row, numbers, { indexes, style, convertNumber }),
      fee: addAmounts(convertNumber(numbers.fee), convertNumber(numbers.tax)),
      isNegatedCredit: style.hasNegativeCredits && numbers.credit?.isNegative,
      balance: convertNumber(numbers.balance),
      currency: (numbers.debit ?? numbers.credit ?? numbers.amount).currency,
    };
  });
  const hasExplicitDirection =
    indexes.debit !== undefined || style.usesDirectionColumn || style.hasMarks;
  return { values, decimalSeparator, hasExplicitDirection };
}
