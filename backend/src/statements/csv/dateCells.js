import { addDays } from "@bideworth/domain/calendar";
import { countItems } from "../collections.js";
import { createAmbiguityError } from "../statementErrors.js";
import { createDate } from "../statementValues.js";
import { normalizeWords } from "./words.js";

const MAX_DATE_LENGTH = 60;
const DATE_ORDERS = ["day_first", "month_first", "year_first"];
const SPREADSHEET_EPOCH = "1899-12-30";
const LOCALES = "en de de-AT fr es it pt nl sv da nb fi pl cs hu ro el tr".split(" ");

const TIME_PATTERN = /(?:T|[\s,-]+)\d{1,2}:\d{2}.*$|(?<=\d{4}|-\d{2}) \d{2}\.\d{2}(\.\d{2})?$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.: ]+(\d{1,2})[-/.: ]+(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})(?:\d{6}(?:\[.+\])?)?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/. ]) ?(\d{1,2})[-/. ]+(\d{4}|\d{2})\.?$/;
const DAY_NAME_PATTERN =
  /^(?<day>\d{1,2})(?:st|nd|rd|th|er| de)?[-/. ]*(?<name>\p{L}{3,})(?: de)?[-/., ]*(?<year>\d{4}|\d{2})$/u;
const NAME_DAY_PATTERN =
  /^(?<name>\p{L}{3,})[-/. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d{2})$/u;

// MONTH_NAMES[0] holds the names of January, long and short, in every locale.
const MONTH_FORMATS = LOCALES.flatMap((locale) =>
  ["long", "short"].map(
    (month) => new Intl.DateTimeFormat(locale, { day: "numeric", month, timeZone: "UTC" }),
  ),
);
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  MONTH_FORMATS.map((format) => {
    const parts = format.formatToParts(Date.UTC(2000, monthIndex));
    return normalizeWords(parts.find(({ type }) => type === "month").value);
  }),
);

/** Returns 1 to 12, or 0 when text starts no month's name. */
function getMonthNumber(text) {
  const prefix = normalizeWords(text);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(prefix))) + 1;
}

function stripTime(cell) {
  if (cell.length > MAX_DATE_LENGTH) return "";
  return cell.replace(/\s+/g, " ").replace(TIME_PATTERN, "").replace(WEEKDAY_PATTERN, "");
}

/** Returns the date as written in cell, or null. dateOrder matters only for forms like 01/02/26. */
export function parseDateCell(cell, dateOrder) {
  const text = stripTime(cell);
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const named = (DAY_NAME_PATTERN.exec(text) ?? NAME_DAY_PATTERN.exec(text))?.groups;
  if (named) return createDate(named.year, getMonthNumber(named.name), named.day);

  const [, first, separator, second, third] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!first) return null;
  if (dateOrder === "day_first") return createDate(third, second, first);
  if (dateOrder === "month_first") return createDate(third, first, second);
  // Swedish banks write 26-03-01 for 1 March 2026.
  return separator === "-" ? createDate(first, second, third) : null;
}

export function isDateCell(cell) {
  return DATE_ORDERS.some((dateOrder) => parseDateCell(cell, dateOrder));
}

/** A spreadsheet saves a date that lost its format as a day count. This accepts 1982 to 2064. */
export function isSerialDateCell(cell) {
  return /^[345]\d{4}([.,]\d+)?$/.test(cell);
}

/** Returns `{ dateOrder, question }`: the order that reads the most cells, or answer on a tie. */
function chooseDateOrder(cells, answer) {
  const dateCounts = DATE_ORDERS.map((order) =>
    countItems(cells, (cell) => parseDateCell(cell, order)),
  );
  const orders = DATE_ORDERS.filter((_, index) => dateCounts[index] === Math.max(...dateCounts));
  const example = cells.find(
    (cell) => new Set(orders.map((order) => parseDateCell(cell, order))).size > 1,
  );
  if (!example) return { dateOrder: orders[0] };
  if (orders.includes(answer)) return { dateOrder: answer };

  const options = orders.map((order) => ({ value: order, date: parseDateCell(example, order) }));
  // The file mixes orders, so no answer can read it. The caller names the first row that fails.
  if (options.some(({ date }) => date === null)) return { dateOrder: orders[0] };
  const question = { type: "dateOrder", example, options };
  // Dates with dots nearly always have the day first, so they have a provisional reading.
  if (/^\d+\./.test(example)) return { dateOrder: "day_first", question };
  throw createAmbiguityError(question);
}

/** Returns `dates`, which holds each cell's date or null, with the result of chooseDateOrder. */
export function parseDateCells(cells, dateOrderAnswer) {
  // A file has far fewer distinct dates than rows, so each is parsed once.
  const textsByCell = new Map([...new Set(cells)].map((cell) => [cell, stripTime(cell)]));
  const texts = [...new Set(textsByCell.values())];
  const yearLastTexts = texts.filter((text) => YEAR_LAST_PATTERN.test(text));
  const { dateOrder, question } = chooseDateOrder(yearLastTexts, dateOrderAnswer);
  const parseText = (text) =>
    isSerialDateCell(text)
      ? addDays(SPREADSHEET_EPOCH, parseInt(text, 10))
      : parseDateCell(text, dateOrder);
  const datesByText = new Map(texts.map((text) => [text, parseText(text)]));
  const dates = cells.map((cell) => datesByText.get(textsByCell.get(cell)));
  return { dates, dateOrder, question };
}
