// Each function returns the `{ columns, rows }` of one PDF table for a buildDayReport result.
import { addDays, getDayDifference } from "@bideworth/domain/calendar";
import { formatWeightedDays } from "@bideworth/domain/residency";
import {
  describeCountries,
  describeEdit,
  describeRecordedDate,
  EXEMPTION_LABELS,
  formatBoolean,
  formatDate,
  formatDateRange,
  SOURCE_LABELS,
} from "./dayReportText.js";

/** Merges `{ date, cells }` entries with equal cells on consecutive dates into rows of dates, day count and cells. */
function mergeEqualDays(entries) {
  const ranges = [];
  const latestRangesByKey = new Map();
  for (const { date, cells } of entries) {
    const key = JSON.stringify(cells);
    const range = latestRangesByKey.get(key);
    if (range?.lastDate === addDays(date, -1)) {
      range.lastDate = date;
    } else {
      ranges.push({ firstDate: date, lastDate: date, cells });
      latestRangesByKey.set(key, ranges.at(-1));
    }
  }
  return ranges.map((range) => [
    formatDateRange(range),
    getDayDifference(range.firstDate, range.lastDate) + 1,
    ...range.cells,
  ]);
}

function describeTest({ type, monthCount, priorYearDayCounts, weightedSixths }) {
  const priorYears = `earlier years, latest first: ${priorYearDayCounts?.join(", ")}`;
  switch (type) {
    case "rollingWindow":
      return `Last ${monthCount} months`;
    case "continuousStay":
      return "Current stay, with short absences";
    case "severalYears":
      return `With ${priorYears}`;
    case "substantialPresence":
      return `Weighted total ${formatWeightedDays(weightedSixths)} (${priorYears})`;
    default:
      return "Tax year";
  }
}

function describeOutcome({ firstMetDate }, { isLimitUnknown, asOfDate, period }) {
  if (firstMetDate) return `Met on ${formatDate(firstMetDate)}`;
  if (isLimitUnknown) return "Depends on UK ties";
  return asOfDate < period.lastDate ? "Not met so far" : "Not met on this record";
}

export function createTestTable(report) {
  return {
    columns: { Test: 30, Period: 27, Count: 9, "Met at": 10, Result: 24 },
    rows: report.results.map((result) => [
      describeTest(result),
      formatDateRange({ firstDate: result.firstDate, lastDate: report.asOfDate }),
      result.dayCount,
      result.isReachable && !report.isLimitUnknown ? result.maxDays + 1 : "–",
      describeOutcome(result, report),
    ]),
  };
}

function isCountedDay(day) {
  return day.isCounted ?? day.isPresent;
}

export function createStayTable({ stays }) {
  return {
    columns: { Dates: 35, "Days present": 16, "Days counted": 16, Source: 33 },
    rows: stays.map((stay) => [
      formatDateRange(stay),
      stay.days.length,
      stay.days.filter(isCountedDay).length,
      [...new Set(stay.days.map((day) => SOURCE_LABELS[day.source]))].join(", "),
    ]),
  };
}

export function createGapTable({ gaps }) {
  return {
    columns: { Dates: 35, Days: 65 },
    rows: gaps.map((gap) => [formatDateRange(gap), gap.days.length]),
  };
}

export function createEditTable({ edits }) {
  const entries = edits.map((edit) => {
    const { before, after, editedDate } = describeEdit(edit);
    return { date: edit.date, cells: [before, after, formatDate(editedDate)] };
  });
  return {
    columns: { Dates: 21, Days: 7, Before: 29, After: 29, Edited: 14 },
    rows: mergeEqualDays(entries),
  };
}

function describeEvidence({ exemption, note, documentName }) {
  // A note of many short lines would be taller than a page.
  const singleLineNote = note?.replace(/\s+/g, " ");
  return [EXEMPTION_LABELS[exemption], singleLineNote, documentName && `Document: ${documentName}`]
    .filter(Boolean)
    .join("\n");
}

export function createDayTable({ days }) {
  const entries = days.map((day) => ({
    date: day.date,
    cells: [
      describeCountries(day.countryCodes),
      day.countryCodes ? formatBoolean(isCountedDay(day)) : "",
      SOURCE_LABELS[day.source] ?? "",
      describeRecordedDate(day),
      describeEvidence(day),
    ],
  }));
  return {
    columns: { Dates: 19, Days: 6, Countries: 23, Counts: 8, Source: 14, Recorded: 12, Note: 18 },
    rows: mergeEqualDays(entries),
  };
}
