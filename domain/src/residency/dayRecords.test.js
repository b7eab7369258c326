import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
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

test("resolveDayWrite keeps the source of a fix dated tomorrow", () => {
  const dayWrite = { date: "2026-10-13", countryCodes: ["SG"], source: "location" };
  assert.equal(resolveDayWrite(null, dayWrite, today).source, "location");
});

test("resolveDayWrite keeps the countries that another phone tracked earlier that day", () => {
  const morningRecord = { ...MANUAL_RECORD, source: "location" };
  const dayWrite = { ...morningRecord, countryCodes: ["FR"] };
  assert.deepEqual(resolveDayWrite(morningRecord, dayWrite, today).countryCodes, ["ES", "FR"]);
});

test("resolveDayWrite keeps a photo record against another photo write", () => {
  const photoRecord = { ...MANUAL_RECORD, source: "photo" };
  const dayWrite = { ...photoRecord, countryCodes: ["FR"] };
  assert.equal(resolveDayWrite(photoRecord, dayWrite, today), photoRecord);
});

test("resolveDayWrite drops the exemption when its country is replaced", () => {
  const exemptRecord = { ...MANUAL_RECORD, exemption: "transit" };
  const dayWrite = { ...MANUAL_RECORD, countryCodes: ["US"] };
  assert.equal(resolveDayWrite(exemptRecord, dayWrite, today).exemption, null);
});

test("resolveDayWrite keeps the exemption when a country is added", () => {
  const exemptRecord = { ...MANUAL_RECORD, exemption: "transit" };
  const dayWrite = { ...MANUAL_RECORD, countryCodes: ["ES", "US"] };
  assert.equal(resolveDayWrite(exemptRecord, dayWrite, today).exemption, "transit");
});

test("resolveDayWrite creates no record for an exemption alone", () => {
  assert.equal(resolveDayWrite(null, { date: today, exemption: "transit" }, today), null);
});

test("no order or replay of automatic writes changes a manual day", () => {
  const automaticWrites = fc.array(
    fc.record({
      date: fc.constant(MANUAL_RECORD.date),
      countryCodes: fc.option(fc.array(fc.constantFrom("ES", "FR", "IT"))),
      source: fc.constantFrom("planned", "photo", "location"),
    }),
  );
  const property = fc.property(automaticWrites, automaticWrites, (earlierWrites, laterWrites) => {
    const dayWrites = [...earlierWrites, MANUAL_RECORD, ...laterWrites, ...earlierWrites];
    const { dayRecords } = applyDayWrites({ dayRecords: [], dayWrites, today });
    assert.deepEqual(dayRecords, [MANUAL_RECORD]);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
