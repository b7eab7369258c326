// Source: HMRC's RFIG manual, pages 20520 (bands), 20570 and 20580 (ties), 20720 (deeming) and 22220.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createDayRecords } from "../testRecords.js";
import { previewUkTies } from "../ukTiesPreview.js";
import { evaluateResidencyRule } from "./evaluateRule.js";

const asOfDate = "2027-04-05";
const DAY_TRIPS = createDayRecords("GB", "2026-05-01", 35, { countryCodes: ["FR", "GB", "FR"] });
const EQUAL_STAYS = [
  ...createDayRecords("GB", "2026-05-01", 10),
  ...createDayRecords("FR", "2026-06-01", 10),
];

function evaluateUk(dayRecords, wasResidentInPriorThreeYears = false, tieCount = 0) {
  const ukStatus = { wasResidentInPriorThreeYears, tieCount };
  return evaluateResidencyRule({ countryCode: "GB", dayRecords, asOfDate, ukStatus });
}

function listMaxDays(wasResident) {
  return [0, 1, 2, 3, 4, 5].map(
    (tieCount) => evaluateUk([], wasResident, tieCount).remainingDayCount,
  );
}

function countTies(dayRecords, answers) {
  return previewUkTies({ dayRecords, today: asOfDate, startYear: 2026, answers }).tieCount;
}

test("each tie lowers a leaver's limit", () => {
  assert.deepEqual(listMaxDays(true), [182, 120, 90, 45, 15, 15]);
});

test("an arriver's limit falls from the second tie", () => {
  assert.deepEqual(listMaxDays(false), [182, 182, 120, 90, 45, 45]);
});

test("a leaver with three ties has day trips deemed after the first 30", () => {
  assert.equal(evaluateUk(DAY_TRIPS, true, 3).dayCount, 5);
});

test("a leaver with two ties has no deemed days", () => {
  assert.equal(evaluateUk(DAY_TRIPS, true, 2).dayCount, 0);
});

test("an arriver has no deemed days", () => {
  assert.equal(evaluateUk(DAY_TRIPS, false, 4).dayCount, 0);
});

test("exceptional circumstances remove at most 60 days of each tax year", () => {
  // 36 days fall before 6 April and 70 after.
  const dayRecords = createDayRecords("GB", "2026-03-01", 106, { exemption: "exceptional" });
  assert.equal(evaluateUk(dayRecords).dayCount, 10);
});

test("91 days two tax years ago give the 90-day tie", () => {
  assert.equal(evaluateUk(createDayRecords("GB", "2024-05-01", 91)).hasNinetyDayTie, true);
});

test("90 days in each of two tax years do not give the 90-day tie", () => {
  const dayRecords = ["2024-05-01", "2025-05-01"].flatMap((date) =>
    createDayRecords("GB", date, 90),
  );
  assert.equal(evaluateUk(dayRecords).hasNinetyDayTie, false);
});

test("a draw of midnights gives a leaver the country tie", () => {
  assert.equal(countTies(EQUAL_STAYS, { wasResidentInPriorThreeYears: true }), 1);
});

test("an arriver has no country tie", () => {
  assert.equal(
    countTies(EQUAL_STAYS, { wasResidentInPriorThreeYears: false, hasCountryTie: true }),
    0,
  );
});

test("an answer overrides a recorded tie", () => {
  assert.equal(
    countTies(EQUAL_STAYS, { wasResidentInPriorThreeYears: true, hasCountryTie: false }),
    0,
  );
});

for (const [firstDate, expected] of [
  ["2024-07-05", false],
  ["2024-07-06", undefined],
]) {
  test(`the recorded 90-day tie is ${expected} for records abroad from ${firstDate}`, () => {
    const dayRecords = createDayRecords("FR", firstDate, 800);
    const { recordedTies } = previewUkTies({
      dayRecords,
      today: asOfDate,
      startYear: 2026,
      answers: {},
    });
    assert.equal(recordedTies.hasNinetyDayTie, expected);
  });
}
