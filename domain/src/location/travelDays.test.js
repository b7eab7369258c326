import assert from "node:assert/strict";
import process from "node:process";
import { test } from "node:test";
import { applyDayWrites, mergeObservations } from "../residency/index.js";
import { resolveObservation } from "./locationDay.js";
import { scanPhotos } from "./photoScan.js";
import { createFix, POSITIONS } from "./testPositions.js";

const PHONE_TIME_ZONES = ["UTC", "America/Los_Angeles", "Pacific/Auckland"];

/** Delivers fixes one at a time, and returns the recorded countries by date. */
function trackFixes(fixes) {
  let observations = [];
  const dayWrites = [];
  for (const observation of fixes.map(resolveObservation).filter(Boolean)) {
    const result = mergeObservations(observations, [observation]);
    observations = result.observations;
    dayWrites.push(...result.dayWrites);
  }
  const { dayRecords } = applyDayWrites({ dayRecords: [], dayWrites, today: "2026-10-12" });
  return Object.fromEntries(dayRecords.map(({ date, countryCodes }) => [date, countryCodes]));
}

function createFixesViaBrussels(fields) {
  return [
    createFix("frankfurt", "2025-05-01T08:00Z"),
    createFix("brussels", "2025-05-01T11:00Z", fields),
    createFix("london", "2025-05-01T14:00Z"),
  ];
}

const TRACKING_CASES = {
  "an evening in Los Angeles is on the previous UTC date": {
    fixes: [createFix("losAngeles", "2025-12-17T04:30Z")],
    expected: { "2025-12-16": ["US"] },
  },
  "the first hour of the year in Madrid is in the new year": {
    fixes: [createFix("madrid", "2025-12-31T23:30Z")],
    expected: { "2026-01-01": ["ES"] },
  },
  "a fix that arrives a day late counts on its own date only": {
    fixes: [createFix("madrid", "2025-05-02T08:00Z"), createFix("paris", "2025-05-01T18:00Z")],
    expected: { "2025-05-01": ["FR"], "2025-05-02": ["ES"] },
  },
  "a fix at 800 km/h adds no country": {
    fixes: createFixesViaBrussels({ speedMetersPerSecond: 800 / 3.6 }),
    expected: { "2025-05-01": ["DE", "GB"] },
  },
  "a fix at 10,000 m adds no country": {
    fixes: createFixesViaBrussels({ altitudeMeters: 10000, speedMetersPerSecond: -1 }),
    expected: { "2025-05-01": ["DE", "GB"] },
  },
  "a fix on a train at 300 km/h adds its country": {
    fixes: createFixesViaBrussels({ speedMetersPerSecond: 300 / 3.6, altitudeMeters: null }),
    expected: { "2025-05-01": ["DE", "BE", "GB"] },
  },
  "a 20-minute visit that arrives last is put in travel order": {
    fixes: [
      createFix("hendaye", "2025-05-01T10:00Z"),
      createFix("hendaye", "2025-05-01T10:40Z"),
      createFix("irun", "2025-05-01T10:20Z"),
    ],
    expected: { "2025-05-01": ["FR", "ES", "FR"] },
  },
  "a flight east over the date line lands in the earlier year": {
    fixes: [
      createFix("singapore", "2026-01-01T00:30+08:00"),
      createFix("losAngeles", "2025-12-31T23:30-08:00"),
    ],
    expected: { "2025-12-31": ["US"], "2026-01-01": ["SG"] },
  },
  "the dates between two fixes stay unrecorded": {
    fixes: [createFix("madrid", "2025-03-01T12:00Z"), createFix("madrid", "2025-03-05T12:00Z")],
    expected: { "2025-03-01": ["ES"], "2025-03-05": ["ES"] },
  },
};

for (const timeZone of PHONE_TIME_ZONES) {
  for (const [name, { fixes, expected }] of Object.entries(TRACKING_CASES)) {
    test(`${name} (TZ ${timeZone})`, () => {
      process.env.TZ = timeZone;
      assert.deepEqual(trackFixes(fixes), expected);
    });
  }

  test(`a Tokyo photo has its Tokyo date (TZ ${timeZone})`, async () => {
    process.env.TZ = timeZone;
    const { days } = await scanPhotos({
      photos: [{ id: "1", timestampMs: Date.parse("2025-03-09T22:30Z") }],
      dayRecords: [{ date: "2025-03-09", countryCodes: ["GB"], source: "manual" }],
      firstDate: "2025-03-09",
      lastDate: "2025-03-10",
      readPosition: async () => POSITIONS.tokyo,
    });
    assert.deepEqual(days, [{ date: "2025-03-10", countryCodes: ["JP"] }]);
  });
}
