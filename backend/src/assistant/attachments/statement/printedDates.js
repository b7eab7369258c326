// Dates are quoted as the bank printed them. Rows often omit the year, and 03/04 has two readings.
import { getDayDifference } from "@bideworth/domain/calendar";
import { isDateCell, parseDateCell } from "../../../statements/csv/dateCells.js";

const MAX_DATE_WORD_COUNT = 5;
const LEAP_YEAR = 2000;
const MID_LEAP_YEAR_DATE = `${LEAP_YEAR}-07-01`;
const RANGE_SEPARATOR_PATTERN = /^(?:to|through|thru|until|bis|au|al|a|tot|t\/m|[-–—])$/i;

function isPrintedDate(text) {
  return (
    !text.includes(":") &&
    !/^\d+$/.test(text) &&
    (isDateCell(text) || isDateCell(`${text} ${LEAP_YEAR}`))
  );
}

function findLongestDate(getWords) {
  for (let wordCount = MAX_DATE_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    const text = getWords(wordCount).join(" ");
    if (isPrintedDate(text)) return text;
  }
  return null;
}

/** Returns the date that text starts with, or null. */
export function findLeadingDate(text) {
  const words = text.split(" ");
  return findLongestDate((wordCount) => words.slice(0, wordCount));
}

/** Returns `{ firstDateText, lastDateText }` for a range such as "1 Dec to 31 Dec 2026", or null. */
export function findDateRange(text) {
  const words = text.split(" ");
  for (const [index, word] of words.entries()) {
    if (!RANGE_SEPARATOR_PATTERN.test(word)) continue;
    const firstDateText = findLongestDate((wordCount) => words.slice(0, index).slice(-wordCount));
    const lastDateText = findLeadingDate(words.slice(index + 1).join(" "));
    if (firstDateText && lastDateText) return { firstDateText, lastDateText };
  }
  return null;
}

function parsePrintedDate(text, { dateOrder, year }) {
  return parseDateCell(text, dateOrder) ?? parseDateCell(`${text} ${year}`, dateOrder);
}

/** Lists the ISO dates of dateTexts in each date order, within one year and across a New Year. */
function listReadings(dateTexts) {
  return ["day_first", "month_first"].flatMap((dateOrder) => {
    const dates = dateTexts.map((text) => parsePrintedDate(text, { dateOrder, year: LEAP_YEAR }));
    if (!dates.every(Boolean)) return [];
    const newYearDates = dateTexts.map((text, index) =>
      dates[index] < MID_LEAP_YEAR_DATE
        ? dates[index]
        : parsePrintedDate(text, { dateOrder, year: LEAP_YEAR - 1 }),
    );
    return [dates, newYearDates];
  });
}

function getSpanDays({ firstDate, lastDate }) {
  return getDayDifference(firstDate, lastDate);
}

/** Returns the earliest and latest of dateTexts, in the reading that spans the fewest days. */
export function getDateRange(dateTexts) {
  const [shortestRange] = listReadings(dateTexts)
    .map((dates) => {
      const sortedDates = dates.toSorted();
      return { dates, firstDate: sortedDates[0], lastDate: sortedDates.at(-1) };
    })
    .sort((first, second) => getSpanDays(first) - getSpanDays(second));
  if (!shortestRange) return { firstDateText: dateTexts[0], lastDateText: dateTexts.at(-1) };
  const { dates, firstDate, lastDate } = shortestRange;
  return {
    firstDateText: dateTexts[dates.indexOf(firstDate)],
    lastDateText: dateTexts[dates.indexOf(lastDate)],
  };
}
