import { AppError } from "@bideworth/domain/errors";
import { MAX_STATEMENT_ROWS } from "@bideworth/domain/statements";
import Papa from "papaparse";
import { countItems, findMaxItem, listGroups } from "../collections.js";
import { assertRowCount, createRowError } from "../statementErrors.js";
import { isAmountCell, splitCurrency } from "./amountCells.js";
import { isDateCell } from "./dateCells.js";
import { getHeaderRank } from "./headerVocabulary.js";
import { normalizeWords } from "./words.js";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 32_768;
const MAX_PREAMBLE_ROWS = 80;
const MAX_COLUMNS = 200;

/** Removes the marks that make a spreadsheet keep a cell as text: '0123 and ="0123". */
function cleanCell(cell) {
  const text = cell.trim();
  if (text.startsWith("'")) return text.replace(/^'|'$/g, "").trim();
  return text.startsWith('="') ? text.slice(2, -1) : text;
}

/** A spreadsheet that expects another delimiter saves each line as one quoted cell. */
function unquoteWholeLines(text) {
  return text.replace(/^"((?:[^"\n]|""){1,5000})"$/gm, (_, line) => line.replaceAll('""', '"'));
}

/** Returns at most maxRowCount non-empty rows, each `{ cells, rowNumber, hasOpenQuote }`. */
function splitRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  // Papa Parse takes a quote as text when a space comes before it.
  Papa.parse(text.replace(new RegExp(`([${delimiter}]) {1,40}"`, "g"), '$1"'), {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.slice(0, MAX_COLUMNS).map(cleanCell);
      const hasOpenQuote = errors.some(
        ({ code }) => code === "MissingQuotes" || data.some((cell) => cell.includes("\n")),
      );
      if (cells.some(Boolean)) rows.push({ cells, rowNumber, hasOpenQuote });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

export function getHeaderWords(cell) {
  return normalizeWords(splitCurrency(cell).label.replace(/#$/, " number"));
}

function isKnownHeader({ cells }) {
  const words = cells.map(getHeaderWords);
  const findIndex = (roles) =>
    words.findIndex((text) => roles.some((role) => getHeaderRank(role, text) >= 0));
  return (
    countItems(cells, Boolean) > 1 &&
    findIndex(["date", "bookingDate"]) >= 0 &&
    findIndex(["amount", "debit", "credit"]) >= 0 &&
    !cells.some((cell) => isDateCell(cell) || isAmountCell(cell))
  );
}

export function hasDateAndAmount({ cells }) {
  return cells.some(isDateCell) && cells.some((cell) => isAmountCell(cell) && !isDateCell(cell));
}

function getTableScore(rows) {
  const header = rows.find(isKnownHeader);
  return countItems(rows, hasDateAndAmount) + (header ? countItems(header.cells, Boolean) : 0);
}

/** Returns the delimiter that splits text into a table of dates and amounts, or null. */
function detectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map(
    (delimiter) => ({
      delimiter,
      score: getTableScore(splitRows(sample, delimiter, MAX_PREAMBLE_ROWS)),
    }),
  );
  const best = findMaxItem(candidates, ({ score }) => score);
  return best?.score > 0 ? best.delimiter : null;
}

/** Returns the index of the first row of the table, and whether that row is a header. */
function findTableStart(rows) {
  // A summary above the table can have a header of its own, but a narrower one.
  const header = findMaxItem(rows.filter(isKnownHeader), ({ cells }) => countItems(cells, Boolean));
  if (header) return { startIndex: rows.indexOf(header), hasHeader: true };

  const rowsByWidth = listGroups(rows.filter(hasDateAndAmount), ({ cells }) => cells.length);
  const [firstRow] = findMaxItem(rowsByWidth, (group) => group.length);
  const index = rows.indexOf(firstRow);
  const previousCells = rows[index - 1]?.cells.filter(Boolean) ?? [];
  const hasHeader =
    previousCells.length >= countItems(firstRow.cells, Boolean) &&
    !previousCells.some((cell) => isDateCell(cell) || isAmountCell(cell));
  return { startIndex: hasHeader ? index - 1 : index, hasHeader };
}

/** Splits CSV text into `{ preambleRows, header, rows }`. header is empty when the file has none. */
export function readTable(fileText) {
  const text = unquoteWholeLines(fileText);
  const delimiter = detectDelimiter(text);
  if (!delimiter) {
    throw new AppError("statement_unrecognized", "No delimiter gives columns of dates and amounts");
  }
  const maxOtherRowCount = 2 * MAX_PREAMBLE_ROWS;
  const rows = splitRows(text, delimiter, MAX_STATEMENT_ROWS + maxOtherRowCount + 1);
  assertRowCount(rows.length - maxOtherRowCount);

  // An unclosed quote takes in the rows after it.
  const brokenRow = rows.find(({ hasOpenQuote }) => hasOpenQuote);
  if (brokenRow) {
    const { rowNumber, cells } = brokenRow;
    throw createRowError({ rowNumber, field: "syntax", text: cells.join(delimiter) });
  }

  const { startIndex, hasHeader } = findTableStart(rows.slice(0, MAX_PREAMBLE_ROWS));
  const header = hasHeader ? rows[startIndex].cells : [];
  const isHeader = ({ cells }) => hasHeader && header.every((cell, index) => cell === cells[index]);
  return {
    preambleRows: rows.slice(0, startIndex),
    header,
    rows: rows.slice(startIndex).filter((row) => !isHeader(row)),
  };
}
