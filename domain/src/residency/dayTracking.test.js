import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { listDates } from "../calendar/index.js";
import { applyDayWrites } from "./dayRecords.js";
import { isDayConflict, mergeObservations, planConflictResolution } from "./dayTracking.js";

const DATE = "2026-05-01";
const countryCodeLists = fc.array(fc.constantFrom("ES", "FR", "IT", "GB"), { minLength: 1 });

function createObservations(countryCodes) {
  return countryCodes.map((countryCode, index) => ({
    countryCode,
    date: DATE,
    timestampMs: index,
  }));
}

/** Delivers newObservations one at a time, and returns the countries recorded for DATE. */
function recordObservations(newObservations) {
  let observations = [];
  let dayRecords = [];
  for (const observation of newObservations) {
    const result = mergeObservations(observations, [observation]);
    observations = result.observations;
    ({ dayRecords } = applyDayWrites({ dayRecords, dayWrites: result.dayWrites, today: DATE }));
  }
  return dayRecords[0].countryCodes;
}

test("mergeObservations writes nothing for a further fix in the same country", () => {
  const [first, second] = createObservations(["ES", "ES"]);
  assert.deepEqual(mergeObservations([first], [second]).dayWrites, []);
});

test("mergeObservations retains 4 of 1,000 fixes that alternate across a border", () => {
  const countryCodes = Array(500).fill(["FR", "CH"]).flat();
  assert.equal(mergeObservations([], createObservations(countryCodes)).observations.length, 4);
});

test("mergeObservations retains the last 14 dates", () => {
  const newObservations = listDates("2026-05-01", "2026-05-20").map((date) => ({
    countryCode: "ES",
    date,
    timestampMs: Date.parse(date),
  }));
  assert.equal(mergeObservations([], newObservations).observations[0].date, "2026-05-07");
});

test("a tracked day holds every country that was observed", () => {
  const property = fc.property(countryCodeLists, (countryCodes) => {
    const recordedCodes = recordObservations(createObservations(countryCodes));
    assert.deepEqual(new Set(recordedCodes), new Set(countryCodes));
  });
  fc.assert(property, { seed: 3 });
});

test("a tracked day ends in the country of its last fix", () => {
  const property = fc.property(countryCodeLists, (countryCodes) => {
    assert.equal(recordObservations(createObservations(countryCodes)).at(-1), countryCodes.at(-1));
  });
  fc.assert(property, { seed: 3 });
});

test("the order in which fixes arrive does not change a tracked day", () => {
  const deliveryOrders = countryCodeLists.chain((countryCodes) =>
    fc.shuffledSubarray(createObservations(countryCodes), { minLength: countryCodes.length }),
  );
  const property = fc.property(deliveryOrders, (observations) => {
    const inTimeOrder = observations.toSorted(
      (first, second) => first.timestampMs - second.timestampMs,
    );
    assert.deepEqual(recordObservations(observations), recordObservations(inTimeOrder));
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

const CONFLICT_CASES = [
  { recordedCodes: ["FR"], countryCodes: ["FR", "ES"], expectedCodes: ["FR", "ES"] },
  { recordedCodes: ["FR"], countryCodes: ["FR", "ES", "FR"], expectedCodes: ["FR", "ES", "FR"] },
  { recordedCodes: ["ES", "GB"], countryCodes: ["ES", "FR"], expectedCodes: ["ES", "FR", "GB"] },
  { recordedCodes: [], countryCodes: ["ES"], expectedCodes: ["ES"] },
];

for (const { expectedCodes, ...conflict } of CONFLICT_CASES) {
  test(`planConflictResolution merges [${conflict.countryCodes}] into [${conflict.recordedCodes}]`, () => {
    assert.deepEqual(planConflictResolution(conflict).countryCodes, expectedCodes);
  });
}

const ROUTE_CASES = [
  { recordedCodes: ["GB", "FR"], countryCodes: ["GB", "FR", "GB"], expected: true },
  { recordedCodes: ["GB", "FR"], countryCodes: ["FR", "GB"], expected: true },
  { recordedCodes: ["GB", "FR"], countryCodes: ["GB"], expected: false },
  { recordedCodes: ["GB", "FR", "GB"], countryCodes: ["GB", "FR"], expected: false },
];

for (const { expected, ...day } of ROUTE_CASES) {
  test(`isDayConflict is ${expected} for [${day.countryCodes}] on [${day.recordedCodes}]`, () => {
    assert.equal(isDayConflict(day), expected);
  });
}
