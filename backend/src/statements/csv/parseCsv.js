import { createHash } from "node:crypto";
import { describeTransaction, negateAmount } from "../statementValues.js";
import { assertRowCount, createRowError } from "../statementErrors.js";
import { groupByAccount, splitByAccountNumber } from "./accountGroups.js";
import { parseCurrency } from "./amountCells.js";
import { getBalances, inferBalanceSign } from "./balances.js";
import { classifyRows } from "./classifyRows.js";
import { detectColumns } from "./detectColumns.js";
import { expandTransfers } from "./expandTransfers.js";
import { readAmounts } from "./readAmounts.js";
import { findNoteBalances, findNoteCurrency, findNoteIban } from "./readNotes.js";
import { getHeaderWords, readTable } from "./readTable.js";
import { applyCreditSign, applyFees, applyPurchaseSign, parseDirection } from "./signs.js";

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

/** Returns the table's transactions as written, and the balances that its notes state. */
function readRows(table, answers) {
  const layout = detectColumns(table, answers);
  const { indexes } = layout;
  const { transactionRows, noteRows, dateOrder } = classifyRows(table, layout, answers.dateOrder);
  assertRowCount(transactionRows.length);
  const currencies = transactionRows.map((row) => readCurrencyCell(row, indexes));
  const statedCurrency = currencies.find(Boolean) ?? layout.headerCurrency;
  const noteCurrency = findNoteCurrency(table.preambleRows);
  const { values, decimalSeparator, hasExplicitDirection } = readAmounts(transactionRows, indexes, {
    currency: statedCurrency ?? noteCurrency,
    decimalSeparatorAnswer: answers.decimalSeparator,
  });
  const fileCurrency =
    statedCurrency ?? values.find(({ currency }) => currency)?.currency ?? noteCurrency;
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
      direction: row.cells[indexes.direction] && parseDirection(row.cells[indexes.direction]),
      amount,
      fee,
      isNegatedCredit,
      balance,
      merchant,
      description,
    };
  });
  const noteBalances = findNoteBalances(noteRows, { indexes, dateOrder, decimalSeparator });
  const numberColumns = layout.accountNumberIndexes.map((index) =>
    transactionRows.map(({ cells }) => cells[index]),
  );
  return { rows: splitByAccountNumber(rows, numberColumns), noteBalances, hasExplicitDirection };
}

const listBookedRows = (rows) => rows.filter(({ status }) => status === "booked");

/** A lender can sign a whole statement from its own side: the debt positive, a repayment negative. */
function applyLenderSigns(rows, balanceSignAnswer) {
  if (balanceSignAnswer !== "owed" || inferBalanceSign(listBookedRows(rows)) !== "credit")
    return rows;
  return rows.map((row) => ({ ...row, amount: negateAmount(row.amount) }));
}

function createStatement(accountRows, { noteBalances, isInverted, balanceSignAnswer }) {
  const rows = applyLenderSigns(accountRows, balanceSignAnswer);
  const bookedRows = listBookedRows(rows);
  const balanceSign = inferBalanceSign(bookedRows) ?? (isInverted ? "owed" : balanceSignAnswer);
  return {
    identifier: rows[0].identifier,
    currency: rows[0].currency,
    ...getBalances(bookedRows, noteBalances, balanceSign),
    isBalanceSignOpen: !balanceSignAnswer && balanceSign !== "owed",
    transactions: rows.map(({ date, amount, merchant, description, status }) => ({
      date,
      amount,
      merchant,
      description,
      status,
    })),
  };
}

function readStatements(table, answers) {
  if (table.rows.length === 0) return { statements: [] };
  const { rows, noteBalances, hasExplicitDirection } = readRows(table, answers);
  const signed = hasExplicitDirection
    ? applyCreditSign(rows, answers.creditSign)
    : applyPurchaseSign(rows, answers.purchaseSign);
  const net = applyFees(signed.rows, answers.feeMode);
  const groups = groupByAccount(net.rows);
  const balanceOptions = {
    // Notes do not say which of several accounts they describe.
    noteBalances: groups.length === 1 ? noteBalances : {},
    isInverted: signed.isInverted,
    balanceSignAnswer: answers.balanceSign,
  };
  return {
    statements: groups.map((group) => createStatement(group, balanceOptions)),
    openQuestions: [signed.question, net.question].filter(Boolean),
  };
}

/**
 * `layoutKey` is equal for files with the same header. `savedAnswers` maps a layoutKey to earlier
 * answers, so that an answer about one kind of export is never applied to another.
 */
export function parseCsv(text, { savedAnswers, ...answers }) {
  const table = expandTransfers(readTable(text));
  const headerText = table.header.map(getHeaderWords).join();
  const layoutKey = createHash("sha256").update(headerText).digest("hex");
  return { layoutKey, ...readStatements(table, { ...savedAnswers?.[layoutKey], ...answers }) };
}
