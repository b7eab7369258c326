import { AppError } from "@bideworth/domain/errors";
import { MAX_STATEMENT_ROWS } from "@bideworth/domain/statements";

const MAX_EXCERPT_LENGTH = 60;

/** rowNumber counts from 1: the spreadsheet row of a CSV file, or the line of any other file. */
export function createRowError({ rowNumber, field, text = "" }) {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, " ");
  return new AppError(
    "statement_row_unreadable",
    `Row ${rowNumber} has unreadable ${field} "${excerpt}"`,
    { rowNumber, field, excerpt },
  );
}

/** question is `{ type, options }`, and its type names the option of parseStatement that answers it. */
export function createAmbiguityError(question) {
  const values = question.options.map((option) => JSON.stringify(option.value)).join(" or ");
  const subject = question.example ? `Value "${question.example}"` : "The statement";
  return new AppError(
    "statement_ambiguous",
    `${subject} is ambiguous: set ${question.type} to ${values}`,
    { question },
  );
}

export function createTruncationError(missingPart) {
  return new AppError("statement_truncated", `The statement ends before ${missingPart}`);
}

export function assertRowCount(rowCount) {
  if (rowCount <= MAX_STATEMENT_ROWS) return;
  throw new AppError(
    "statement_too_many_rows",
    `rowCount ${rowCount} exceeds MAX_STATEMENT_ROWS ${MAX_STATEMENT_ROWS}`,
  );
}
