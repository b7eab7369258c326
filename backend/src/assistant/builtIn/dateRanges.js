import { addDays, addMonths, getYear, isCalendarDate } from "@bideworth/domain/calendar";
import { GB as britishDateParser } from "chrono-node/en";

export const INVALID_PERIOD = { kind: "invalid" };

const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! i\\b)|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
const DAY = "\\d{1,2}";
const YEAR = "(?: (?:19|20)\\d\\d)?";
const DAY_RANGE = `(${DAY})(?:-| (?:to|until|through|and) (?:the )?)(${DAY})`;
const NUMERIC_DATE = `${DAY}[/.]${DAY}(?:[/.]\\d{2,4})?`;
const DATE_PATTERN = new RegExp(
  `(?<!\\S)(?:(last|next) )?(\\d{4}-\\d\\d-\\d\\d|${NUMERIC_DATE}|${DAY} ${MONTH}${YEAR}|${MONTH}(?: ${DAY})?${YEAR})(?!\\S)`,
  "g",
);
const RANGE_CONNECTOR_PATTERN = /\b(to|until|through|leav\w+|return\w*|back|depart\w*)\b|^ $/;
const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };
const YEAR_OFFSETS = { last: -1, this: 0, next: 1 };

/** Rewrites text so that each date stands alone: "3 to 17 july" becomes "3 july to 17 july". */
function expandDates(text, today) {
  return text
    .replace(/\b((?:from|between) .+?) (?:up )?(?:to|until|and) now\b/, "$1 to today")
    .replace(new RegExp(`\\b(${MONTH}) (?:of|in) (?=\\d{4}\\b)`, "g"), "$1 ")
    .replace(
      new RegExp(
        `\\b(?:mon|tues|wednes|thurs|fri|satur|sun)day (?=(?:the )?\\d|${MONTH} \\d)`,
        "g",
      ),
      "",
    )
    .replace(/\b(yesterday|today|tomorrow)s?\b/g, (_, word) => addDays(today, DAY_OFFSETS[word]))
    .replace(new RegExp(`(\\d) of (${MONTH})\\b`, "g"), "$1 $2")
    .replace(new RegExp(`(?<!\\S|${MONTH} )${DAY_RANGE} (${MONTH})\\b`), "$1 $3 to $2 $3")
    .replace(new RegExp(`\\b(${MONTH}) ${DAY_RANGE}(?!\\S| ${MONTH}\\b)`), "$1 $2 to $1 $3")
    .replace(
      new RegExp(`\\b(${MONTH}(?: ${DAY})?) (?:of )?(last|this|next) year`, "g"),
      (_, date, word) => `${date} ${getYear(today) + YEAR_OFFSETS[word]}`,
    );
}

/** Returns `{ year?, month, day? }`, or null for a date that does not exist. */
function parseDate(dateText) {
  const hasYear = /\d{4}|[/.]\d+[/.]/.test(dateText);
  const isNumeric = /[/.]/.test(dateText);
  // chrono needs a year to read a bare month. A leap year also admits 29 February.
  const yearSuffix = hasYear ? "" : `${isNumeric ? "/" : " "}2000`;
  const fullText = dateText.replaceAll(".", "/") + yearSuffix;
  const [result] = britishDateParser.parse(fullText);
  if (result?.text !== fullText) return null;
  return {
    year: hasYear ? result.start.get("year") : undefined,
    month: result.start.get("month"),
    day: result.start.isCertain("day") ? result.start.get("day") : undefined,
  };
}

function formatIsoDate(year, { month, day = 1 }) {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

function createRange(start, end, startYear) {
  const fromDate = formatIsoDate(startYear, start);
  const crossesNewYear = formatIsoDate(startYear, { ...end, day: end.day ?? 31 }) < fromDate;
  const endDate = formatIsoDate(
    start.year && end.year ? end.year : startYear + Number(crossesNewYear),
    end,
  );
  return { fromDate, toDate: end.day ? endDate : addDays(addMonths(endDate, 1), -1) };
}

/** Without a year, picks the nearest range in the direction of the question. */
function resolveRange(start, end, { today, isFuture, modifier }) {
  if (start.year) return createRange(start, end, start.year);
  const ranges = [-1, 0, 1].map((offset) =>
    createRange(start, end, (end.year ?? getYear(today)) + offset),
  );
  if (end.year) return ranges.find((range) => getYear(range.toDate) === end.year);
  if (modifier === "last") return ranges.findLast((range) => range.toDate < today);
  if (modifier === "next") return ranges.find((range) => range.fromDate > today);
  return isFuture
    ? ranges.find((range) => range.toDate >= today)
    : ranges.findLast((range) => range.fromDate <= today);
}

/** "3/7" is 3 July or 7 March, unless another date shows that the day comes first. */
function hasAmbiguousOrder(dateTexts) {
  const numericDates = dateTexts
    .filter((text) => /[/.]/.test(text))
    .map((text) => text.split(/[/.]/).map(Number));
  return (
    numericDates.some(([first, second]) => first !== second && second <= 12) &&
    numericDates.every(([first]) => first <= 12)
  );
}

function isRange(text, [first, second, third]) {
  if (!second) return true;
  const connector = text.slice(first.index + first[0].length, second.index);
  return !third && (RANGE_CONNECTOR_PATTERN.test(connector) || /\bbetween\b/.test(text));
}

function readRange(text, matches, options) {
  const dateTexts = matches.map((match) => match[2]);
  if (!isRange(text, matches) || hasAmbiguousOrder(dateTexts)) return INVALID_PERIOD;
  const [start, end = start] = dateTexts.map(parseDate);
  if (!start || !end) return INVALID_PERIOD;

  const isReversed = start.month === end.month && start.day > end.day && !(start.year < end.year);
  const range = resolveRange(start, end, { ...options, modifier: matches[0][1] });
  if (isReversed || !range || range.fromDate > range.toDate) return INVALID_PERIOD;
  if (!Object.values(range).every(isCalendarDate)) return INVALID_PERIOD;
  if (matches.length === 2) return { kind: "range", ...range };
  return { kind: start.day ? "day" : "month", ...range };
}

/** Returns `{ period, remainingText }` for the days and months that text names, or null. */
export function extractDateRange(text, options) {
  const expandedText = expandDates(text, options.today);
  const matches = [...expandedText.matchAll(DATE_PATTERN)];
  if (matches.length === 0) return null;
  return {
    period: readRange(expandedText, matches, options),
    precedingText: expandedText.slice(0, matches[0].index),
    followingText: expandedText
      .slice(matches[0].index)
      .replace(DATE_PATTERN, "")
      .replace(/^ (until|through)\b/, ""),
  };
}
