// docs/day-counting.md gives the source of each threshold.
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../calendar/index.js";
import { createDayRecords } from "../testRecords.js";
import { evaluateResidencyRule } from "./evaluateRule.js";

function evaluateRecords(countryCode, recordLists, asOfDate) {
  const dayRecords = recordLists.flat();
  return evaluateResidencyRule({
    countryCode,
    dayRecords,
    asOfDate: asOfDate ?? dayRecords.at(-1).date,
  });
}

/** Evaluates one stay per tax year. dayCounts ends with the year that starts in 2026. */
function evaluateYears(countryCode, yearStart, dayCounts) {
  const recordLists = dayCounts.map((dayCount, index) =>
    createDayRecords(countryCode, `${2027 - dayCounts.length + index}-${yearStart}`, dayCount),
  );
  return evaluateRecords(countryCode, recordLists, addDays(`2027-${yearStart}`, -1));
}

const COUNTRY_CODES_BY_TRIGGER = {
  90: ["CH"],
  180: ["TH"],
  181: ["HK"],
  182: ["IN", "MY"],
  183: ["AE", "AU", "CA", "EE", "GB", "GE", "IE", "IT", "SG", "US"],
  184: ["BR", "CY", "ES", "FR", "GR", "ID", "MT", "NO", "NZ", "PT"],
};

for (const [trigger, countryCodes] of Object.entries(COUNTRY_CODES_BY_TRIGGER)) {
  for (const countryCode of countryCodes) {
    test(`${countryCode} is first met on day ${trigger} of a stay`, () => {
      const { firstMetDate } = evaluateRecords(
        countryCode,
        createDayRecords(countryCode, "2026-07-01", 184),
      );
      assert.equal(firstMetDate, addDays("2026-07-01", trigger - 1));
    });
  }
}

const SEVERAL_YEAR_CASES = [
  ["US", "01-01", [4, 193, 118], true],
  ["US", "01-01", [3, 193, 118], false],
  ["US", "01-01", [365, 365, 30], false],
  ["US", "01-01", [365, 365, 31], true],
  ["IE", "01-01", [140, 140], true],
  ["IE", "01-01", [140, 139], false],
  ["IE", "01-01", [365, 30], false],
  ["HK", "04-01", [170, 131], true],
  ["HK", "04-01", [170, 130], false],
  ["HK", "04-01", [301, 0], true],
  ["IN", "04-01", [365, 0, 0, 0, 60], true],
  ["IN", "04-01", [364, 0, 0, 0, 181], false],
  ["ZA", "03-01", [92, 206, 206, 206, 206, 92], true],
  ["ZA", "03-01", [92, 206, 206, 206, 205, 365], false],
  ["ZA", "03-01", [91, 365, 365, 365, 365, 365], false],
];

for (const [countryCode, yearStart, dayCounts, expected] of SEVERAL_YEAR_CASES) {
  test(`${countryCode} with yearly counts ${dayCounts} is ${expected ? "met" : "not met"}`, () => {
    assert.equal(evaluateYears(countryCode, yearStart, dayCounts).meetsDayTest, expected);
  });
}

test("a country with no count in law has no result", () => {
  assert.equal(evaluateRecords("NL", createDayRecords("NL", "2026-01-01", 300)), null);
});

test("prior US years reduce remainingDayCount", () => {
  assert.equal(evaluateYears("US", "01-01", [60, 90, 100]).remainingDayCount, 42);
});

test("Italy allows one more day in a leap year", () => {
  assert.equal(
    evaluateRecords("IT", createDayRecords("IT", "2028-01-01", 182)).remainingDayCount,
    1,
  );
});

test("planned days do not count", () => {
  const records = createDayRecords("ES", "2026-01-01", 5, { source: "planned" });
  assert.equal(evaluateRecords("ES", records).dayCount, 0);
});

test("days after asOfDate do not count", () => {
  assert.equal(
    evaluateRecords("ES", createDayRecords("ES", "2026-01-01", 200), "2026-01-10").dayCount,
    10,
  );
});

test("overlapping stays in any order count each date once", () => {
  const stays = [createDayRecords("ES", "2026-05-08", 5), createDayRecords("ES", "2026-05-01", 10)];
  assert.equal(evaluateRecords("ES", stays, "2026-05-31").dayCount, 12);
});

test("the UK tax year from 6 April 2023 holds 366 days", () => {
  assert.equal(
    evaluateRecords("GB", createDayRecords("GB", "2023-01-01", 600), "2024-04-05").dayCount,
    366,
  );
});

test("twelve months that include 29 February hold 366 days", () => {
  assert.equal(
    evaluateRecords("NZ", createDayRecords("NZ", "2027-01-01", 600), "2028-06-01").dayCount,
    366,
  );
});

test("a rolling test stays met after its window has passed", () => {
  const result = evaluateRecords("GR", createDayRecords("GR", "2025-01-01", 184), "2026-12-31");
  assert.deepEqual(result, {
    dayCount: 0,
    meetsDayTest: true,
    firstMetDate: "2025-07-03",
    remainingDayCount: 183,
  });
});

test("Norway's 36-month test can leave fewer days than its 12-month test", () => {
  assert.equal(evaluateYears("NO", "01-01", [120, 120, 20]).remainingDayCount, 10);
});

test("a German stay is met on the day after six calendar months", () => {
  assert.equal(
    evaluateRecords("DE", createDayRecords("DE", "2025-11-15", 200)).firstMetDate,
    "2026-05-15",
  );
});

test("an absence of 21 days is part of a continuous stay", () => {
  const stays = [
    createDayRecords("CH", "2026-01-01", 10),
    createDayRecords("CH", "2026-02-01", 10),
  ];
  assert.equal(evaluateRecords("CH", stays).dayCount, 41);
});

test("an absence of 22 days ends a continuous stay", () => {
  const stays = [
    createDayRecords("CH", "2026-01-01", 10),
    createDayRecords("CH", "2026-02-02", 10),
  ];
  assert.equal(evaluateRecords("CH", stays).dayCount, 10);
});

test("a short absence in progress uses up a continuous stay's days left", () => {
  assert.equal(
    evaluateRecords("CH", createDayRecords("CH", "2026-01-01", 59), "2026-03-11").remainingDayCount,
    20,
  );
});

test("Cyprus counts a day trip in and out", () => {
  const dayTrip = createDayRecords("CY", "2026-03-01", 1, { countryCodes: ["GR", "CY", "GR"] });
  assert.equal(evaluateRecords("CY", dayTrip).dayCount, 1);
});

test("Cyprus does not count a day trip out and back", () => {
  const dayTrip = createDayRecords("CY", "2026-03-03", 1, { countryCodes: ["CY", "GR", "CY"] });
  assert.equal(
    evaluateRecords("CY", [createDayRecords("CY", "2026-03-01", 2), dayTrip]).dayCount,
    2,
  );
});

const EXEMPTION_CASES = [
  ["US", "visa_status", 0],
  ["IE", "exceptional", 0],
  ["ZA", "transit", 0],
  ["GB", "transit", 0],
  ["GB", "visa_status", 1],
  ["ZA", "exceptional", 1],
  ["ES", "transit", 1],
];

for (const [countryCode, exemption, expected] of EXEMPTION_CASES) {
  test(`${countryCode} counts a day marked ${exemption} as ${expected}`, () => {
    const records = createDayRecords(countryCode, "2026-05-01", 1, { exemption });
    assert.equal(evaluateRecords(countryCode, records).dayCount, expected);
  });
}
