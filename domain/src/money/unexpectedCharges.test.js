import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../calendar/index.js";
import { findUnexpectedCharges, getIncreasePercent } from "./unexpectedCharges.js";

const TODAY = "2026-10-12";

function createCharge(ageDays, amount, fields) {
  return {
    merchantKey: "streamly",
    currency: "GBP",
    date: addDays(TODAY, -ageDays),
    amount,
    ...fields,
  };
}

function getFlagReason(history, charge, hasBaseline = true) {
  return findUnexpectedCharges({ additions: [charge], history, hasBaseline, today: TODAY }).get(
    charge,
  )?.flagReason;
}

const MONTHLY_CHARGES = [createCharge(61, "-10.00"), createCharge(30, "-10.00")];

for (const [name, history, charge, expectedReason] of [
  ["a first charge 35 days ago", [], createCharge(35, "-5"), "new_merchant"],
  ["a first charge 36 days ago", [], createCharge(36, "-5"), undefined],
  ["a first credit", [], createCharge(0, "5"), undefined],
  [
    "a charge after a flagged one",
    [createCharge(3, "-5", { review: "pending" })],
    createCharge(0, "-5"),
    "new_merchant",
  ],
  [
    "a charge after a disowned one",
    [createCharge(3, "-5", { review: "not_me" })],
    createCharge(0, "-5"),
    "new_merchant",
  ],
  [
    "a charge after a known one",
    [createCharge(3, "-5", { review: "known" })],
    createCharge(0, "-5"),
    undefined,
  ],
  ["a recurring rise of exactly 20%", MONTHLY_CHARGES, createCharge(0, "-12.00"), undefined],
  ["a recurring rise above 20%", MONTHLY_CHARGES, createCharge(0, "-12.01"), "price_increase"],
  [
    "a rise that two unmerged accounts precede",
    [...MONTHLY_CHARGES, ...MONTHLY_CHARGES],
    createCharge(0, "-13"),
    "price_increase",
  ],
  ["a rise after one charge", [createCharge(40, "-10")], createCharge(0, "-20"), undefined],
  [
    "a rise after irregular charges",
    [createCharge(90, "-10"), createCharge(9, "-10")],
    createCharge(0, "-20"),
    undefined,
  ],
  [
    "a larger number in another currency",
    MONTHLY_CHARGES,
    createCharge(0, "-49", { currency: "AED" }),
    undefined,
  ],
  [
    "a charge after a zero amount",
    [createCharge(60, "0.00")],
    createCharge(0, "-24"),
    "trial_ended",
  ],
]) {
  test(`${name} has the flag reason ${expectedReason}`, () => {
    assert.equal(getFlagReason(history, charge), expectedReason);
  });
}

test("no merchant is new without a baseline", () => {
  assert.equal(getFlagReason([], createCharge(0, "-5"), false), undefined);
});

test("getIncreasePercent rounds to a whole percentage", () => {
  assert.equal(getIncreasePercent({ amount: "-13.49", previousAmount: "-9.99" }), 35);
});
