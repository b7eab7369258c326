import assert from "node:assert/strict";
import { test } from "node:test";
import iconv from "iconv-lite";
import { parseAccount, parseField, parseText } from "../support/statementFiles.js";

function parseAmounts(cells, header = "Amount") {
  const rows = cells.map((cell) => `2026-03-01;Shop;${cell}`);
  return parseField([`Date;Description;${header}`, ...rows].join("\n"), "amount");
}

for (const [cell, expected] of [
  ["−45,00", "-45.00"],
  ['" -64.3 €"', "-64.30"],
  ["(1,020.50)", "-1020.50"],
  ["45,00-", "-45.00"],
  ["-$.50", "-0.50"],
  ["12,50 S", "-12.50"],
  ["CHF -1’200.–", "-1200.00"],
  ["-1,23,456.00", "-123456.00"],
  ["-12.340000000000002", "-12.34"],
  ["-0.00", "0.00"],
]) {
  test(`the amount ${cell} is ${expected}`, () => {
    assert.deepEqual(parseAmounts([cell]), [expected]);
  });
}

test("-2.000 beside -14,99 is two thousand", () => {
  assert.deepEqual(parseAmounts(["-2.000", "-14,99"]), ["-2000.00", "-14.99"]);
});

test("£1,020.50 under Paid out is negative", () => {
  assert.deepEqual(parseAmounts(['"£1,020.50";'], "Paid out;Paid in"), ["-1020.50"]);
});

test("a negative cell among positive debits is a reversal", () => {
  assert.equal(parseAmounts(["5.00;", "6.00;", "-5.00;"], "Debit;Credit")[2], "5.00");
});

test("a bare amount beside one with a plus sign is a purchase", () => {
  assert.deepEqual(parseAmounts(["£5.00", "+ £9.00"]), ["-5.00", "9.00"]);
});

test("a blank beside CR in the next column is a purchase", () => {
  assert.deepEqual(parseAmounts(["5.00;", "9.00;CR"], "Amount;"), ["-5.00", "9.00"]);
});

test("-12.500 dinars has three decimals", () => {
  assert.deepEqual(parseAmounts(["-12.500"], "Amount (KWD)"), ["-12.50"]);
});

test("-12,500 yen has no decimals", () => {
  assert.deepEqual(parseAmounts(["-12,500"], "Amount (JPY)"), ["-12500.00"]);
});

for (const cell of [
  "2026-03-01T23:30:00-08:00",
  "2026. 03. 01.",
  "20260301",
  "1.3.26",
  "1 März 2026",
  "1 de marzo de 2026",
  "Sunday, March 1, 2026",
  "01MAR26",
  "46082",
]) {
  test(`the date ${cell} is 2026-03-01`, () => {
    assert.deepEqual(parseField(`Date;Text;Amount\n${cell};Shop;-1.00`, "date"), ["2026-03-01"]);
  });
}

for (const encoding of ["utf8", "utf16", "windows-1252"]) {
  test(`text in ${encoding} keeps its accents`, () => {
    const bytes = iconv.encode("Date,Payee,Amount\n2026-03-01,Café € Rémy,-1.00", encoding);
    assert.deepEqual(parseField(bytes, "description"), ["Café € Rémy"]);
  });
}

test("a file saved again by a spreadsheet gives the same accounts", () => {
  const original = '"Date","Text","Amount"\n"2026-03-14","Rent, March","-1,200.50"';
  const savedAgain =
    "\ufeffsep=;\r\nDate;Text;Amount;;\r\n14/3/26;Rent, March;-1200,5;;\r\n;;;;\r\n";
  assert.deepEqual(parseText(savedAgain).accounts, parseText(original).accounts);
});

test("a line that a spreadsheet saved as one quoted cell is read", () => {
  const text = 'Date,Text,Amount\n"2026-03-14,""Rent, March"",-900.00"';
  assert.deepEqual(parseField(text, "description"), ["Rent, March"]);
});

test("a column of the user's own remarks does not change the description", () => {
  const text = "Date,Text,Amount,Remarks\n2026-03-14,Rent,-900.00,checked";
  assert.deepEqual(parseField(text, "description"), ["Rent"]);
});

const WALLET_CSV = `Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
Current,2026-03-01 10:00,2026-03-02 09:00,Shop,-10.00,0.00,GBP,COMPLETED,90.00
Current,2026-03-03 10:00,2026-03-03 10:00,To EUR,-50.00,0.50,GBP,COMPLETED,39.50
Current,2026-03-04 10:00,,Taxi,-3.00,0.00,GBP,PENDING,
Current,2026-03-04 11:00,,Hotel,-80.00,0.00,GBP,REVERTED,
Current,2026-03-03 10:00,2026-03-03 10:00,From GBP,58.00,0.00,EUR,COMPLETED,58.00`;

test("each currency is its own account", () => {
  assert.deepEqual(
    parseText(WALLET_CSV).accounts.map(({ currency, closingBalance }) => [
      currency,
      closingBalance,
    ]),
    [
      ["GBP", "39.50"],
      ["EUR", "58.00"],
    ],
  );
});

test("a pending row is kept, and a reverted row is not", () => {
  assert.deepEqual(parseField(WALLET_CSV, "status"), ["booked", "booked", "pending"]);
});

test("a fee is subtracted when the running balance shows it on top", () => {
  assert.equal(parseField(WALLET_CSV, "amount")[1], "-50.50");
});

test("a fee is not subtracted when the running balance shows it included", () => {
  assert.equal(parseField(WALLET_CSV.replace("39.50", "40.00"), "amount")[1], "-50.00");
});

test("a row with a word for pending in place of its date takes the last date", () => {
  const text = "Datum;Text;Belopp\nReserverat;Taxi;-3,00\n2026-03-02;Butik;-1,00";
  const [{ date, status }] = parseAccount(text).transactions;
  assert.deepEqual([date, status], ["2026-03-02", "pending"]);
});

test("a conversion in a list of two-sided transfers moves both balances", () => {
  const text = `Status,Direction,Created on,Finished on,Source fee amount,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency
COMPLETED,NEUTRAL,2026-03-01 10:00:00,2026-03-01 10:00:05,0.45,Ana,99.55,GBP,Ana,115.00,EUR`;
  assert.deepEqual(
    parseText(text).accounts.map(({ currency, transactions }) => [
      currency,
      ...transactions.map(({ amount }) => amount),
    ]),
    [
      ["GBP", "-99.55", "-0.45"],
      ["EUR", "115.00"],
    ],
  );
});

test("the running balance shows that one day's rows are newest first", () => {
  const text = "Date,Text,Amount,Balance\n2026-03-01,B,-2.00,7.00\n2026-03-01,A,-1.00,9.00";
  assert.equal(parseAccount(text).closingBalance, "7.00");
});

test("a gap in the running balance gives another calculatedBalance", () => {
  const text = "Date,Text,Amount,Balance\n2026-03-01,A,-1.00,9.00\n2026-03-02,B,-2.00,4.00";
  assert.equal(parseAccount(text).calculatedBalance, "7.00");
});

test("purchases at Total and New Balance are transactions", () => {
  const text = "Text,Date,Amount\nTotal,2026-03-01,-60.00\nNew Balance,2026-03-02,-90.00";
  assert.deepEqual(parseField(text, "merchant"), ["Total", "New Balance"]);
});

test("a header that repeats on each page is skipped", () => {
  const page = "Date,Text,Amount\n2026-03-01,A,-1.00\n";
  assert.equal(parseAccount(page + page).transactions.length, 2);
});

test("the merchant is the payee of a debit and the payer of a credit", () => {
  const text = "Date,Payer,Payee,Amount\n2026-03-01,Me,Shop,-1.00\n2026-03-02,Acme,Me,9.00";
  assert.deepEqual(parseField(text, "merchant"), ["Shop", "Acme"]);
});
