import assert from "node:assert/strict";
import { test } from "node:test";
import { currencies } from "countries-list/currencies";
import { formatMoney } from "../money/index.js";
import { maskAmounts } from "./maskAmounts.js";

const MASKED_TEXTS = {
  "You owe £1,249.85.": "You owe •••.",
  "Son 1.249,85 € en total": "Son ••• en total",
  "Environ 12 400 euros": "Environ •••",
  "CHF 12'400.50 is due": "••• is due",
  "About US$1.2m, or 900k gbp": "About •••, or •••",
  "Budget €5,000–6,000 for it": "Budget ••• for it",
  "It was 2 million Hong Kong dollars": "It was •••",
  "Rs. 1,25,000 was withheld": "••• was withheld",
  "In 2025 €500 was paid": "In 2025 ••• was paid",
  "In 2025 EUR 500 was paid": "In ••• was paid",
  "The bill is 12,400 this year": "The bill is ••• this year",
  "Bakery 45.20, Metro 12,19, rent 1 250,00": "Bakery •••, Metro •••, rent •••",
  "Expect 5,000–6,000": "Expect •••",
};

for (const [text, expectedText] of Object.entries(MASKED_TEXTS)) {
  test(`maskAmounts masks "${text}"`, () => {
    assert.equal(maskAmounts(text, "•••"), expectedText);
  });
}

for (const text of [
  "165 of 183 days",
  "File form 720 by 31.03.2027 at 09:30",
  "Try all 3 options at 24%",
  "You visited 4 European countries",
]) {
  test(`maskAmounts keeps "${text}"`, () => {
    assert.equal(maskAmounts(text, "•••"), text);
  });
}

test("maskAmounts masks formatMoney's output in every currency", () => {
  const unmaskedTexts = Object.keys(currencies)
    .map((currency) => maskAmounts(formatMoney("249.85", currency), "•••"))
    .filter((text) => /\d/.test(text));
  assert.deepEqual(unmaskedTexts, []);
});
