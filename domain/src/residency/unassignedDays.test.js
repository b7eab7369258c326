import assert from "node:assert/strict";
import { test } from "node:test";
import { createStayRecords } from "./testRecords.js";
import {
  listUnassignedDates,
  suggestCountryCodes,
  takeConsecutiveDates,
} from "./unassignedDays.js";

const TWO_DAYS = { trackingStartDate: "2026-03-01", today: "2026-03-03" };

test("listUnassignedDates runs from trackingStartDate to yesterday", () => {
  assert.deepEqual(listUnassignedDates({ ...TWO_DAYS, dayRecords: [] }), [
    "2026-03-01",
    "2026-03-02",
  ]);
});

test("listUnassignedDates omits a day at sea", () => {
  const dayRecords = [{ date: "2026-03-01", countryCodes: [], source: "manual" }];
  assert.deepEqual(listUnassignedDates({ ...TWO_DAYS, dayRecords }), ["2026-03-02"]);
});

test("listUnassignedDates includes planned dates that passed unobserved", () => {
  const dayRecords = createStayRecords("ES", "2026-03-01", "2026-03-05", "planned");
  assert.deepEqual(listUnassignedDates({ ...TWO_DAYS, dayRecords }), ["2026-03-01", "2026-03-02"]);
});

test("suggestCountryCodes orders the plan, the previous country and the next country", () => {
  const dayRecords = [
    ...createStayRecords("GB", "2026-03-01", "2026-03-01"),
    ...createStayRecords("ES", "2026-03-03", "2026-03-03", "planned"),
    ...createStayRecords("FR", "2026-03-05", "2026-03-05"),
  ];
  assert.deepEqual(suggestCountryCodes(dayRecords, "2026-03-03"), ["ES", "GB", "FR"]);
});

test("takeConsecutiveDates stops at the first gap", () => {
  assert.deepEqual(takeConsecutiveDates(["2026-02-28", "2026-03-01", "2026-03-03"]), [
    "2026-02-28",
    "2026-03-01",
  ]);
});
