import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from "@bideworth/domain/statements";
import {
  createCamt,
  createCamtEntry,
  createMt940,
  createOfx,
  getParseError,
} from "../support/statementFiles.js";

const HEADER = "Date,Description,Amount\n";
const ROW = "2026-03-01,Shop,-1.00\n";

for (const [name, input, expectedCode] of [
  ["an empty file", "", "statement_unrecognized"],
  ["a letter", "Dear customer,\nthank you.", "statement_unrecognized"],
  ["a list of contacts", "Name,Phone\nAna,5550123", "statement_unrecognized"],
  ["a PDF", "%PDF-1.7", "statement_is_pdf"],
  ["a workbook", "PK\x03\x04", "statement_is_workbook"],
  ["an OFX investment statement", "<OFX><INVSTMTRS></OFX>", "statement_is_investment"],
  ["a header alone", HEADER, "statement_empty"],
  ["a file over 20 MB", Buffer.alloc(MAX_STATEMENT_BYTES + 1), "statement_too_large"],
  ["200,001 rows", HEADER + ROW.repeat(MAX_STATEMENT_ROWS + 1), "statement_too_many_rows"],
  ["a cut-off OFX file", createOfx([]).slice(0, -20), "statement_truncated"],
  ["a cut-off CAMT file", createCamt([]).slice(0, -20), "statement_truncated"],
  ["a cut-off MT940 file", createMt940([]).split(":62F:")[0], "statement_truncated"],
]) {
  test(`${name} is refused with ${expectedCode}`, () => {
    assert.equal(getParseError(input).code, expectedCode);
  });
}

function getRowProblem(text) {
  const { rowNumber, field } = getParseError(text).details;
  return { rowNumber, field };
}

for (const [name, row, field] of [
  ["a date that does not exist", "2026-02-30,Shop,-1.00", "date"],
  ["a missing date", ",Shop,-1.00", "date"],
  ["a word for an amount", "2026-03-01,Shop,ten", "amount"],
  ["a missing amount", "2026-03-01,Shop", "amount"],
  ["an amount of 20 digits", "2026-03-01,Shop,-12345678901234567890", "amount"],
  ["an unquoted group separator", "2026-03-01,Shop,-1,200.00", "syntax"],
  ["an unclosed quote", '2026-03-01,"Shop,-1.00', "syntax"],
  ["another delimiter", "2026-03-01;Shop;-1.00", "date"],
  ["neither a date nor an amount", "yesterday,Shop,ten", "date"],
]) {
  test(`a CSV row with ${name} is named`, () => {
    assert.deepEqual(getRowProblem(`${HEADER}${ROW}${row}\n${ROW}`), { rowNumber: 3, field });
  });
}

test("an unquoted delimiter that moves a debit into the credit column is named", () => {
  const text = "Date,Text,Debit,Credit\n2026-03-01,A,1.00,\n2026-03-02,Smith, Jones,2.00,";
  assert.deepEqual(getRowProblem(text), { rowNumber: 3, field: "amount" });
});

test("a month-first date in a day-first file is named", () => {
  const text = `${HEADER}13/01/2026,A,-1\n14/01/2026,B,-1\n01/15/2026,C,-1`;
  assert.deepEqual(getRowProblem(text), { rowNumber: 4, field: "date" });
});

test("an OFX transaction with no amount is named by its line", () => {
  const text = createOfx(["<DTPOSTED>20260301"]);
  assert.deepEqual(getRowProblem(text), { rowNumber: 5, field: "amount" });
});

test("a CAMT entry with a bad amount is named by its line", () => {
  const text = createCamt([createCamtEntry({ amount: "ten" })]);
  assert.deepEqual(getRowProblem(text), { rowNumber: 3, field: "amount" });
});

test("a malformed MT940 entry is named by its line", () => {
  assert.deepEqual(getRowProblem(createMt940([":61:March"])), { rowNumber: 5, field: "syntax" });
});
