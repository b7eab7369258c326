import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_LIMIT } from "./limits.js";
import { summarizeCountries } from "./residencySummary.js";
import { summarizeSchengen } from "./schengenSummary.js";
import { createDayRecords, TWO_TIE_LEAVER_ANSWERS } from "./testRecords.js";
import { listResidencyWarnings } from "./warnings.js";

const RESIDENCY = { limits: [], ukTies: [], taxResidence: "AE", today: "2026-10-12" };
const PLANNED = { source: "planned" };

function getSummary(countryCode, recordLists, overrides = {}) {
  const summaries = summarizeCountries({
    ...RESIDENCY,
    dayRecords: recordLists.flat(),
    ...overrides,
  });
  return summaries.find((summary) => summary.countryCode === countryCode);
}

test("a rolling test warns although the calendar year is within its limit", () => {
  const { status, limitStatus } = getSummary("PT", createDayRecords("PT", "2025-11-01", 165));
  assert.deepEqual({ status, limitStatus }, { status: "near", limitStatus: "within" });
});

test("a rolling test that only an earlier window met does not warn", () => {
  assert.equal(getSummary("GR", createDayRecords("GR", "2025-08-01", 190)).status, "within");
});

test("days left is the test's when that is stricter than the limit", () => {
  assert.equal(getSummary("TH", createDayRecords("TH", "2026-01-01", 100)).remainingDayCount, 79);
});

test("days left is the limit's when that is stricter than the test", () => {
  const limits = [{ ...DEFAULT_LIMIT, countryCode: "TH", maxDays: 120 }];
  assert.equal(
    getSummary("TH", createDayRecords("TH", "2026-01-01", 100), { limits }).remainingDayCount,
    20,
  );
});

test("Spain's test is the same as the default limit", () => {
  assert.equal(getSummary("ES", createDayRecords("ES", "2026-01-01", 10)).rule.isSameAsLimit, true);
});

test("164 days in Spain do not warn", () => {
  assert.equal(getSummary("ES", createDayRecords("ES", "2026-01-01", 164)).status, "within");
});

test("a target does not warn when the test is met", () => {
  const limits = [{ ...DEFAULT_LIMIT, countryCode: "AE", isTarget: true }];
  assert.equal(
    getSummary("AE", createDayRecords("AE", "2026-01-01", 200), { limits }).status,
    "target",
  );
});

/** 184 days in Cyprus, of which its test leaves out the day of departure. */
function getCyprusTarget(maxDays) {
  const records = [
    createDayRecords("CY", "2026-01-01", 183),
    createDayRecords("CY", "2026-07-03", 1, { countryCodes: ["CY", "GR"] }),
  ];
  const limits = [{ ...DEFAULT_LIMIT, countryCode: "CY", maxDays, isTarget: true }];
  return getSummary("CY", records, { limits });
}

test("the default target is not reached until the country's test is met", () => {
  assert.equal(getCyprusTarget(DEFAULT_LIMIT.maxDays).neededDayCount, 1);
});

test("a member's own target is reached by its own count", () => {
  assert.equal(getCyprusTarget(60).neededDayCount, 0);
});

test("a Swiss stay warns while a return would meet the test", () => {
  assert.equal(getSummary("CH", createDayRecords("CH", "2026-07-15", 75)).status, "near");
});

test("a Swiss stay stops warning once the absence has ended it", () => {
  assert.equal(getSummary("CH", createDayRecords("CH", "2026-07-01", 75)).status, "within");
});

test("a plan across New Year counts toward a rolling test's warning", () => {
  const stays = [
    createDayRecords("AE", "2026-06-01", 100),
    createDayRecords("AE", "2027-01-01", 70, PLANNED),
  ];
  assert.equal(getSummary("AE", stays).status, "near");
});

test("the US warns at 90% of the weighted total", () => {
  const stays = [
    createDayRecords("US", "2025-01-01", 180),
    createDayRecords("US", "2026-01-01", 104),
  ];
  assert.equal(getSummary("US", stays).status, "near");
});

test("full prior years in the US do not warn while this year is far below 31 days", () => {
  assert.equal(getSummary("US", createDayRecords("US", "2024-01-01", 735)).status, "within");
});

test("the UK warns from 14 nights until the ties are given", () => {
  const statuses = [13, 14].map(
    (dayCount) => getSummary("GB", createDayRecords("GB", "2026-05-01", dayCount)).status,
  );
  assert.deepEqual(statuses, ["within", "near"]);
});

test("last tax year's UK ties give no days left in this one", () => {
  const ukTies = [{ startYear: 2025, wasResidentInPriorThreeYears: false }];
  assert.equal(
    getSummary("GB", createDayRecords("GB", "2026-05-01", 5), { ukTies }).remainingDayCount,
    null,
  );
});

function getLeaverRule({ emiratesNightCount, ukNightCount, hasCountryTie = null }) {
  const dayRecords = [
    createDayRecords("AE", "2026-04-06", emiratesNightCount),
    createDayRecords("GB", "2026-10-01", ukNightCount),
  ];
  const ukTies = [{ ...TWO_TIE_LEAVER_ANSWERS, hasCountryTie }];
  return getSummary("GB", dayRecords, { ukTies, today: "2027-01-08" }).rule;
}

test("UK nights left end before the country tie would meet the test", () => {
  assert.equal(getLeaverRule({ emiratesNightCount: 70, ukNightCount: 60 }).remainingDayCount, 9);
});

test("the UK warns when the country tie is about to meet the test", () => {
  assert.equal(getLeaverRule({ emiratesNightCount: 70, ukNightCount: 65 }).status, "near");
});

test("UK nights left use the lower limit when the country tie comes first", () => {
  assert.equal(getLeaverRule({ emiratesNightCount: 20, ukNightCount: 10 }).remainingDayCount, 35);
});

test("UK nights left ignore a country tie that comes after the limit", () => {
  assert.equal(getLeaverRule({ emiratesNightCount: 150, ukNightCount: 60 }).remainingDayCount, 30);
});

test("UK nights left ignore a country tie that the member has denied", () => {
  const rule = getLeaverRule({ emiratesNightCount: 70, ukNightCount: 60, hasCountryTie: false });
  assert.equal(rule.remainingDayCount, 30);
});

test("a UK tax resident has days left without giving ties", () => {
  assert.equal(
    getSummary("GB", createDayRecords("GB", "2026-05-01", 20), { taxResidence: "GB" })
      .remainingDayCount,
    162,
  );
});

test("a country stays listed in January for the days of its running tax year", () => {
  assert.equal(
    getSummary("AU", createDayRecords("AU", "2026-08-01", 9), { today: "2027-01-10" }).rule
      .dayCount,
    9,
  );
});

test("Réunion counts toward the French test but not the French limit or Schengen", () => {
  const dayRecords = [
    ...createDayRecords("FR", "2026-09-01", 5),
    ...createDayRecords("RE", "2026-09-06", 5),
  ];
  const france = getSummary("FR", dayRecords);
  assert.deepEqual(
    [
      france.dayCount,
      getSummary("RE", dayRecords).dayCount,
      france.rule.dayCount,
      summarizeSchengen({ ...RESIDENCY, dayRecords }).dayCount,
    ],
    [5, 5, 10, 5],
  );
});

test("Åland counts toward Finland's limit", () => {
  assert.equal(getSummary("FI", createDayRecords("AX", "2026-07-01", 4)).dayCount, 4);
});

test("a Schengen warning keeps its key through one stay", () => {
  const keys = [81, 90].flatMap((dayCount) => {
    const dayRecords = createDayRecords("AT", "2026-10-10", dayCount);
    return listResidencyWarnings({
      ...RESIDENCY,
      dayRecords,
      isSchengenShown: true,
      today: dayRecords.at(-1).date,
    });
  });
  assert.deepEqual(keys, Array(2).fill({ dedupeKey: "SCHENGEN:near:2026-10-10" }));
});

function listSchengenKeys(dayRecords, dates) {
  return dates
    .flatMap((today) =>
      listResidencyWarnings({ ...RESIDENCY, dayRecords, isSchengenShown: true, today }),
    )
    .map((warning) => warning.dedupeKey)
    .filter((dedupeKey) => dedupeKey.startsWith("SCHENGEN"));
}

test("a Schengen warning keeps its key while the stay's days leave the window", () => {
  const dayRecords = createDayRecords("AT", "2026-01-01", 90);
  assert.deepEqual(
    listSchengenKeys(dayRecords, ["2026-06-29", "2026-06-30", "2026-07-08"]),
    Array(3).fill("SCHENGEN:near:2026-01-01"),
  );
});

test("a Schengen warning keeps its key from day to day in a stay of over a year", () => {
  const dayRecords = createDayRecords("AT", "2025-01-01", 500);
  const [firstKey, secondKey] = listSchengenKeys(dayRecords, ["2026-05-14", "2026-05-15"]);
  assert.match(firstKey, /^SCHENGEN:over/);
  assert.equal(secondKey, firstKey);
});
