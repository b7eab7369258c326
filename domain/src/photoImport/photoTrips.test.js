import assert from "node:assert/strict";
import { test } from "node:test";
import { applyDayWrites } from "../residency/index.js";
import { getPhotoImportRange, groupPhotoTrips, planPhotoImport } from "./photoTrips.js";

const today = "2026-10-12";
const DAYS = [
  { date: "2026-05-01", countryCodes: ["IT"] },
  { date: "2026-05-03", countryCodes: ["IT", "VA", "IT"] },
];

function listTripIds(days) {
  return groupPhotoTrips(days).map((trip) => trip.id);
}

test("getPhotoImportRange starts on 1 January", () => {
  assert.deepEqual(getPhotoImportRange(2, today), { firstDate: "2025-01-01", lastDate: today });
});

test("groupPhotoTrips joins nearby dates without filling the gap", () => {
  assert.deepEqual(groupPhotoTrips(DAYS).at(-1).dates, ["2026-05-01", "2026-05-03"]);
});

test("groupPhotoTrips starts a new trip after a gap of over a week", () => {
  const days = [DAYS[0], { date: "2026-05-09", countryCodes: ["IT"] }];
  assert.deepEqual(listTripIds(days), ["2026-05-09:IT", "2026-05-01:IT"]);
});

test("groupPhotoTrips starts a new trip after a day elsewhere", () => {
  const days = ["IT", "FR", "IT"].map((countryCode, index) => ({
    date: `2026-05-0${index + 1}`,
    countryCodes: [countryCode],
  }));
  assert.deepEqual(listTripIds(days), ["2026-05-03:IT", "2026-05-02:FR", "2026-05-01:IT"]);
});

test("planPhotoImport removes only the excluded trip's country from a shared day", () => {
  const excludedTrips = groupPhotoTrips(DAYS).filter((trip) => trip.countryCode === "VA");
  const { dayWrites } = planPhotoImport({ days: DAYS, excludedTrips, dayRecords: [] });
  assert.deepEqual(dayWrites.at(-1), { date: "2026-05-03", countryCodes: ["IT"], source: "photo" });
});

test("planPhotoImport leaves out a day that was recorded after the scan", () => {
  const dayRecords = DAYS.map(({ date }) => ({ date, countryCodes: ["ES"], source: "photo" }));
  assert.deepEqual(planPhotoImport({ days: DAYS, excludedTrips: [], dayRecords }).dayWrites, []);
});

test("undoWrites restore the plan that the import replaced", () => {
  const dayRecords = [{ date: "2026-05-01", countryCodes: ["ES"], source: "planned" }];
  const plan = planPhotoImport({ days: DAYS, excludedTrips: [], dayRecords });
  const dayWrites = [...plan.dayWrites, ...plan.undoWrites];
  assert.deepEqual(applyDayWrites({ dayRecords, dayWrites, today }).dayRecords, dayRecords);
});

test("undoWrites keep a day that was edited after the import", () => {
  const edit = { date: "2026-05-01", countryCodes: ["FR"], source: "manual" };
  const plan = planPhotoImport({ days: DAYS, excludedTrips: [], dayRecords: [] });
  const dayWrites = [...plan.dayWrites, edit, ...plan.undoWrites];
  assert.deepEqual(applyDayWrites({ dayRecords: [], dayWrites, today }).dayRecords, [edit]);
});
