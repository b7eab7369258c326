import assert from "node:assert/strict";
import { test } from "node:test";
import { matchDuplicateTransactions } from "./transactionMatching.js";

const FARE = { date: "2026-05-01", amount: "-2.20", description: "Metro Valencia" };

test("matchDuplicateTransactions ignores case, spacing and trailing zeros", () => {
  const incoming = { ...FARE, id: "b", amount: "-2.2", description: " METRO  VALENCIA" };
  assert.deepEqual(matchDuplicateTransactions([{ ...FARE, id: "a" }], [incoming]), [
    { existingId: "a", incomingId: "b" },
  ]);
});

test("matchDuplicateTransactions matches an existing transaction at most once", () => {
  const matches = matchDuplicateTransactions(
    [{ ...FARE, id: "a" }],
    [
      { ...FARE, id: "b" },
      { ...FARE, id: "c" },
    ],
  );
  assert.equal(matches.length, 1);
});
