import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCamt,
  createCamtEntry,
  createMt940,
  createOfx,
  getParseError,
  parseAccount,
  parseField,
} from "../support/statementFiles.js";

const createOfxRow = (type, amount, otherFields = "") =>
  `<TRNTYPE>${type}<DTPOSTED>20260301<TRNAMT>${amount}${otherFields}`;
const CARD_OFX = createOfx([createOfxRow("DEBIT", "-6.00")], "700.00").replaceAll(
  "STMTRS>",
  "CCSTMTRS>",
);

test("an unsigned OFX card purchase is money out", () => {
  const text = createOfx([createOfxRow("FEE", "1.00"), createOfxRow("POS", "6.00")]);
  assert.deepEqual(parseField(text, "amount"), ["-1.00", "-6.00"]);
});

test("positive OFX debits beside negative credits are inverted", () => {
  const text = createOfx([createOfxRow("DEBIT", "6.00"), createOfxRow("CREDIT", "-50.00")]);
  assert.deepEqual(parseField(text, "amount"), ["-6.00", "50.00"]);
});

test("a refunded OFX fee beside a negative purchase stays money in", () => {
  const text = createOfx([createOfxRow("FEE", "1.00"), createOfxRow("POS", "-6.00")]);
  assert.deepEqual(parseField(text, "amount"), ["1.00", "-6.00"]);
});

test("an OFX amount with CURRENCY is converted at its CURRATE", () => {
  const fields = "<CURRENCY><CURRATE>1.5<CURSYM>EUR</CURRENCY>";
  assert.deepEqual(parseField(createOfx([createOfxRow("POS", "-6.00", fields)]), "amount"), [
    "-9.00",
  ]);
});

test("an OFX amount with ORIGCURRENCY is already converted", () => {
  const fields = "<ORIGCURRENCY><CURRATE>1.5<CURSYM>EUR</ORIGCURRENCY>";
  assert.deepEqual(parseField(createOfx([createOfxRow("POS", "-6.00", fields)]), "amount"), [
    "-6.00",
  ]);
});

test("an OFX balance of zero with no date is no balance", () => {
  const text = createOfx([createOfxRow("POS", "-6.00")], "0,00").replaceAll("20260331", "00000000");
  assert.equal(parseAccount(text).closingBalance, null);
});

test("the sign of an OFX card balance is open", () => {
  assert.equal(parseAccount(CARD_OFX).isBalanceSignOpen, true);
});

test("a saved balanceSign makes a positive OFX card balance a debt", () => {
  const savedAnswers = { ofx: { balanceSign: "owed" } };
  assert.equal(parseAccount(CARD_OFX, { savedAnswers }).closingBalance, "-700.00");
});

test("a CAMT entry in another currency than its account is named", () => {
  const entry = createCamtEntry({ amount: "5.00" }).replace("CHF", "SEK");
  assert.equal(getParseError(createCamt([entry])).details.field, "currency");
});

test("a pending CAMT entry with no date takes the date of the statement", () => {
  const entry = createCamtEntry({ amount: "5.00", status: "PDNG" }).replace(
    /<BookgDt>.*<\/ValDt>/,
    "",
  );
  assert.deepEqual(parseField(createCamt([entry]), "date"), ["2026-03-31"]);
});

test("the currency XXX is no currency", () => {
  const text = createCamt([createCamtEntry({ amount: "5.00" })]).replaceAll("CHF", "XXX");
  assert.equal(parseAccount(text).currency, null);
});

test("an MT940 closing balance with no currency takes that of the opening balance", () => {
  assert.equal(parseAccount(createMt940([]).replace("EUR90", "90")).currency, "EUR");
});
