import assert from "node:assert/strict";
import { test } from "node:test";
import {
  findMergeDuplicates,
  matchDuplicateTransactions,
  reconcileTransactions,
} from "./transactionMatching.js";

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

const BOOKED_FARE = { ...FARE, id: "booked", merchantKey: "metro valencia", status: "booked" };
const PENDING_FARE = { ...BOOKED_FARE, id: "pending", date: "2026-04-29", status: "pending" };
const NO_CHANGES = { additions: [], knownIds: ["booked"], replacements: [], droppedIds: [] };

test("reconcileTransactions ignores an old file's pending copy of a booked row", () => {
  assert.deepEqual(
    reconcileTransactions([BOOKED_FARE], [PENDING_FARE], { isSync: false }),
    NO_CHANGES,
  );
});

test("reconcileTransactions adds a booked row while the bank still lists the pending one", () => {
  const { additions } = reconcileTransactions([PENDING_FARE], [BOOKED_FARE, { ...PENDING_FARE }], {
    isSync: true,
  });
  assert.deepEqual(additions, [BOOKED_FARE]);
});

test("reconcileTransactions recognizes a row that the bank reworded", () => {
  const stored = { ...BOOKED_FARE, externalId: "b7" };
  assert.deepEqual(
    reconcileTransactions([stored], [{ ...stored, description: "METROVALENCIA" }], {
      isSync: true,
    }),
    NO_CHANGES,
  );
});

test("reconcileTransactions keeps a pending row that a file does not list", () => {
  assert.deepEqual(reconcileTransactions([PENDING_FARE], [], { isSync: false }).droppedIds, []);
});

test("findMergeDuplicates keeps a booked row over the kept account's pending one", () => {
  assert.deepEqual(findMergeDuplicates([[PENDING_FARE], [BOOKED_FARE]]), [
    { duplicateId: "pending", keptId: "booked" },
  ]);
});

test("findMergeDuplicates keeps one of three copies", () => {
  const lists = ["a", "b", "c"].map((id) => [{ ...BOOKED_FARE, id }]);
  assert.deepEqual(
    findMergeDuplicates(lists).map(({ duplicateId }) => duplicateId),
    ["b", "c"],
  );
});
