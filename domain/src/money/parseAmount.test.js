import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatMoney } from "./formatMoney.js";
import { parseAmount, parseRate } from "./parseAmount.js";

const ACCEPTED_CASES = [
  ["350,000", "EUR", "350000.00"],
  ["350.000", "EUR", "350000.00"],
  ["350.000,50", "EUR", "350000.50"],
  ["€ 350 000", "EUR", "350000.00"],
  ["350\u202f000,5 €", "EUR", "350000.50"],
  ["350’000.50", "CHF", "350000.50"],
  ["3,50,000", "INR", "350000.00"],
  ["aed 12,500.75", "AED", "12500.75"],
  ["−45,00", "EUR", "-45.00"],
  [".5", "GBP", "0.50"],
  ["1,234.567", "BHD", "1234.567"],
  ["250.7500", "KWD", "250.750"],
  ["1,500.00", "JPY", "1500"],
];

const REJECTED_CASES = [
  ["", "EUR", "amount_invalid"],
  ["350k", "EUR", "amount_invalid"],
  ["1e5", "EUR", "amount_invalid"],
  ["1,2,3", "EUR", "amount_invalid"],
  ["1,234", "BHD", "amount_ambiguous"],
  ["0.125", "EUR", "amount_too_precise"],
  ["1500.50", "JPY", "amount_too_precise"],
  ["1500,000", "EUR", "amount_too_precise"],
  ["$100", "EUR", "amount_currency_mismatch"],
  ["10000000000000", "EUR", "amount_too_large"],
];

for (const [text, currency, expectedAmount] of ACCEPTED_CASES) {
  test(`parseAmount reads "${text}" in ${currency} as ${expectedAmount}`, () => {
    assert.equal(parseAmount(text, currency), expectedAmount);
  });
}

for (const [text, currency, code] of REJECTED_CASES) {
  test(`parseAmount rejects "${text}" in ${currency} with ${code}`, () => {
    assert.throws(() => parseAmount(text, currency), { code });
  });
}

test("parseAmount inverts formatMoney", () => {
  const property = fc.property(
    fc.integer(),
    fc.constantFrom("GBP", "USD", "AED", "AUD"),
    (cents, currency) => {
      const amount = (cents / 100).toFixed(2);
      assert.equal(parseAmount(formatMoney(amount, currency), currency), amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test("parseRate reads a decimal comma", () => {
  assert.equal(parseRate("52,75"), "52.75");
});

test("parseRate rejects zero", () => {
  assert.throws(() => parseRate("0.00"), { code: "amount_not_positive" });
});
