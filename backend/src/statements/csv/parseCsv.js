// The CSV pipeline. Each stage is a function of the results before it:
//
// 1. readTable, expandTransfers  text → preamble, header and rows of cells
// 2. detectColumns               the role of each column
// 3. classifyRows                dated transaction rows, and notes such as totals and footers
// 4. readTransactions            cells → amounts as written, currencies and descriptions
// 5. applySigns, applyFees       money out becomes negative and includes its fee
// 6. createStatement             one per account, with its opening and closing balance
//
// A stage that cannot continue without an answer throws `statement_ambiguous`. One that can
// continue with a provisional reading returns a `question` beside its result.
import { createHash } from "node:crypto";
import { assertRowCount } from "../statementErrors.js";
import { groupByAccount } from "./accountGroups.js";
import { classifyRows } from "./classifyRows.js";
import { createStatement } from "./createStatement.js";
import { detectColumns } from "./detectColumns.js";
import { expandTransfers } from "./expandTransfers.js";
import { findNoteBalances } from "./readNotes.js";
import { getHeaderWords, readTable } from "./readTable.js";
import { readTransactions } from "./readTransactions.js";
import { applyFees, applySigns } from "./signs.js";

function readStatements(table, options) {
  if (table.rows.length === 0) return { statements: [] };
  const layout = detectColumns(table, options);
  const classified = classifyRows(table, layout, options);
  assertRowCount(classified.transactionRows.length);
  const written = readTransactions(classified.transactionRows, { table, layout, options });
  const signed = applySigns(written, options);
  const net = applyFees(signed.rows, options);

  const accountGroups = groupByAccount(net.rows);
  const noteFormat = {
    balanceIndex: layout.indexes.balance,
    dateOrder: classified.dateOrder,
    decimalSeparator: written.decimalSeparator,
  };
  const balanceOptions = {
    // Notes do not say which of several accounts they describe.
    noteBalances:
      accountGroups.length === 1 ? findNoteBalances(classified.noteRows, noteFormat) : {},
    isInverted: signed.isInverted,
    balanceSignAnswer: options.balanceSign,
  };
  return {
    statements: accountGroups.map((rows) => createStatement(rows, balanceOptions)),
    openQuestions: [classified.question, signed.question, net.question].filter(Boolean),
  };
}

/**
 * `layoutKey` is equal for files with the same header. `savedAnswers` maps a layoutKey to earlier
 * answers, so that an answer about one kind of export is never applied to another.
 */
export function parseCsv(text, { savedAnswers, ...options }) {
  const table = expandTransfers(readTable(text));
  const headerText = table.header.map(getHeaderWords).join();
  const layoutKey = createHash("sha256").update(headerText).digest("hex");
  return { layoutKey, ...readStatements(table, { ...savedAnswers?.[layoutKey], ...options }) };
}
