import assert from "node:assert/strict";
import { test } from "node:test";
import { parseAccount } from "../support/statementFiles.js";

function parseWithPreamble(preamble) {
  return parseAccount(`${preamble}\nDate,Text,Amount\n2026-03-01,Shop,-1.00`);
}

for (const preamble of [
  "Balance: 500.00",
  "Balance,500.00,Overdraft limit,2000.00",
  "Overdraft limit,2000.00,Balance,500.00",
  "Available balance,750.00,Balance,500.00",
  "Closing balance,500.00,Account number,12345678",
]) {
  test(`closingBalance is 500.00 for the preamble ${preamble}`, () => {
    assert.equal(parseWithPreamble(preamble).closingBalance, "500.00");
  });
}

for (const label of ["Available balance", "Minimum balance", "Rewards balance", "Saldo retenido"]) {
  test(`closingBalance is null for a preamble with only ${label}`, () => {
    assert.equal(parseWithPreamble(`${label},900.00`).closingBalance, null);
  });
}

test("an opening balance beside a closing balance keeps its own amount", () => {
  const text = `Opening Balance:,100.00,Closing Balance:,99.00
Date,Text,Amount,Balance
2026-03-01,Shop,-1.00,99.00`;
  assert.equal(parseAccount(text).openingBalance, "100.00");
});
