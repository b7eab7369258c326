import assert from "node:assert/strict";
import { test } from "node:test";
import { STATEMENT_PAGES, summarizePdf } from "../support/attachmentFiles.js";

const NO_BALANCE_PAGE = `Statement
  Date | Description | Paid out | Paid in
  01 Dec | Salary | | 2,000.00
  02 Dec | Tesco | 45.20`;

for (const [description, expectedProblem, pages, extraction] of [
  [
    "a row that disagrees with the balance",
    "mismatch",
    STATEMENT_PAGES.map((page) => page.replace("45.20", "46.20")),
  ],
  ["only the first page", "pages_missing", [STATEMENT_PAGES[0]]],
  ["only the last page", "pages_missing", [STATEMENT_PAGES[1]]],
  ["skipped pages", "pages_skipped", [NO_BALANCE_PAGE], { skippedPageCount: 2 }],
  ["a scan that was hard to read", "hard_to_read", [NO_BALANCE_PAGE], { isHardToRead: true }],
  ["a scan without balances", "unverifiable", [NO_BALANCE_PAGE], { isScanned: true }],
  [
    "an unreadable amount and no balances",
    "unverifiable",
    [`${NO_BALANCE_PAGE}\n03 Dec | Iberia | 16O.00`],
  ],
  [
    "a row without an amount and no balances",
    "unverifiable",
    [`${NO_BALANCE_PAGE}\n03 Dec Iberia 160`],
  ],
  [
    "no table header and no balances",
    "unverifiable",
    [
      "Statement\n01 Dec 2026 | Minimum due | -50.00\n02 Dec | Salary | 2,000.00\n03 Dec | Tesco | -45.20",
    ],
  ],
  [
    "two currencies",
    "mixed_currencies",
    [NO_BALANCE_PAGE.replace("2,000.00", "€2,000.00").replace("45.20", "£45.20")],
  ],
  [
    "pounds and dollars",
    "mixed_currencies",
    [NO_BALANCE_PAGE.replace("2,000.00", "$$2,000.00").replace("45.20", "£45.20")],
  ],
  [
    "unsigned amounts and no balances",
    "direction_unknown",
    [
      "Statement\nDate | Description | Amount\n01 Dec | Northwind | 2,000.00\n02 Dec | Tesco | 45.20",
    ],
  ],
]) {
  test(`summarizeAttachment gives no figure for a statement with ${description}`, async () => {
    const { problem, text } = await summarizePdf(pages, { extraction });
    assert.equal(problem, expectedProblem);
    assert.doesNotMatch(text, /\d\.\d\d/);
  });
}

test("summarizeAttachment says when a total has no balance to check against", async () => {
  assert.match(
    (await summarizePdf([NO_BALANCE_PAGE])).text,
    /2,000.00 in and 45.20 out, in 2 transactions. I couldn’t find an opening/,
  );
});

test("summarizeAttachment does not take an invoice for a statement", async () => {
  const { kind } = await summarizePdf([
    "Invoice 114\nDate | Description | Amount\n01 Dec 2026 | Consulting | 900.00\n| Total | 900.00",
  ]);
  assert.equal(kind, "document");
});

test("summarizeAttachment leaves out a card's summary box", async () => {
  const { totalOut } = await summarizePdf([
    `Credit card statement
     Date | Payment due date | Total minimum due
     01 Dec 2026 | 24 Dec 2026 | 50.00
     Date | Description | Amount (SGD)
     02 Dec | Payment received | (100.00)
     03 Dec | Harbour Cafe | 4.20
     04 Dec | Metro | 1.30`,
  ]);
  assert.equal(Number(totalOut), 5.5);
});
