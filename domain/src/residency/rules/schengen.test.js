import assert from "node:assert/strict";
import { test } from "node:test";
import { planSchengenStay, summarizeSchengen } from "../schengenSummary.js";
import { createDayRecords, createStayRecords } from "../testRecords.js";
import { evaluateSchengenRule, isSchengenVisitor } from "./schengen.js";

const today = "2026-10-12";
const PLANNED = { source: "planned" };

function countDays(dayRecords) {
  return evaluateSchengenRule({ dayRecords, asOfDate: dayRecords.at(-1).date }).dayCount;
}

test("a stay from 1 January to 1 April is one day over", () => {
  const dayRecords = createStayRecords("DE", "2026-01-01", "2026-04-01");
  assert.deepEqual(evaluateSchengenRule({ dayRecords, asOfDate: "2026-04-01" }), {
    dayCount: 91,
    exceedsLimit: true,
    maxStayDays: 0,
    lastAllowedDate: null,
  });
});

test("a day in two member states counts once", () => {
  assert.equal(countDays([{ date: today, countryCodes: ["FR", "ES", "FR"], source: "manual" }]), 1);
});

test("Bulgaria counts from 31 March 2024", () => {
  assert.equal(countDays(createStayRecords("BG", "2024-03-29", "2024-04-01")), 2);
});

test("days under a residence permit do not count", () => {
  assert.equal(countDays(createDayRecords("PT", "2026-05-01", 5, { exemption: "visa_status" })), 0);
});

for (const [citizenships, taxResidence, expected] of [
  [["GB"], "GB", true],
  [["US"], "CY", true],
  [["GB", "IE"], "GB", false],
  [["CH"], "AE", false],
  [["GB"], "ES", false],
]) {
  test(`isSchengenVisitor is ${expected} for a citizen of ${citizenships} resident in ${taxResidence}`, () => {
    assert.equal(isSchengenVisitor({ citizenships, taxResidence }), expected);
  });
}

test("a plan after the recorded days have expired does not warn", () => {
  const dayRecords = [
    ...createDayRecords("FR", "2026-05-01", 60),
    ...createDayRecords("FR", "2027-01-01", 60, PLANNED),
  ];
  assert.equal(summarizeSchengen({ dayRecords, today }).status, "within");
});

test("summarizeSchengen gives the first planned day over the limit", () => {
  const dayRecords = [
    ...createDayRecords("FR", "2026-08-01", 60),
    ...createDayRecords("IT", "2026-11-01", 40, PLANNED),
  ];
  assert.equal(summarizeSchengen({ dayRecords, today }).overstayDate, "2026-12-01");
});

test("planSchengenStay counts the trips planned before entryDate", () => {
  const dayRecords = createDayRecords("IT", "2026-11-01", 30, PLANNED);
  assert.equal(planSchengenStay({ dayRecords, today, entryDate: "2026-12-15" }).maxStayDays, 60);
});

test("planSchengenStay gives the next entry date when no day is left", () => {
  const dayRecords = createDayRecords("IT", "2026-07-01", 90);
  assert.equal(
    planSchengenStay({ dayRecords, today, entryDate: today }).nextEntryDate,
    "2026-12-28",
  );
});

test("planSchengenStay reports a later trip that the longest stay would break", () => {
  const dayRecords = createDayRecords("AT", "2027-02-01", 7, PLANNED);
  assert.equal(
    planSchengenStay({ dayRecords, today, entryDate: today }).conflictDate,
    "2027-02-01",
  );
});
