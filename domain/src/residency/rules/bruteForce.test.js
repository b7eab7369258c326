// Compares the evaluators with day-by-day counts that share none of their code or data.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { DAY_MS, listDates } from "../../calendar/index.js";
import { listResidencyIssues } from "../../home/index.js";
import { evaluateResidencyRule } from "./evaluateRule.js";
import { getRequiredHistory } from "./requiredHistory.js";
import { evaluateSchengenRule } from "./schengen.js";

const RUN_OPTIONS = { seed: 183, numRuns: 40 };
const DATES = listDates("2019-01-01", "2025-12-31");

/** Generates a repeating itinerary with travel days, gaps (null) and exemptions, and an asOfDate. */
function createHistoryArbitrary(countryCodes) {
  const stayArbitrary = fc.record({
    countryCode: fc.constantFrom(...countryCodes, "JP", null),
    dayCount: fc.oneof(fc.integer({ min: 1, max: 25 }), fc.integer({ min: 26, max: 150 })),
    exemption: fc.constantFrom(null, null, null, null, "transit", "exceptional", "visa_status"),
  });
  return fc
    .tuple(
      fc.array(stayArbitrary, { minLength: 4 }),
      fc.integer({ min: 400, max: DATES.length - 1 }),
    )
    .map(([stays, asOfIndex]) => {
      const dailyStays = stays.flatMap((stay) => Array(stay.dayCount).fill(stay));
      const dayRecords = DATES.flatMap((date, index) => {
        const previousCode = dailyStays[index % dailyStays.length].countryCode;
        const { countryCode, exemption } = dailyStays[(index + 1) % dailyStays.length];
        const codes = [...new Set([previousCode ?? countryCode, countryCode])];
        return countryCode ? [{ date, countryCodes: codes, exemption, source: "manual" }] : [];
      });
      return { dayRecords, asOfDate: DATES[asOfIndex] };
    });
}

function listMatchingDates({ dayRecords, asOfDate }, isCounted) {
  return dayRecords
    .filter((record) => record.date <= asOfDate && isCounted(record))
    .map(({ date }) => date);
}

/** Clears the exemption of each travel day that starts or ends an ordinary stay in countryCode. */
function clearForeignExemptions({ dayRecords, asOfDate }, countryCode) {
  const ordinaryTimesMs = new Set(
    dayRecords
      .filter(({ countryCodes, exemption }) => countryCodes.join() === countryCode && !exemption)
      .map(({ date }) => Date.parse(date)),
  );
  const isForeign = ({ date, countryCodes }) =>
    countryCodes.length > 1 &&
    [-DAY_MS, DAY_MS].some((offsetMs) => ordinaryTimesMs.has(Date.parse(date) + offsetMs));
  return {
    asOfDate,
    dayRecords: dayRecords.map((record) =>
      isForeign(record) ? { ...record, exemption: null } : record,
    ),
  };
}

/** Returns the counts of the current tax year and the five before it. */
function countYears(dates, { asOfDate }, yearStart) {
  const getTaxYear = (date) => Number(date.slice(0, 4)) - (date.slice(5) < yearStart ? 1 : 0);
  return [0, 1, 2, 3, 4, 5].map(
    (offset) => dates.filter((date) => getTaxYear(date) === getTaxYear(asOfDate) - offset).length,
  );
}

function countWindow(dates, lastDate, yearCount) {
  const excludedDate = `${lastDate.slice(0, 4) - yearCount}${lastDate.slice(4)}`;
  return dates.filter((date) => date > excludedDate && date <= lastDate).length;
}

function sumCounts(counts) {
  return counts.reduce((sum, count) => sum + count);
}

function assertProperty(countryCodes, checkHistory) {
  fc.assert(fc.property(createHistoryArbitrary(countryCodes), checkHistory), RUN_OPTIONS);
}

const YEARLY_RULES = [
  ["ES", "01-01", [], ([current]) => current > 183],
  ["AU", "07-01", [], ([current]) => current >= 183],
  ["HK", "04-01", [], ([current, last]) => current > 180 || current + last > 300],
  [
    "IE",
    "01-01",
    ["transit", "exceptional"],
    ([current, last]) => current >= 183 || (current > 30 && current + last >= 280),
  ],
  [
    "IN",
    "04-01",
    [],
    ([current, ...prior]) =>
      current >= 182 || (current >= 60 && sumCounts(prior.slice(0, 4)) >= 365),
  ],
  [
    "US",
    "01-01",
    ["transit", "exceptional", "visa_status"],
    ([current, last, second]) => current >= 31 && 6 * current + 2 * last + second >= 1098,
  ],
  [
    "ZA",
    "03-01",
    ["transit"],
    (counts) => counts.every((count) => count > 91) && sumCounts(counts.slice(1)) > 915,
  ],
];

for (const [countryCode, yearStart, exemptions, isMet] of YEARLY_RULES) {
  test(`${countryCode} agrees with a brute-force count per tax year`, () => {
    assertProperty([countryCode, countryCode, countryCode], (history) => {
      const dates = listMatchingDates(
        clearForeignExemptions(history, countryCode),
        ({ countryCodes, exemption }) =>
          countryCodes.includes(countryCode) && !exemptions.includes(exemption),
      );
      const counts = countYears(dates, history, yearStart);
      const { dayCount, meetsDayTest } = evaluateResidencyRule({ ...history, countryCode });
      assert.deepEqual([dayCount, meetsDayTest], [counts[0], isMet(counts)]);
    });
  });
}

const ROLLING_RULES = [
  ["AE", (codes) => codes.includes("AE"), (dates, date) => countWindow(dates, date, 1) >= 183],
  ["PT", (codes) => codes.at(-1) === "PT", (dates, date) => countWindow(dates, date, 1) > 183],
  [
    "NO",
    (codes) => codes.includes("NO"),
    (dates, date) => countWindow(dates, date, 1) > 183 || countWindow(dates, date, 3) > 270,
  ],
];

for (const [countryCode, isCounted, isMet] of ROLLING_RULES) {
  test(`${countryCode} agrees with a brute-force count of every window`, () => {
    assertProperty([countryCode, countryCode], (history) => {
      const dates = listMatchingDates(history, ({ countryCodes }) => isCounted(countryCodes));
      const { dayCount, firstMetDate } = evaluateResidencyRule({ ...history, countryCode });
      assert.deepEqual(
        [dayCount, firstMetDate],
        [countWindow(dates, history.asOfDate, 1), dates.find((date) => isMet(dates, date)) ?? null],
      );
    });
  });
}

test("GB agrees with a brute-force count of midnights", () => {
  assertProperty(["GB", "GB"], (history) => {
    const countMidnights = (exemptions) => {
      const isCounted = ({ countryCodes, exemption }) =>
        countryCodes.at(-1) === "GB" && exemptions.includes(exemption);
      const dates = listMatchingDates(clearForeignExemptions(history, "GB"), isCounted);
      return countYears(dates, history, "04-06")[0];
    };
    assert.equal(
      evaluateResidencyRule({ ...history, countryCode: "GB" }).dayCount,
      countMidnights([null, "visa_status"]) + Math.max(0, countMidnights(["exceptional"]) - 60),
    );
  });
});

test("CH agrees with a day-by-day scan for a stay of 90 days", () => {
  assertProperty(["CH"], (history) => {
    const dates = new Set(
      listMatchingDates(history, ({ countryCodes }) => countryCodes.includes("CH")),
    );
    const timeline = DATES.map((date) => (dates.has(date) ? "x" : " ")).join("");
    assert.equal(
      evaluateResidencyRule({ ...history, countryCode: "CH" }).meetsDayTest,
      timeline
        .trim()
        .split(/ {22,}/)
        .some((stay) => stay.length >= 90),
    );
  });
});

test("Schengen agrees with a simulated stay", () => {
  assertProperty(["FR", "GB", "IE"], (history) => {
    const dates = listMatchingDates(
      clearForeignExemptions(history, "FR"),
      ({ countryCodes, exemption }) => countryCodes.includes("FR") && exemption !== "visa_status",
    );
    const timeline = DATES.filter((date) => date < history.asOfDate)
      .slice(-179)
      .map((date) => dates.includes(date));
    let stayDayCount = 0;
    while (timeline.slice(-179).filter(Boolean).length < 90) {
      timeline.push(true);
      stayDayCount += 1;
    }
    assert.equal(evaluateSchengenRule(history).maxStayDays, stayDayCount);
  });
});

for (const countryCodes of [
  ["DE", "NO", "US"],
  ["CH", "GB", "IN"],
  ["HK", "IE", "CY"],
  ["ZA", "ZA", "ZA"],
]) {
  test(`getRequiredHistory keeps the records that decide the issues of ${countryCodes}`, () => {
    assertProperty(countryCodes, ({ dayRecords, asOfDate: today }) => {
      const { firstDate, countries } = getRequiredHistory(today);
      const isRequired = ({ date, countryCodes: codes }) =>
        date >= firstDate ||
        countries.some(
          (country) => date >= country.firstDate && codes.includes(country.countryCode),
        );
      const ukTies = [2020, 2022, 2024].map((startYear) => ({
        startYear,
        wasResidentInPriorThreeYears: true,
      }));
      const residency = { limits: [], ukTies, trackingStartDate: DATES[0], today };
      const pastRecords = dayRecords.filter(({ date }) => date <= today);
      assert.deepEqual(
        listResidencyIssues({ ...residency, dayRecords: pastRecords.filter(isRequired) }),
        listResidencyIssues({ ...residency, dayRecords: pastRecords }),
      );
    });
  });
}
