import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_LIMIT } from "./limits.js";
import { summarizeCountries } from "./residencySummary.js";
import { createStayRecords } from "./testRecords.js";

const today = "2026-10-12";

function getDayCounts(dayRecords, options = {}) {
  const summaries = summarizeCountries({ dayRecords, limits: [], today, ...options });
  return Object.fromEntries(summaries.map((summary) => [summary.countryCode, summary.dayCount]));
}

test("summarizeCountries counts a travel day once in each country", () => {
  const dayRecords = [{ date: "2026-05-01", countryCodes: ["CY", "GR", "CY"], source: "manual" }];
  assert.deepEqual(getDayCounts(dayRecords), { CY: 1, GR: 1 });
});

test("summarizeCountries counts only the selected year", () => {
  assert.deepEqual(
    getDayCounts(createStayRecords("ES", "2025-12-29", "2026-01-02"), { year: 2025 }),
    { ES: 3 },
  );
});

test("summarizeCountries counts from the limit's yearStart", () => {
  const limits = [{ ...DEFAULT_LIMIT, countryCode: "GB", yearStart: "04-06" }];
  assert.deepEqual(getDayCounts(createStayRecords("GB", "2026-04-01", "2026-04-10"), { limits }), {
    GB: 5,
  });
});

test("summarizeCountries counts planned days from today onward", () => {
  const dayRecords = createStayRecords("ES", "2026-10-10", "2026-10-14", "planned");
  assert.equal(summarizeCountries({ dayRecords, limits: [], today })[0].plannedDayCount, 3);
});
