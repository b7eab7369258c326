import assert from "node:assert/strict";
import { test } from "node:test";
import { getDateRange } from "./printedDates.js";

for (const [description, dateTexts, firstDateText, lastDateText] of [
  ["a late row with an early date", ["02/07", "31/07", "18/07"], "02/07", "31/07"],
  ["rows that run newest first", ["29 Dec", "05 Dec"], "05 Dec", "29 Dec"],
  ["rows across a New Year", ["20 Dec", "31 Dec", "04 Jan"], "20 Dec", "04 Jan"],
  ["month-first dates", ["01/02/26", "01/12/26", "02/01/26"], "01/02/26", "02/01/26"],
]) {
  test(`getDateRange reads ${description}`, () => {
    assert.deepEqual(getDateRange(dateTexts), { firstDateText, lastDateText });
  });
}
