import assert from "node:assert/strict";
import { test } from "node:test";
import { sortByDate } from "../../src/statements/collections.js";
import { parseAccount } from "../support/statementFiles.js";
import { CSV_LAYOUTS } from "./csvLayouts.js";

for (const [name, text] of Object.entries(CSV_LAYOUTS)) {
  test(`parseStatement reads ${name}`, () => {
    const { transactions, closingBalance } = parseAccount(text);
    const rows = sortByDate(transactions);
    assert.deepEqual(
      rows.map(({ date, amount, status }) => [date, amount, status]),
      [
        ["2026-03-03", "-12.50", "booked"],
        ["2026-03-14", "1200.00", "booked"],
      ],
    );
    assert.match(rows[0].description, /Cafe Lumen/);
    assert.equal(closingBalance, text.includes("287") ? "1287.50" : null);
  });
}
