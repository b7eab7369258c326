// Money transfer services list both sides of a transfer in one row: a source amount in one currency
// and a target amount in another. This rewrites such a table with one row per balance that moved.
import { createRowError } from "../statementErrors.js";
import { getHeaderWords } from "./readTable.js";

const HEADER_PATTERNS = {
  status: /^status$/,
  direction: /^direction$/,
  startDate: /^created/,
  endDate: /^(finished|completed)/,
  sourceName: /^source name/,
  sourceAmount: /^source amount/,
  sourceFee: /^source fee amount/,
  sourceCurrency: /^source currency/,
  targetName: /^target name/,
  targetAmount: /^target amount/,
  targetCurrency: /^target currency/,
  reference: /^reference$/,
};
const REQUIRED_FIELDS = ["direction", "sourceAmount", "targetAmount"];
const EXPANDED_HEADER = "Status,Completed,Started,Reference,Name,Debit,Credit,Currency".split(",");

function expandRow({ cells, rowNumber }, indexes) {
  const getCell = (field) => cells[indexes[field]] ?? "";
  const createRow = (movementCells) => ({
    rowNumber,
    cells: [...["status", "endDate", "startDate", "reference"].map(getCell), ...movementCells],
  });
  const createDebit = (name, amount) => createRow([name, amount, "", getCell("sourceCurrency")]);

  const debits = [createDebit(getCell("targetName"), getCell("sourceAmount"))];
  // The source amount is what was left after the fee.
  if (/[1-9]/.test(getCell("sourceFee"))) debits.push(createDebit("Fee", getCell("sourceFee")));
  const credit = createRow([
    getCell("sourceName"),
    "",
    getCell("targetAmount"),
    getCell("targetCurrency"),
  ]);

  const direction = getCell("direction").toUpperCase();
  if (direction === "IN") return [credit];
  if (direction === "OUT") return debits;
  if (direction === "NEUTRAL") return [...debits, credit];
  throw createRowError({ rowNumber, field: "direction", text: getCell("direction") });
}

/** Returns table itself unless it lists two-sided transfers. */
export function expandTransfers(table) {
  const words = table.header.map(getHeaderWords);
  const indexes = Object.fromEntries(
    Object.entries(HEADER_PATTERNS).map(([field, pattern]) => [
      field,
      words.findIndex((text) => pattern.test(text)),
    ]),
  );
  if (REQUIRED_FIELDS.some((field) => indexes[field] < 0)) return table;
  const rows = table.rows.flatMap((row) => expandRow(row, indexes));
  return { ...table, header: EXPANDED_HEADER, rows };
}
