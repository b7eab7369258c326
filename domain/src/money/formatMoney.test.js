import assert from "node:assert/strict";
import { test } from "node:test";
import { formatMoney } from "./formatMoney.js";

const CASES = [
  ["-1249.85", "GBP", "−£1,249.85"],
  ["1.005", "EUR", "€1.01"],
  ["-0.001", "EUR", "€0.00"],
  ["1500", "JPY", "JP¥1,500"],
  ["9999999999999.99", "GBP", "£9,999,999,999,999.99"],
];

for (const [amount, currency, expectedText] of CASES) {
  test(`formatMoney formats ${amount} ${currency} as ${expectedText}`, () => {
    assert.equal(formatMoney(amount, currency), expectedText);
  });
}
