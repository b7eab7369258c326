// From this stage on, a row is
// { identifier, currency, rowNumber, date, status, merchant, description,
//   amount, fee, balance, direction, isNegatedCredit }
// `identifier` names the account, `balance` is the running balance, and `direction` is "debit" or
// "credit" when a column states it. `isNegatedCredit` marks a credit written with a minus sign.
import { createRowError } from "../statementErrors.js";
import { describeTransaction } from "../statementValues.js";
import { splitByAccountNumber } from "./accountGroups.js";
import { parseCurrency } from "./amountCells.js";
import { parseDirection } from "./cellVocabulary.js";
import { readAmounts } from "./readAmounts.js";
import { findNoteCurrency, findNoteIban } from "./readNotes.js";

function readCurrencyCell({ cells, rowNumber }, indexes) {
  const text = cells[indexes.currency];
  if (!text) return null;
  const currency = parseCurrency(text);
  if (!currency) throw createRowError({ rowNumber, field: "currency", text });
  return currency;
}

function describeRow({ cells }, indexes, amount) {
  const [partyIndex, otherPartyIndex] = amount.startsWith("-")
    ? [indexes.payee, indexes.payer]
    : [indexes.payer, indexes.payee];
  // A file with only a payee column names the counterparty there in both directions.
  const party = cells[indexes.counterparty] || cells[partyIndex ?? otherPartyIndex];
  const texts = [party, cells[indexes.description], cells[indexes.memo]];
  return describeTransaction(texts.some(Boolean) ? texts : [cells[indexes.fallbackDescription]]);
}

/** Returns `{ rows, decimalSeparator, hasExplicitDirection }`. See readAmounts for the last two. */
export function readTransactions(transactionRows, { table, layout, options }) {
  const { indexes, headerCurrency, accountNumberIndexes } = layout;
  const currencies = transactionRows.map((row) => readCurrencyCell(row, indexes));
  const columnCurrency = currencies.find(Boolean) ?? headerCurrency;
  const noteCurrency = findNoteCurrency(table.preambleRows);
  const { values, decimalSeparator, hasExplicitDirection } = readAmounts(transactionRows, indexes, {
    currency: columnCurrency ?? noteCurrency,
    decimalSeparatorAnswer: options.decimalSeparator,
  });
  const symbolCurrency = values.find(({ currency }) => currency)?.currency;
  const fileCurrency = columnCurrency ?? symbolCurrency ?? noteCurrency;
  const iban = findNoteIban(table.preambleRows);

  const rows = transactionRows.map((row, index) => {
    const { amount, fee, isNegatedCredit, balance, currency } = values[index];
    const { merchant, description } = describeRow(row, indexes, amount);
    return {
      identifier: row.cells[indexes.account] ?? iban,
      currency: currencies[index] ?? currency ?? fileCurrency,
      rowNumber: row.rowNumber,
      date: row.date,
      status: row.status,
      merchant,
      description,
      amount,
      fee,
      balance,
      direction: row.cells[indexes.direction] && parseDirection(row.cells[indexes.direction]),
      isNegatedCredit,
    };
  });
  const numberColumns = accountNumberIndexes.map((index) =>
    transactionRows.map(({ cells }) => cells[index]),
  );
  return {
    rows: splitByAccountNumber(rows, numberColumns),
    decimalSeparator,
    hasExplicitDirection,
  };
}
