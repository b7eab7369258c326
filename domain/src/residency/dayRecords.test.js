import assert from "node:assert/strict";
import { test } from "node:test";
import { applyDayWrites, resolveDayWrite } from "./dayRecords.js";

const today = "2026-10-12";
const MANUAL_RECORD = { date: "2026-10-01", countryCodes: ["ES"], source: "manual" };

test("resolveDayWrite keeps a manual record against a location write", () => {
  const dayWrite = { ...MANUAL_RECORD, countryCodes: ["FR"], source: "location" };
  assert.equal(resolveDayWrite(MANUAL_RECORD, dayWrite, today), MANUAL_RECORD);
});

test("resolveDayWrite replaces a photo record with a manual write", () => {
  const photoRecord = { ...MANUAL_RECORD, countryCodes: ["IT"], source: "photo" };
  assert.deepEqual(resolveDayWrite(photoRecord, MANUAL_RECORD, today), MANUAL_RECORD);
});

test("resolveDayWrite stores a future date as planned", () => {
  assert.equal(
    resolveDayWrite(null, { ...MANUAL_RECORD, date: "2026-10-13" }, today).source,
    "planned",
  );
});

test("resolveDayWrite keeps a same-day return in travel order", () => {
  const dayWrite = { ...MANUAL_RECORD, countryCodes: ["CY", "GR", "GR", "CY"] };
  assert.deepEqual(resolveDayWrite(null, dayWrite, today).countryCodes, ["CY", "GR", "CY"]);
});

test("applyDayWrites deletes a record when countryCodes is null", () => {
  const dayWrites = [{ ...MANUAL_RECORD, countryCodes: null }];
  assert.deepEqual(
    applyDayWrites({ dayRecords: [MANUAL_RECORD], dayWrites, today }).dayRecords,
    [],
  );
});

test("applyDayWrites creates no revision for an identical write", () => {
  assert.deepEqual(
    applyDayWrites({ dayRecords: [MANUAL_RECORD], dayWrites: [MANUAL_RECORD], today }).revisions,
    [],
  );
});
