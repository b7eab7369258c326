import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_LIMIT } from "./limits.js";
import { createDayRecords, TWO_TIE_LEAVER_ANSWERS } from "./testRecords.js";
import { evaluateTrip } from "./tripEvaluation.js";

const RESIDENCY = {
  dayRecords: [],
  limits: [],
  ukTies: [],
  taxResidence: "AE",
  today: "2026-10-12",
};
const SPANISH_DAYS = createDayRecords("ES", "2026-01-01", 180);

function evaluateDates([countryCode, firstDate, lastDate], overrides) {
  return evaluateTrip({ ...RESIDENCY, ...overrides, trip: { countryCode, firstDate, lastDate } });
}

function listExcesses(trip, overrides) {
  return evaluateDates(trip, overrides).excesses.map(({ kind, timing, date, leaveByDate }) => [
    kind,
    timing,
    date,
    leaveByDate,
  ]);
}

test("a trip over the limit gives the first day over and the day to leave", () => {
  assert.deepEqual(listExcesses(["ES", "2026-11-01", "2026-11-10"], { dayRecords: SPANISH_DAYS }), [
    ["limit", "during", "2026-11-04", "2026-11-03"],
  ]);
});

test("a trip that ends on the last allowed day has no excess", () => {
  assert.deepEqual(
    listExcesses(["ES", "2026-11-01", "2026-11-03"], { dayRecords: SPANISH_DAYS }),
    [],
  );
});

test("a trip's summary gives the days left after it", () => {
  const { summary } = evaluateDates(["ES", "2026-11-01", "2026-11-02"], {
    dayRecords: SPANISH_DAYS,
  });
  assert.equal(summary.remainingDayCount, 1);
});

test("a trip that is over on its first day has no day to leave", () => {
  const dayRecords = createDayRecords("ES", "2026-01-01", 183);
  assert.deepEqual(listExcesses(["ES", "2026-11-01", "2026-11-03"], { dayRecords }), [
    ["limit", "during", "2026-11-01", null],
  ]);
});

test("a limit that was passed earlier is reported as before the trip", () => {
  const dayRecords = createDayRecords("ES", "2026-01-01", 190);
  assert.deepEqual(listExcesses(["ES", "2026-11-01", "2026-11-03"], { dayRecords }), [
    ["limit", "before", "2026-07-03", null],
  ]);
});

test("a trip that pushes a later plan over is reported as after it", () => {
  const dayRecords = [
    ...SPANISH_DAYS,
    ...createDayRecords("ES", "2026-12-01", 3, { source: "planned" }),
  ];
  assert.deepEqual(listExcesses(["ES", "2026-11-01", "2026-11-02"], { dayRecords }), [
    ["limit", "after", "2026-12-02", null],
  ]);
});

test("next year's excess is not an effect of this year's trip", () => {
  const dayRecords = createDayRecords("ES", "2027-01-01", 200, { source: "planned" });
  assert.deepEqual(listExcesses(["ES", "2026-11-01", "2026-11-02"], { dayRecords }), []);
});

test("a trip across New Year starts a new yearly count", () => {
  assert.deepEqual(listExcesses(["ES", "2026-12-01", "2027-08-01"]), [
    ["limit", "during", "2027-07-03", "2027-07-02"],
  ]);
});

test("a trip across New Year can meet a rolling test within the limit", () => {
  assert.deepEqual(listExcesses(["AE", "2026-11-01", "2027-05-31"]), [
    ["rule", "during", "2027-05-02", "2027-05-01"],
  ]);
});

test("a return that joins a short absence to a Swiss stay is over on arrival", () => {
  const dayRecords = createDayRecords("CH", "2026-07-20", 80);
  assert.deepEqual(listExcesses(["CH", "2026-10-25", "2026-10-27"], { dayRecords }), [
    ["rule", "during", "2026-10-25", null],
  ]);
});

test("a visitor's trip is checked against Schengen", () => {
  assert.deepEqual(listExcesses(["AT", "2027-01-01", "2027-04-10"], { isSchengenShown: true }), [
    ["schengen", "during", "2027-04-01", "2027-03-31"],
  ]);
});

test("a trip to Réunion is checked against the French test", () => {
  const dayRecords = createDayRecords("FR", "2026-01-01", 180);
  assert.deepEqual(listExcesses(["RE", "2026-11-01", "2026-11-10"], { dayRecords }), [
    ["rule", "during", "2026-11-04", "2026-11-03"],
  ]);
});

test("a UK trip past 15 nights asks for the ties", () => {
  assert.equal(listExcesses(["GB", "2026-11-01", "2026-11-20"])[0][0], "unknownTies");
});

// A leaver may spend 90 midnights with two ties, and 45 with three.
const TWO_UK_TIES = {
  startYear: 2026,
  wasResidentInPriorThreeYears: true,
  hasFamilyTie: true,
  hasAccommodationTie: true,
  hasWorkTie: false,
  hasNinetyDayTie: false,
  hasCountryTie: false,
};
const UK_RESIDENCY = {
  ukTies: [TWO_UK_TIES],
  dayRecords: createDayRecords("GB", "2026-05-01", 87),
};

test("a UK trip can end on the date of its first midnight over the limit", () => {
  assert.deepEqual(listExcesses(["GB", "2026-11-01", "2026-11-10"], UK_RESIDENCY), [
    ["rule", "during", "2026-11-04", "2026-11-04"],
  ]);
});

test("a UK trip that ends on its leaveByDate has no excess", () => {
  assert.deepEqual(listExcesses(["GB", "2026-11-01", "2026-11-04"], UK_RESIDENCY), []);
});

test("a UK trip's summary does not count the midnight after departure", () => {
  const { summary } = evaluateDates(["GB", "2026-11-01", "2026-11-03"], UK_RESIDENCY);
  assert.equal(summary.remainingDayCount, 1);
});

test("a UK trip's last midnight counts when another UK plan starts the next day", () => {
  const dayRecords = [
    ...UK_RESIDENCY.dayRecords,
    ...createDayRecords("GB", "2026-11-05", 1, { source: "planned" }),
  ];
  const { excesses } = evaluateDates(["GB", "2026-11-01", "2026-11-04"], {
    ...UK_RESIDENCY,
    dayRecords,
  });
  assert.equal(excesses[0].date, "2026-11-04");
});

test("a UK trip must end a day earlier when its departure day is deemed", () => {
  const dayRecords = [
    ...createDayRecords("GB", "2026-05-01", 30, { countryCodes: ["GB", "FR"] }),
    ...createDayRecords("GB", "2026-07-01", 42),
  ];
  const ukTies = [{ ...TWO_UK_TIES, hasWorkTie: true }];
  assert.deepEqual(listExcesses(["GB", "2026-11-01", "2026-11-10"], { dayRecords, ukTies }), [
    ["rule", "during", "2026-11-04", "2026-11-03"],
  ]);
});

test("a Portuguese trip can end on the date of its 184th midnight", () => {
  assert.deepEqual(listExcesses(["PT", "2026-11-01", "2027-05-31"]), [
    ["rule", "during", "2027-05-03", "2027-05-03"],
  ]);
});

test("a corrected plan is evaluated without its old dates", () => {
  const replacedStay = { countryCode: "ES", firstDate: "2026-11-01", lastDate: "2026-11-03" };
  const dayRecords = [
    ...SPANISH_DAYS,
    ...createDayRecords("ES", "2026-11-01", 3, { source: "planned" }),
  ];
  const trip = { countryCode: "ES", firstDate: "2026-12-01", lastDate: "2026-12-03", replacedStay };
  assert.deepEqual(evaluateTrip({ ...RESIDENCY, dayRecords, trip }).excesses, []);
});

test("a target country has no excess", () => {
  const limits = [{ ...DEFAULT_LIMIT, countryCode: "ES", isTarget: true }];
  assert.deepEqual(
    listExcesses(["ES", "2026-11-01", "2026-11-10"], { dayRecords: SPANISH_DAYS, limits }),
    [],
  );
});

test("a trip that ends before it starts is rejected", () => {
  assert.throws(() => evaluateDates(["ES", "2026-11-10", "2026-11-01"]), {
    code: "date_range_reversed",
  });
});

test("a UK trip is over only from the night that adds the country tie", () => {
  const dayRecords = [
    ...createDayRecords("AE", "2026-04-06", 70),
    ...createDayRecords("GB", "2026-07-01", 60),
  ];
  assert.deepEqual(
    listExcesses(["GB", "2026-11-01", "2026-11-20"], {
      dayRecords,
      ukTies: [TWO_TIE_LEAVER_ANSWERS],
    }),
    [["rule", "during", "2026-11-10", "2026-11-10"]],
  );
});
