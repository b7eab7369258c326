// A calendar date is a "YYYY-MM-DD" string. It has no time zone and sorts as text.
import { DAY_MS } from "./durations.js";

const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;

export function getUtcDate(instant) {
  return instant.toISOString().slice(0, 10);
}

export function isCalendarDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  const timestampMs = Date.parse(text);
  return !Number.isNaN(timestampMs) && getUtcDate(new Date(timestampMs)) === text;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function addDays(date, dayCount) {
  return getUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns the same day of the month monthCount months on, or that month's last day if it is shorter. */
export function addMonths(date, monthCount) {
  const year = getYear(date);
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthCount;
  const sameDayMs = Date.UTC(year, monthIndex, Number(date.slice(8)));
  const monthEndMs = Date.UTC(year, monthIndex + 1, 0);
  return getUtcDate(new Date(Math.min(sameDayMs, monthEndMs)));
}

/** Returns the date from firstDate to lastDate that is nearest to `date`. */
export function clampDate(date, { firstDate, lastDate }) {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

/** Returns toDate minus fromDate, in days. */
export function getDayDifference(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns every date from firstDate to lastDate inclusive, or none when lastDate is earlier. */
export function listDates(firstDate, lastDate) {
  const dateCount = Math.max(0, getDayDifference(firstDate, lastDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index));
}
