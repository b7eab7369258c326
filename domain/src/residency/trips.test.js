import assert from "node:assert/strict";
import { test } from "node:test";
import { applyDayWrites } from "./dayRecords.js";
import { createStayRecords } from "./testRecords.js";
import { planTrip, planTripRemoval } from "./trips.js";

const today = "2026-10-12";
const TRIP = { countryCode: "ES", firstDate: "2026-05-02", lastDate: "2026-05-04" };
const UK_RECORDS = createStayRecords("GB", "2026-05-01", "2026-05-10");

function getWrittenCodes(trip, dayRecords) {
  return planTrip({ trip, dayRecords, today }).dayWrites.map((dayWrite) => dayWrite.countryCodes);
}

function saveTrip(trip, dayRecords) {
  const { dayWrites } = planTrip({ trip, dayRecords, today });
  return applyDayWrites({ dayRecords, dayWrites, today }).dayRecords;
}

function listRoutes(dayRecords) {
  return dayRecords.map(({ date, countryCodes }) => `${date.slice(5)} ${countryCodes}`);
}

test("planTrip makes travel days of the first and last date", () => {
  assert.deepEqual(getWrittenCodes(TRIP, UK_RECORDS), [["GB", "ES"], ["ES"], ["ES", "GB"]]);
});

test("planTrip ends a day trip in the country already recorded", () => {
  assert.deepEqual(getWrittenCodes({ ...TRIP, lastDate: TRIP.firstDate }, UK_RECORDS), [
    ["GB", "ES", "GB"],
  ]);
});

test("planTrip gives the same writes when a trip is added twice", () => {
  const { dayWrites } = planTrip({ trip: TRIP, dayRecords: UK_RECORDS, today });
  assert.deepEqual(planTrip({ trip: TRIP, dayRecords: dayWrites, today }).dayWrites, dayWrites);
});

test("planTrip ignores a plan that passed unobserved", () => {
  const plannedRecords = createStayRecords("FR", "2026-05-01", "2026-05-10", "planned");
  assert.deepEqual(getWrittenCodes(TRIP, plannedRecords), [["ES"], ["ES"], ["ES"]]);
});

test("planTrip reports the records that it replaces", () => {
  const { replacedRecords } = planTrip({ trip: TRIP, dayRecords: UK_RECORDS, today });
  assert.deepEqual(replacedRecords, [UK_RECORDS[2]]);
});

test("planTrip marks dates after today as planned", () => {
  const trip = { ...TRIP, firstDate: today, lastDate: "2026-10-13" };
  const { dayWrites } = planTrip({ trip, dayRecords: [], today });
  assert.deepEqual(
    dayWrites.map((dayWrite) => dayWrite.source),
    ["manual", "planned"],
  );
});

test("planTrip keeps the source of a tracked day that it does not change", () => {
  const trackedRecords = createStayRecords("ES", "2026-05-03", "2026-05-03", "location");
  assert.deepEqual(
    saveTrip(TRIP, trackedRecords).map((record) => record.source),
    ["manual", "location", "manual"],
  );
});

const NEXT_TRIP = { countryCode: "AE", firstDate: "2026-05-04", lastDate: "2026-05-06" };

test("planTrip keeps the country between back-to-back trips as a stopover", () => {
  assert.deepEqual(getWrittenCodes(NEXT_TRIP, saveTrip(TRIP, UK_RECORDS))[0], ["ES", "GB", "AE"]);
});

test("planTrip drops the first date's stopover when isDirect", () => {
  const trip = { ...NEXT_TRIP, isDirect: true };
  assert.deepEqual(getWrittenCodes(trip, saveTrip(TRIP, UK_RECORDS))[0], ["ES", "AE"]);
});

test("planTrip drops the last date's stopover when isDirect", () => {
  const trip = { ...TRIP, isDirect: true };
  assert.deepEqual(getWrittenCodes(trip, saveTrip(NEXT_TRIP, UK_RECORDS)).at(-1), ["ES", "AE"]);
});

test("planTrip moves replacedStay to the new dates", () => {
  const trip = { ...TRIP, firstDate: "2026-05-04", lastDate: "2026-05-05", replacedStay: TRIP };
  assert.deepEqual(listRoutes(saveTrip(trip, saveTrip(TRIP, []))), ["05-04 ES", "05-05 ES"]);
});

test("planTrip moves the travel day of an extended replacedStay", () => {
  const trip = { ...TRIP, lastDate: "2026-05-05", replacedStay: TRIP };
  const { dayWrites } = planTrip({ trip, dayRecords: saveTrip(TRIP, UK_RECORDS), today });
  assert.deepEqual(listRoutes(dayWrites), ["05-04 ES", "05-05 ES,GB"]);
});

test("planTrip removes the country of replacedStay from its travel days", () => {
  const trip = { ...TRIP, countryCode: "PT", replacedStay: TRIP };
  assert.deepEqual(getWrittenCodes(trip, saveTrip(TRIP, UK_RECORDS)), [
    ["GB", "PT"],
    ["PT"],
    ["PT", "GB"],
  ]);
});

test("planTrip counts the dates that a shortened replacedStay leaves empty", () => {
  const trip = { ...TRIP, lastDate: "2026-05-03", replacedStay: TRIP };
  assert.equal(planTrip({ trip, dayRecords: saveTrip(TRIP, []), today }).clearedDayCount, 1);
});

test("planTrip writes nothing for an unchanged replacedStay", () => {
  assert.deepEqual(getWrittenCodes({ ...TRIP, replacedStay: TRIP }, saveTrip(TRIP, [])), []);
});

test("planTrip reports the last midnight of a UK trip that no country follows", () => {
  const trip = { ...TRIP, countryCode: "GB" };
  assert.equal(planTrip({ trip, dayRecords: [], today }).isLastMidnightCounted, true);
});

const INVALID_TRIPS = {
  date_range_reversed: { lastDate: "2026-05-01" },
  date_invalid: { lastDate: "2026-06-31" },
  date_too_early: { firstDate: "2006-10-11" },
  date_too_late: { lastDate: "2028-10-13" },
  country_unknown: { countryCode: "XX" },
};

for (const [code, fields] of Object.entries(INVALID_TRIPS)) {
  test(`planTrip throws ${code} for ${JSON.stringify(fields)}`, () => {
    assert.throws(() => planTrip({ trip: { ...TRIP, ...fields }, dayRecords: [], today }), {
      code,
    });
  });
}

test("planTripRemoval keeps the other country of a travel day", () => {
  const { dayWrites: dayRecords } = planTrip({ trip: TRIP, dayRecords: UK_RECORDS, today });
  const dayWrites = planTripRemoval({ trip: TRIP, dayRecords });
  assert.deepEqual(
    dayWrites.map((dayWrite) => dayWrite.countryCodes),
    [["GB"], null, ["GB"]],
  );
});
