// period: { kind, fromDate?, toDate?, year?, startYear? }. kind is "day", "week", "month", "quarter",
// "year", "range", "taxYear" or "invalid". A tax year has no dates, because they depend on the country.
import { addDays, addMonths, getYear } from "@bideworth/domain/calendar";
import { extractDateRange, INVALID_PERIOD } from "./dateRanges.js";

const OFFSETS = { last: -1, previous: -1, this: 0, current: 0, next: 1 };
const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };
const BOUNDARY_PATTERN =
  /\b(since|from|after|before|(?:up )?until|up to|through|by|as of|between) (?:the )?(?:(?:start|beginning) of )?$/;
const DURATION_PATTERN =
  /(?<!\b(?:in|last|past|next) )\b(?:(another) )?(\d{1,3}|an?|another) (more |extra )?(day|night|week|month)s?\b(?! ago)( more)?/;

function addUnits(date, count, unit) {
  if (unit in MONTHS_PER_UNIT) return addMonths(date, count * MONTHS_PER_UNIT[unit]);
  return addDays(date, unit === "week" ? count * 7 : count);
}

/** A week starts on Monday. */
function getUnitStart(date, unit) {
  if (unit === "day") return date;
  if (unit === "week") return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  const monthIndex = new Date(date).getUTCMonth();
  return addMonths(`${getYear(date)}-01-01`, monthIndex - (monthIndex % MONTHS_PER_UNIT[unit]));
}

/** Returns the calendar unit that is `offset` units from the one containing `date`. */
function createUnitPeriod(date, unit, offset = 0) {
  const fromDate = addUnits(getUnitStart(date, unit), offset, unit);
  const toDate = addDays(addUnits(fromDate, 1, unit), -1);
  return { kind: unit, fromDate, toDate, year: getYear(fromDate) };
}

function createTrailingPeriod(today, count, unit) {
  return { kind: "range", fromDate: addDays(addUnits(today, -count, unit), 1), toDate: today };
}

// Each row is a pattern and a function of its groups and today. The first row that matches applies.
const PERIOD_PATTERNS = [
  [
    /(?<!tax )\b(week|month|year) before last\b/,
    ([unit], today) => createUnitPeriod(today, unit, -2),
  ],
  [
    /\b(?:tax year )?(20\d\d)[/-](?:20)?(\d\d)(?: tax year)?(?!\S)/,
    ([startYear, endYear]) =>
      Number(startYear) + 1 === Number(`20${endYear}`)
        ? { kind: "taxYear", startYear: Number(startYear) }
        : INVALID_PERIOD,
  ],
  [
    /\b(?:(20\d\d) tax year|tax year (20\d\d))\b/,
    ([prefix, suffix]) => ({ kind: "taxYear", year: Number(prefix ?? suffix) }),
  ],
  [
    /\b(?:since the (?:start|beginning) of (?:the|this) |(last|previous|this|current|next) )?(?:tax|fiscal|financial) year\b/,
    ([word = "this"], today) => ({ kind: "taxYear", year: getYear(today) + OFFSETS[word] }),
  ],
  [
    /\b(?:last|past|previous) (\d{1,3}) (day|week|month|year)s?\b/,
    ([count, unit], today) => createTrailingPeriod(today, Number(count), unit),
  ],
  [
    /\b(?:the last|past) (week|month|year)\b/,
    ([unit], today) => createTrailingPeriod(today, 1, unit),
  ],
  [
    /\bnext (\d{1,3}) (day|week|month)s?\b/,
    ([count, unit], today) => ({
      kind: "range",
      fromDate: today,
      toDate: getLastDate(today, { count: Number(count), unit }),
    }),
  ],
  [
    /\bq([1-4])(?: (?:of )?(20\d\d))?\b/,
    ([quarter, year], today) => {
      const period = createUnitPeriod(`${year ?? getYear(today)}-01-01`, "quarter", quarter - 1);
      return year || period.fromDate <= today
        ? period
        : createUnitPeriod(period.fromDate, "quarter", -4);
    },
  ],
  [
    /\b(last|previous|this|current|next) (?:calendar )?(week|month|quarter|year)s?\b/,
    ([word, unit], today) => createUnitPeriod(today, unit, OFFSETS[word]),
  ],
  [
    /\b(?:ytd|(month|year) to date|(?<=(?:start|beginning) of |for )the (month|year))\b/,
    ([unit, otherUnit], today) => createUnitPeriod(today, unit ?? otherUnit ?? "year"),
  ],
  [
    /\b(\d{1,2}) (day|week|month|year)s? ago\b/,
    ([count, unit], today) => createUnitPeriod(today, unit, -count),
  ],
  [
    /(?<!\S)(?:(?:calendar )?year )?((?:19|20)\d\d)(?!\S)/,
    ([year]) => createUnitPeriod(`${year}-01-01`, "year"),
  ],
];

function extractNamedPeriod(text, { today }) {
  for (const [pattern, createPeriod] of PERIOD_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    return {
      period: createPeriod(match.slice(1), today),
      precedingText: text.slice(0, match.index),
      followingText: text.slice(match.index + match[0].length),
    };
  }
  return null;
}

/** Returns "since", "after", "before" or "until", or null when `word` leaves the period as it is. */
function getBoundary(word, { period, isFuture }) {
  if (!word || word === "between") return null;
  // "Payments from December" are in that month, and a trip "from 1 March" still needs its length.
  if (word === "from") return period.kind === "day" && !isFuture ? "since" : null;
  return ["since", "after", "before"].includes(word) ? word : "until";
}

function applyBoundary(period, boundary, today) {
  if (!boundary) return period;
  if (!period.fromDate) return INVALID_PERIOD;
  const datesByBoundary = {
    since: { fromDate: period.fromDate, toDate: period.kind === "range" ? period.toDate : today },
    after: { fromDate: addDays(period.toDate, 1) },
    before: { toDate: addDays(period.fromDate, -1) },
    until: { toDate: period.toDate },
  };
  return { kind: "range", ...datesByBoundary[boundary] };
}

/**
 * Returns the period that normalized text names, if any, and the text without it. isFuture picks
 * the year of a date that has none. anchorDate starts the previous question's period. A second
 * period stays in remainingText.
 */
export function extractPeriod(text, { today, isFuture = false, anchorDate }) {
  const adjacentPeriod = extractAdjacentPeriod(text, anchorDate);
  if (adjacentPeriod) return adjacentPeriod;

  const match = extractDateRange(text, { today, isFuture }) ?? extractNamedPeriod(text, { today });
  if (!match) return { remainingText: text };
  const boundaryWord = BOUNDARY_PATTERN.exec(match.precedingText)?.[1];
  const boundary = getBoundary(boundaryWord, { period: match.period, isFuture });
  return {
    period: applyBoundary(match.period, boundary, today),
    remainingText:
      match.precedingText.replace(BOUNDARY_PATTERN, "").replace(/\bmonth of $/, "") +
      match.followingText,
  };
}

/** Reads "the month before" relative to anchorDate. Returns null when text has no such phrase. */
function extractAdjacentPeriod(text, anchorDate) {
  const match = /\bthe (day|week|month|year) (before|after)( that)?$/.exec(text);
  if (!match || !anchorDate) return null;
  const [, unit, direction] = match;
  return {
    period: createUnitPeriod(anchorDate, unit, direction === "before" ? -1 : 1),
    remainingText: text.slice(0, match.index),
  };
}

/** Returns true for "today" and "as of today". */
export function isToday({ fromDate, toDate }, today) {
  return toDate === today && (fromDate ?? today) === today;
}

/** Returns a length such as "3 weeks", if any. isExtension marks "another week" and "5 more days". */
export function extractDuration(text) {
  const match = DURATION_PATTERN.exec(text);
  if (!match) return { remainingText: text };
  const [phrase, , count, , unit] = match;
  return {
    duration: {
      count: /\d/.test(count) ? Number(count) : 1,
      unit,
      isExtension: /another|more|extra/.test(phrase),
    },
    remainingText: text.replace(DURATION_PATTERN, "").replace(/ +/g, " "),
  };
}

/** Returns the last day of a stay. Its first day counts, so 3 nights end a day later than 3 days. */
export function getLastDate(fromDate, { count, unit }) {
  return addDays(addUnits(fromDate, count, unit), unit === "night" ? 0 : -1);
}
