import assert from "node:assert/strict";
import { test } from "node:test";
import { STATEMENT_PAGES, summarizePdf } from "../support/attachmentFiles.js";

const WIDE_COLUMNS = [
  { left: 40 },
  { left: 110 },
  { left: 180 },
  { right: 410 },
  { right: 480 },
  { right: 555 },
];

// Each layout has 2,000.00 in and 1,245.20 out, and its largest payment is to Elm Lettings.
const LAYOUTS = {
  "a signed column with a running balance": {
    pages: [
      `Opening balance | | | 100.00
       Date | Description | Amount | Balance
       2026-12-01 | Salary | +2,000.00 | 2,100.00
       2026-12-02 | Elm Lettings | -1,200.00 | 900.00
       2026-12-03 | Tesco | -45.20 | 854.80`,
    ],
  },
  "the newest row first": {
    pages: [
      `Opening balance | | 100.00
       Closing balance | | 854.80
       Date | Description | Amount | Balance
       03/12/2026 | Tesco | -45.20 | 854.80
       02/12/2026 | Elm Lettings | -1,200.00 | 900.00
       01/12/2026 | Salary | 2,000.00 | 2,100.00`,
    ],
  },
  "CR and DR marks and an overdrawn balance": {
    pages: [
      `Date | Particulars | Amount | Balance
       01-Dec-26 | Opening balance | | 100.00 CR
       02-Dec-26 | Elm Lettings | 1,200.00 DR | 1,100.00 DR
       03-Dec-26 | Tesco | 45.20 DR | 1,145.20 OD
       04-Dec-26 | Salary | 2,000.00 CR | 854.80 CR`,
    ],
  },
  "a card that marks only money in": {
    pages: [
      `Previous balance | | £2,000.00
       New balance | | £1,245.20
       Date | Details | Amount
       Dec 1 | Payment received, thank you | 2,000.00 CR
       Dec 2 | Elm Lettings | 1,200.00
       Dec 3 | New Balance | 45.20`,
    ],
  },
  "a card that prints money in as negative": {
    pages: [
      `Previous balance | | $2,000.00
       New balance | | $1,245.20
       Minimum payment | | $40.00
       Date | Merchant | Amount
       12/13 | Online transfer | -2,000.00
       12/14 | Elm Lettings | 1,200.00
       12/15 | Tesco | 45.20`,
    ],
  },
  "German decimals and trailing signs": {
    columns: WIDE_COLUMNS,
    pages: [
      `Kontoauszug vom 01.12.2026 bis 31.12.2026
       Buchung | Wert | Verwendungszweck | | Betrag EUR
       | | Alter Kontostand vom 30.11.2026 | | 100,00+
       01.12. | 01.12. | Gehalt | | 2.000,00+
       02.12. | 02.12. | Elm Lettings | | 1.200,00-
       13.12. | 13.12. | Tesco | | 45,20-
       | | Neuer Kontostand vom 31.12.2026 | | 854,80+`,
    ],
  },
  "French grouping and balances in the debit and credit columns": {
    columns: WIDE_COLUMNS,
    pages: [
      `Date | Valeur | Libellé | Débit | Crédit
       | | Ancien solde au 30.11.2026 | 100,00
       11.12 | 11.12 | Salaire | | 2 000,00
       12.12 | 12.12 | Elm Lettings | 1 200,00
       13.12 | 13.12 | Tesco | 45,20
       | | Total des opérations | 1 245,20 | 2 000,00
       | | Nouveau solde au 31.12.2026 | | 654,80`,
    ],
  },
  "the amount on the last line of a wrapped description": {
    pages: [
      `Date | Payment type and details | Paid out | Paid in | Balance
       30 Nov 26 | BALANCE BROUGHT FORWARD | | | 100.00
       01 Dec 26 | Northwind
       | Salary | | 2,000.00
       | Elm
       | Lettings | 1,200.00 | | 900.00
       03 Dec 26 | Tesco | 45.20 | | 854.80
       31 Dec 26 | BALANCE CARRIED FORWARD | | | 854.80`,
    ],
  },
  "a foreign amount in a wrapped description": {
    pages: [
      `Date | Description | Money out | Money in | Balance
       1 Dec | Start balance | | | 100.00
       1 Dec | Salary | | 2,000.00 | 2,100.00
       2 Dec | Elm Lettings | 1,200.00 | | 900.00
       3 Dec | Tesco | 45.20 | | 854.80
       | Rate 1.17, EUR 52.88
       31 Dec | End balance | | | 854.80`,
    ],
  },
  "balances below their labels": {
    pages: [
      `Product | Opening balance | Money out | Money in | Closing balance
       Account | €100.00 | €1,245.20 | €2,000.00 | €854.80
       Date | Description | Money out | Money in
       Dec 1, 2026 | Salary | | €2,000.00
       Dec 2, 2026 | Elm Lettings | €1,200.00
       Dec 3, 2026 | Tesco | €45.20
       | Card 4412 | £38.63`,
    ],
  },
  "a header on two lines": {
    pages: [
      `Posting | | Paid | Paid
       date | Description | out | in | Balance
       | Opening balance | | | 100.00
       1 Dec | Salary | | 2,000.00
       2 Dec | Elm Lettings | 1,200.00
       3 Dec | Tesco | 45.20 | | 854.80`,
    ],
  },
  "separate sections for deposits and withdrawals": {
    pages: [
      `Beginning balance | | $100.00
       Ending balance | | $854.80
       Deposits and additions
       Date | Description | Amount
       12/13 | Salary | 2,000.00
       Total deposits | | 2,000.00
       Electronic withdrawals
       Date | Description | Amount
       12/14 | Elm Lettings | 1,200.00
       12/15 | Tesco | 45.20`,
    ],
  },
  "a second page without a header, in a monospaced font": {
    font: "Courier",
    pages: [
      `Date | Description | Debit | Credit | Balance
       | Opening balance | | | 100.00
       01/12/26 | Salary | | 2,000.00 | 2,100.00`,
      `02/12/26 | Elm Lettings | 1,200.00 | | 900.00
       03/12/26 | Tesco | 45.20 | | 854.80`,
    ],
  },
  "plain lines without columns": {
    pages: [
      `Bank statement
       Opening balance: £100.00
       01/12/2026 Salary £2,000.00
       02/12/2026 Elm Lettings -£1,200.00
       03/12/2026 Tesco -45.20 GBP
       Closing balance: £854.80`,
    ],
  },
  "unsigned amounts whose direction only the balance shows": {
    pages: [
      `Opening balance 100.00
       01/12/2026 Salary 2,000.00 2,100.00
       02/12/2026 Elm Lettings 1,200.00 900.00
       03/12/2026 Tesco 45.20 854.80`,
    ],
  },
};

for (const [description, { pages, ...options }] of Object.entries(LAYOUTS)) {
  test(`summarizeAttachment reconciles a statement with ${description}`, async () => {
    const { totalIn, totalOut, isReconciled, largestPayments, text } = await summarizePdf(
      pages,
      options,
    );
    assert.deepEqual(
      [totalIn, totalOut, isReconciled, largestPayments?.[0].description],
      ["2000.00", "1245.20", true, "Elm Lettings"],
      text,
    );
  });
}

test("summarizeAttachment describes a statement of several pages", async () => {
  assert.equal(
    (await summarizePdf(STATEMENT_PAGES)).text,
    `Statement, 1 December 2026 to 31 December 2026: £3,265.00 in and £1,512.39 out, in 7 transactions. That agrees with the balances it shows.

Largest payments:
• £1,200.00, “Standing order to Elm Lettings Ref: flat 12 rent”, 05 Dec
• £160.00, “Card payment to Iberia”, 29 Dec
• £95.00, “Direct debit to Bright Energy”, 18 Dec`,
  );
});

test("summarizeAttachment totals the rows that mention a word of the question", async () => {
  const { mentions } = await summarizePdf(STATEMENT_PAGES, {
    question: "What is the total of each payment to Tesco?",
  });
  assert.deepEqual(mentions, [
    { term: "tesco", transactionCount: 2, totalIn: "0.00", totalOut: "57.39" },
  ]);
});

test("summarizeAttachment reads a currency without decimals", async () => {
  const { text } = await summarizePdf([
    `Currency: JPY
     Date | Description | Withdrawals | Deposits | Balance
     | Opening balance | | | 500,000
     2026/12/01 | Rent | 120,000 | | 380,000`,
  ]);
  assert.match(text, /JP¥120,000 out/);
});
