import assert from "node:assert/strict";
import { test } from "node:test";
import { getParseError, parseAccount, parseField, parseText } from "../support/statementFiles.js";

const createCsv = (...rows) => ["Date;Description;Amount", ...rows].join("\n");
const listOpenQuestionTypes = (text, options) =>
  parseText(text, options).openQuestions.map(({ type }) => type);

test("a date that reads both ways is a question with both readings", () => {
  assert.deepEqual(getParseError(createCsv("01/02/2026;Shop;-1.00")).details.question, {
    type: "dateOrder",
    example: "01/02/2026",
    options: [
      { value: "day_first", date: "2026-02-01" },
      { value: "month_first", date: "2026-01-02" },
    ],
  });
});

test("dateOrder settles a date that reads both ways", () => {
  const dates = parseField(createCsv("01/02/2026;Shop;-1"), "date", { dateOrder: "month_first" });
  assert.deepEqual(dates, ["2026-01-02"]);
});

test("a day above 12 overrules dateOrder", () => {
  const text = createCsv("01/02/2026;Shop;-1.00", "13/02/2026;Shop;-1.00");
  assert.equal(parseField(text, "date", { dateOrder: "month_first" })[0], "2026-02-01");
});

const DOTTED_DATE_CSV = createCsv("01.02.2026;Shop;-1.00");

test("a date with dots that reads both ways leaves dateOrder open", () => {
  assert.deepEqual(listOpenQuestionTypes(DOTTED_DATE_CSV), ["dateOrder"]);
});

test("dateOrder settles a date with dots", () => {
  assert.deepEqual(parseField(DOTTED_DATE_CSV, "date", { dateOrder: "month_first" }), [
    "2026-01-02",
  ]);
});

test("26-03-01 can also have the year first", () => {
  const { options } = getParseError(createCsv("26-03-01;Shop;-1.00")).details.question;
  assert.deepEqual(options.at(-1), { value: "year_first", date: "2026-03-01" });
});

test("-2.000 alone is a question about the decimal separator", () => {
  const error = getParseError(createCsv("2026-03-01;Shop;-2.000"));
  assert.equal(error.details.question.type, "decimalSeparator");
});

test("a file that states no currency has currency null", () => {
  assert.equal(parseAccount(createCsv("2026-03-01;Shop;-$2.00")).currency, null);
});

test("mostly positive amounts leave the sign of purchases open", () => {
  assert.deepEqual(listOpenQuestionTypes(createCsv("2026-03-01;Shop;2.00")), ["purchaseSign"]);
});

test("a positive salary settles the sign of purchases", () => {
  assert.deepEqual(
    listOpenQuestionTypes(createCsv("2026-03-01;Acme salary;2.00", "2026-03-02;Shop;-1.00")),
    [],
  );
});

test("a negative card repayment shows that purchases are positive", () => {
  const text = createCsv("2026-03-01;Shop;2.00", "2026-03-02;PAYMENT RECEIVED - THANK YOU;-9.00");
  assert.deepEqual(parseField(text, "amount"), ["-2.00", "9.00"]);
});

test("a file with only a negative card repayment leaves the sign of purchases open", () => {
  const text = createCsv("2026-03-02;PAYMENT RECEIVED - THANK YOU;-9.00");
  assert.deepEqual(listOpenQuestionTypes(text), ["purchaseSign"]);
});

test("a positive repayment settles the sign of a card's purchases", () => {
  const text = createCsv(
    "2026-03-01;Shop;-2.00",
    "2026-03-02;Taxi;-7.00",
    "2026-03-03;Payment Thank You;9.00",
  );
  assert.deepEqual(listOpenQuestionTypes(text, { isCardAccount: true }), []);
});

test("a card file with only zero amounts has no question", () => {
  const text = createCsv("2026-03-01;Card check;0.00");
  assert.deepEqual(listOpenQuestionTypes(text, { isCardAccount: true }), []);
});

test("a column of C for cleared leaves the sign of purchases open", () => {
  assert.deepEqual(listOpenQuestionTypes("2026-03-01,Shop,2.00,C"), ["purchaseSign"]);
});

test("a positive amount marked as a debit shows that purchases are positive", () => {
  const text = "2026-03-01,DEBIT,Shop,2.00\n2026-03-02,CREDIT,Shop,-9.00";
  assert.deepEqual(parseField(text, "amount"), ["-2.00", "9.00"]);
});

test("positive purchases make a balance that rises with them a debt", () => {
  const text = "Date,Text,Amount,Balance\n2026-03-01,A,2.00,2.00\n2026-03-02,B,3.00,5.00";
  assert.equal(parseAccount(text, { purchaseSign: "positive" }).closingBalance, "-5.00");
});

test("a balance that rises with the debit column is a debt", () => {
  const text =
    "Date,Text,Debit,Credit,Balance\n2026-03-01,A,2.00,,2.00\n2026-03-02,B,3.00,,5.00\n2026-03-03,C,1.00,,6.00";
  assert.equal(parseAccount(text).closingBalance, "-6.00");
});

const LOAN_CSV = `Date,Text,Amount,Balance
2026-03-01,Repayment,-900.00,9100.00
2026-04-01,Repayment,-900.00,8200.00`;

test("a positive balance that the rows explain could still be a debt", () => {
  assert.equal(parseAccount(LOAN_CSV).isBalanceSignOpen, true);
});

test("an owed balance that falls with negative rows makes them repayments", () => {
  const { closingBalance, transactions } = parseAccount(LOAN_CSV, { balanceSign: "owed" });
  assert.deepEqual([closingBalance, transactions[0].amount], ["-8200.00", "900.00"]);
});

const NEGATIVE_CREDIT_CSV =
  "Date,Text,Debit,Credit\n2026-03-01,Acme,,-40.00\n2026-03-02,Shop,5.00,";

test("a file's only credit, when negative, leaves creditSign open", () => {
  assert.deepEqual(listOpenQuestionTypes(NEGATIVE_CREDIT_CSV), ["creditSign"]);
});

test("a negative credit is a reversal when creditSign is positive", () => {
  assert.equal(parseField(NEGATIVE_CREDIT_CSV, "amount", { creditSign: "positive" })[0], "-40.00");
});

test("a tax beside a fee is charged with it", () => {
  const text = "Date,Amount,Fee,Tax\n2026-03-01,-50.00,-1.00,-2.00";
  assert.deepEqual(parseField(text, "amount", { feeMode: "separate" }), ["-53.00"]);
});

test("a negative fee among positive ones is a refund", () => {
  const text =
    "Date,Amount,Fee\n2026-03-01,-5.00,1.00\n2026-03-02,-5.00,1.00\n2026-03-03,5.00,-1.00";
  assert.equal(parseField(text, "amount", { feeMode: "separate" })[2], "6.00");
});

test("a fee with no running balance leaves feeMode open", () => {
  assert.deepEqual(listOpenQuestionTypes("Date,Amount,Fee\n2026-03-01,-5.00,0.50"), ["feeMode"]);
});

const TWO_NUMBER_CSV = "2026-03-01,Shop,-4.00,-5.10\n2026-03-02,Taxi,-7.00,-8.90";

test("two unnamed number columns are a question with examples", () => {
  assert.deepEqual(getParseError(TWO_NUMBER_CSV).details.question.options, [
    { value: 2, header: "", examples: ["-4.00", "-7.00"] },
    { value: 3, header: "", examples: ["-5.10", "-8.90"] },
  ]);
});

test("amountColumn selects the column", () => {
  assert.deepEqual(parseField(TWO_NUMBER_CSV, "amount", { amountColumn: 3 }), ["-5.10", "-8.90"]);
});

test("amountColumn selects the debits of an unnamed pair of columns", () => {
  const text = "2026-03-01,Shop,,4.00\n2026-03-02,Acme,9.00,";
  assert.deepEqual(parseField(text, "amount", { amountColumn: 3 }), ["-4.00", "9.00"]);
});

test("two unnamed date columns that differ are a question", () => {
  const error = getParseError("2026-03-01,2026-03-02,Shop,-4.00");
  assert.equal(error.details.question.type, "dateColumn");
});
