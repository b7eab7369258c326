import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_LIMIT, getLimitPeriod, getLimitStatus, limitSchema } from "./limits.js";

const STATUS_CASES = [
  [{ dayCount: 164 }, "within"],
  [{ dayCount: 165 }, "near"],
  [{ dayCount: 183 }, "near"],
  [{ dayCount: 184 }, "over"],
  [{ dayCount: 160, plannedDayCount: 5 }, "near"],
  [{ dayCount: 200, isTarget: true }, "target"],
];

for (const [fields, expectedStatus] of STATUS_CASES) {
  test(`getLimitStatus returns "${expectedStatus}" for ${JSON.stringify(fields)} against 183`, () => {
    assert.equal(
      getLimitStatus({ ...DEFAULT_LIMIT, plannedDayCount: 0, ...fields }),
      expectedStatus,
    );
  });
}

test("getLimitPeriod returns the period that contains today for the current year", () => {
  assert.deepEqual(getLimitPeriod({ yearStart: "04-06", year: 2027, today: "2027-01-02" }), {
    firstDate: "2026-04-06",
    lastDate: "2027-04-05",
  });
});

test("limitSchema rejects 29 February as yearStart", () => {
  assert.equal(limitSchema.safeParse({ maxDays: 183, yearStart: "02-29" }).success, false);
});
