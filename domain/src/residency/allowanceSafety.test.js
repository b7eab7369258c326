// Follows the app's own advice over generated histories, and checks that no test is met as a result.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { addDays } from "../calendar/index.js";
import { summarizeCountry } from "./residencySummary.js";
import { COUNTRY_RULES } from "./rules/countryRules.js";
import { getUkStartYear } from "./rules/ukTies.js";
import { createDayRecords } from "./testRecords.js";
import { evaluateTrip } from "./tripEvaluation.js";

const RUN_OPTIONS = { seed: 183, numRuns: 15 };
const FIRST_DATE = "2025-01-01";
const TRIP_DAY_COUNT = 200;

const ukAnswersArbitrary = fc.record({
  wasResidentInPriorThreeYears: fc.boolean(),
  hasFamilyTie: fc.boolean(),
  hasAccommodationTie: fc.boolean(),
  hasCountryTie: fc.constant(null),
});

/** Generates consecutive stays in countryCode and elsewhere. The last one ends yesterday. */
function createResidencyArbitrary(countryCode) {
  const stayArbitrary = fc.tuple(
    fc.constantFrom(countryCode, "JP", "BR"),
    fc.integer({ min: 1, max: 90 }),
  );
  return fc
    .tuple(fc.array(stayArbitrary, { minLength: 3, maxLength: 12 }), ukAnswersArbitrary)
    .map(([stays, ukAnswers]) => {
      const dayRecords = [];
      for (const [stayCode, dayCount] of stays)
        dayRecords.push(
          ...createDayRecords(stayCode, addDays(FIRST_DATE, dayRecords.length), dayCount),
        );
      const today = addDays(FIRST_DATE, dayRecords.length);
      const ukTies = [{ ...ukAnswers, startYear: getUkStartYear(today) }];
      return { countryCode, dayRecords, today, ukTies, limits: [], taxResidence: "JP" };
    })
    .filter((residency) => summarizeCountry(residency).status !== "over");
}

/** Returns the country's status after a stay of dayCount days that starts today. */
function getStatusAfterStay(residency, dayCount) {
  const { countryCode, dayRecords, today } = residency;
  return summarizeCountry({
    ...residency,
    dayRecords: [...dayRecords, ...createDayRecords(countryCode, today, dayCount)],
    today: addDays(today, Math.max(dayCount - 1, 0)),
  }).status;
}

function listKnownExcesses({ countryCode, ...residency }, lastDate) {
  const trip = { countryCode, firstDate: addDays(residency.today, 1), lastDate };
  return evaluateTrip({ ...residency, trip }).excesses.filter(({ kind }) => kind !== "unknownTies");
}

for (const countryCode of Object.keys(COUNTRY_RULES)) {
  const assertProperty = (checkResidency) =>
    fc.assert(fc.property(createResidencyArbitrary(countryCode), checkResidency), RUN_OPTIONS);

  test(`using every day left in ${countryCode} does not go over`, () => {
    assertProperty((residency) => {
      const { remainingDayCount } = summarizeCountry(residency);
      assert.notEqual(getStatusAfterStay(residency, remainingDayCount), "over");
    });
  });

  test(`leaveByDate is the last date on which a trip to ${countryCode} has no excess`, () => {
    assertProperty((residency) => {
      const [excess] = listKnownExcesses(residency, addDays(residency.today, TRIP_DAY_COUNT));
      fc.pre(Boolean(excess?.leaveByDate));
      const hasExcess = (lastDate) => listKnownExcesses(residency, lastDate).length > 0;
      assert.deepEqual([excess.leaveByDate, addDays(excess.leaveByDate, 1)].map(hasExcess), [
        false,
        true,
      ]);
    });
  });
}
