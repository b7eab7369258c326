import assert from "node:assert/strict";
import { test } from "node:test";
import { createStayRecords } from "./testRecords.js";
import { planTrip, planTripRemoval } from "./trips.js";

const today = "2026-10-12";
const TRIP = { countryCode: "ES", firstDate: "2026-05-02", lastDate: "2026-05-04" };
const UK_RECORDS = createStayRecords("GB", "2026-05-01", "2026-05-10");

function getWrittenCodes(trip, dayRecords) {
  return planTrip({ trip, dayRecords, today }).dayWrites.map((dayWrite) => dayWrite.countryCodes);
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
