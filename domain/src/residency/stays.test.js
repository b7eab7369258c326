import assert from "node:assert/strict";
import { test } from "node:test";
import { listStays } from "./stays.js";
import { createStayRecords } from "./testRecords.js";

function getStayLengths(...recordGroups) {
  const stays = listStays({
    dayRecords: recordGroups.flat(),
    countryCode: "ES",
    today: "2026-05-10",
  });
  return stays.map((stay) => stay.dayCount);
}

test("listStays splits at a missing date", () => {
  const lengths = getStayLengths(
    createStayRecords("ES", "2026-05-01", "2026-05-03"),
    createStayRecords("ES", "2026-05-05", "2026-05-06"),
  );
  assert.deepEqual(lengths, [3, 2]);
});

test("listStays joins consecutive days from different sources", () => {
  const lengths = getStayLengths(
    createStayRecords("ES", "2026-05-01", "2026-05-03", "photo"),
    createStayRecords("ES", "2026-05-04", "2026-05-06"),
  );
  assert.deepEqual(lengths, [6]);
});

test("listStays separates planned days from observed days", () => {
  const lengths = getStayLengths(
    createStayRecords("ES", "2026-05-08", "2026-05-10"),
    createStayRecords("ES", "2026-05-11", "2026-05-12", "planned"),
  );
  assert.deepEqual(lengths, [3, 2]);
});
