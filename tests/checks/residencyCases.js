// Usage: node tests/checks/residencyCases.js <cases.json>
// Evaluates each case under three time zones. docs/day-counting.md describes the file.
import { readFile } from "node:fs/promises";
import { listDates } from "@bideworth/domain/calendar";
import { evaluateResidencyRule, evaluateSchengenRule } from "@bideworth/domain/residency";

const TIME_ZONES = ["UTC", "America/Los_Angeles", "Pacific/Auckland"];

function createDayRecords({ stays, exemptions = [] }) {
  const recordsByDate = {};
  for (const { countryCode, fromDate, toDate } of stays) {
    for (const date of listDates(fromDate, toDate)) {
      recordsByDate[date] ??= { date, countryCodes: [], source: "manual" };
      recordsByDate[date].countryCodes.push(countryCode);
    }
  }
  for (const { exemption, fromDate, toDate } of exemptions) {
    for (const date of listDates(fromDate, toDate)) recordsByDate[date].exemption = exemption;
  }
  return Object.values(recordsByDate);
}

function listMismatches(testCase) {
  const evaluateRule =
    testCase.countryCode === "SCHENGEN" ? evaluateSchengenRule : evaluateResidencyRule;
  const result = evaluateRule({ ...testCase, dayRecords: createDayRecords(testCase) });
  return Object.entries(testCase.expected)
    .filter(([key, expectedValue]) => result?.[key] !== expectedValue)
    .map(
      ([key, expectedValue]) =>
        `${testCase.id}: ${key} is ${result?.[key]}, expected ${expectedValue}`,
    );
}

const [casesPath] = process.argv.slice(2);
if (!casesPath) {
  console.error("Usage: node tests/checks/residencyCases.js <cases.json>");
  process.exit(2);
}
const testCases = JSON.parse(await readFile(casesPath, "utf8"));
for (const timeZone of TIME_ZONES) {
  process.env.TZ = timeZone;
  const failures = testCases.map(listMismatches).filter((mismatches) => mismatches.length > 0);
  console.log(
    `${timeZone}: ${testCases.length - failures.length} of ${testCases.length} cases pass`,
  );
  for (const mismatch of failures.flat()) console.error(mismatch);
  if (failures.length > 0) process.exitCode = 1;
}
