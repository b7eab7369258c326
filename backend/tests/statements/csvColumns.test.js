import assert from "node:assert/strict";
import { test } from "node:test";
import { getParseError, parseAccount, parseField, parseText } from "../support/statementFiles.js";

// More rows than detectColumns samples. RARE_ROW_INDEX is outside the sample.
const LONG_ROW_COUNT = 600;
const RARE_ROW_INDEX = 330;

function createLongCsv(header, createRow) {
  return [header, ...Array.from({ length: LONG_ROW_COUNT }, (_, index) => createRow(index))].join(
    "\n",
  );
}

function listAccountFields(text, field) {
  return parseText(text).accounts.map((account) => account[field]);
}

test("the running balance of a long file with no header is found", () => {
  const text = createLongCsv("", (index) => `2026-03-01,Shop,-2.00,${2000 - 2 * index}.00`);
  assert.equal(parseAccount(text).closingBalance, "802.00");
});

test("one CR mark in a long file is a credit", () => {
  const text = createLongCsv(
    "Date,Description,Amount,",
    (index) => `2026-03-01,Shop,1.00,${index === RARE_ROW_INDEX ? "CR" : ""}`,
  );
  assert.equal(parseField(text, "amount", { purchaseSign: "positive" })[RARE_ROW_INDEX], "1.00");
});

test("one fee in a long file is charged", () => {
  const text = createLongCsv(
    "Date,Description,Amount,Fee",
    (index) => `2026-03-01,Shop,-1.00,${index === RARE_ROW_INDEX ? "5.00" : ""}`,
  );
  assert.equal(parseField(text, "amount", { feeMode: "separate" })[RARE_ROW_INDEX], "-6.00");
});

test("account numbers with running balances of their own are separate accounts", () => {
  const text = `Date,Description,Amount,Balance,Account Number
2026-03-01,Shop,-10.00,90.00,11111111
2026-03-04,Cafe,-5.00,85.00,11111111
2026-03-02,Transfer,-100.00,900.00,22222222
2026-03-05,Interest,1.00,901.00,22222222`;
  assert.deepEqual(listAccountFields(text, "closingBalance"), ["85.00", "901.00"]);
});

test("account numbers under one running balance are counterparties", () => {
  const text = `Date,Description,Amount,Balance,Account Number
2026-03-01,Shop,-10.00,90.00,11111111
2026-03-02,Shop,-5.00,85.00,11111111
2026-03-03,Cafe,-1.00,84.00,22222222`;
  assert.deepEqual(listAccountFields(text, "closingBalance"), ["84.00"]);
});

test("a billed amount is not in the currency of the purchase", () => {
  const text = `Date,Details,Transaction Amount,Transaction Currency,Billing Amount
2026-03-01,Cafe,-3.10,EUR,-12.50`;
  assert.equal(parseAccount(text).currency, null);
});

test("a currency that only a foreign purchase has is not the account's", () => {
  const text = "Date,Details,Amount,Currency\n2026-03-01,Cafe,-3.10,USD\n2026-03-02,Shop,-4.00,";
  assert.deepEqual(listAccountFields(text, "currency"), [null]);
});

test("amounts in two currencies beside debit and credit columns are a question", () => {
  const text = "Datum;Bedrag;Credit;Debet;Munt;Bedrag in EUR\n2026-03-02;-11,00;;-11,00;USD;-10,00";
  assert.equal(getParseError(text).details.question.type, "amountColumn");
});

test("a balance before each row is not the closing balance", () => {
  const text = "Datum;Saldo voor mutatie;Bedrag\n2026-03-01;100,00;-5,00";
  assert.equal(parseAccount(text).closingBalance, null);
});

test("rows sorted by description keep their closing balance", () => {
  const text = `Date,Description,Amount,Balance
2026-03-01,Bakery,-5.00,85.00
2026-03-01,Cinema,-20.00,65.00
2026-03-01,Taxi,-10.00,90.00`;
  assert.equal(parseAccount(text).closingBalance, "65.00");
});

test("a payment with the reference Final balance is a transaction", () => {
  const text =
    "Date,Counter Party,Reference,Amount\n2026-03-02,Oak Builders,Final balance,-4000.00";
  assert.deepEqual(parseField(text, "amount"), ["-4000.00"]);
});

test("free text under Info does not void its row", () => {
  const text = "Date;Info;Amount\n2026-03-01;Hotel fee for a cancelled booking;-10.00";
  assert.deepEqual(parseField(text, "amount"), ["-10.00"]);
});

test("a row whose direction is Memo moves no money", () => {
  const text = `Date,Name,Net,Balance Impact
2026-03-01,Shop,-9.00,Memo
2026-03-02,Shop,-9.00,Debit
2026-03-03,Acme,20.00,Credit`;
  assert.deepEqual(parseField(text, "amount"), ["-9.00", "20.00"]);
});

test("unsigned amounts that move the balance both ways are refused", () => {
  const text = `Date,Description,Amount,Balance
2026-03-01,Shop,10.00,90.00
2026-03-02,Acme,100.00,190.00
2026-03-03,Cafe,5.00,185.00`;
  assert.equal(getParseError(text, { purchaseSign: "positive" }).details.field, "direction");
});

test("an unnamed column of cheque numbers is not the amount", () => {
  const text = "12/14/2026,-1450.00,*,1042,CHECK\n12/15/2026,-3.80,*,,Cafe";
  assert.deepEqual(parseField(text, "amount"), ["-1450.00", "-3.80"]);
});
