import { AppError } from "@bideworth/domain/errors";
import { MAX_STATEMENT_BYTES } from "@bideworth/domain/statements";
import chardet from "chardet";
import iconv from "iconv-lite";
import { combineStatements } from "./combineStatements.js";
import { parseCsv } from "./csv/parseCsv.js";
import { parseCamt } from "./parseCamt.js";
import { parseMt940 } from "./parseMt940.js";
import { parseOfx } from "./parseOfx.js";
import { assertRowCount } from "./statementErrors.js";

const SIGNATURE_SEARCH_LENGTH = 4096;
const ENCODING_SAMPLE_BYTES = 16_384;

// The other downloads that banks offer, by their first four bytes. Each has its own advice.
const ERROR_CODES_BY_MAGIC_NUMBER = {
  25504446: "statement_is_pdf",
  "504b0304": "statement_is_workbook",
  d0cf11e0: "statement_is_workbook",
};

// rowPattern counts the rows of a file before it is parsed.
const FORMATS = [
  { format: "ofx", signature: /<OFX[\s>]/i, rowPattern: /<STMTTRN>/gi, parseText: parseOfx },
  { format: "camt053", signature: /[<:]BkToCstmr(Stmt|AcctRpt)[\s>]/, parseText: parseCamt },
  { format: "mt940", signature: /^ *:(60[FM]|61):/m, rowPattern: /^:61:/gm, parseText: parseMt940 },
  { format: "csv", signature: /^/, parseText: parseCsv },
];

function assertSupportedFile(buffer) {
  if (buffer.length > MAX_STATEMENT_BYTES) {
    throw new AppError(
      "statement_too_large",
      `sizeBytes ${buffer.length} exceeds MAX_STATEMENT_BYTES ${MAX_STATEMENT_BYTES}`,
    );
  }
  const magicNumber = buffer.toString("hex", 0, 4);
  const errorCode = ERROR_CODES_BY_MAGIC_NUMBER[magicNumber];
  if (errorCode) throw new AppError(errorCode, `magicNumber ${magicNumber} is not a text format`);
}

/** chardet is slower than the parsers, so it reads only the bytes around the first non-ASCII one. */
function detectEncoding(buffer) {
  const start = Math.max(buffer.findIndex((byte) => byte > 0x7f) - ENCODING_SAMPLE_BYTES / 2, 0);
  return chardet.detect(buffer.subarray(start, start + ENCODING_SAMPLE_BYTES));
}

function decodeText(buffer) {
  const encoding = detectEncoding(buffer);
  if (!iconv.encodingExists(encoding)) {
    throw new AppError("statement_unrecognized", `encoding ${encoding} is not supported`);
  }
  return iconv.decode(buffer, encoding);
}

/**
 * Reads a CSV, OFX, CAMT.053 or MT940 file, or throws an AppError. Returns `{ format, accounts }`,
 * where an account is `{ currency, closingBalance, transactions }` and more (see combineStatements).
 * Money out is negative. A currency or balance that the file does not state is null.
 *
 * `options` settles what a file leaves ambiguous: the answers of importChoicesSchema, `savedAnswers`
 * (see parseCsv) and `isCardAccount`. A file that cannot be read without a missing answer throws
 * `statement_ambiguous`. Any other question is listed in the result's `openQuestions`, and until
 * that list is empty the transactions are provisional and must not be stored.
 */
export function parseStatement(bytes, options = {}) {
  const buffer = Buffer.from(bytes);
  assertSupportedFile(buffer);
  const text = decodeText(buffer).replace(/\r\n?/g, "\n");
  const start = text.slice(0, SIGNATURE_SEARCH_LENGTH);
  const { format, rowPattern, parseText } = FORMATS.find(({ signature }) => signature.test(start));
  if (rowPattern) assertRowCount(text.match(rowPattern)?.length ?? 0);
  const { statements, openQuestions = [], layoutKey = format } = parseText(text, options);
  return { format, layoutKey, openQuestions, accounts: combineStatements(statements) };
}

/** The entry point for runInWorker, which passes one argument. */
export function runParseTask({ bytes, options }) {
  return parseStatement(bytes, options);
}
