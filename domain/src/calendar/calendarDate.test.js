import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, addMonths, isCalendarDate, listDates } from "./calendarDate.js";

test("isCalendarDate accepts 29 February in a leap year", () => {
  assert.equal(isCalendarDate("2024-02-29"), true);
});

for (const text of ["2025-02-29", "2025-13-01", "2025-1-1", "0000-01-01", "2025-01-01T00:00", ""]) {
  test(`isCalendarDate rejects "${text}"`, () => {
    assert.equal(isCalendarDate(text), false);
  });
}

test("addDays crosses a year boundary", () => {
  assert.equal(addDays("2026-01-01", -1), "2025-12-31");
});

test("listDates returns 366 dates for a tax year that contains 29 February", () => {
  assert.equal(listDates("2023-04-06", "2024-04-05").length, 366);
});

test("listDates returns no dates when lastDate precedes firstDate", () => {
  assert.deepEqual(listDates("2026-05-02", "2026-04-01"), []);
});

test("addMonths stops at the end of a shorter month", () => {
  assert.equal(addMonths("2024-02-29", -12), "2023-02-28");
});

for (const [timeZone, month, dayCount] of [
  ["Europe/Madrid", "2025-10", 31],
  ["America/Santiago", "2025-09", 30],
]) {
  test(`listDates returns each date once across the clock change in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const days = listDates(`${month}-01`, `${month}-${dayCount}`).map((date) =>
      Number(date.slice(8)),
    );
    assert.deepEqual(
      days,
      Array.from({ length: dayCount }, (_, index) => index + 1),
    );
  });
}
