// Dates are quoted as the bank printed them. Rows often omit the year, and 03/04 has two readings.
import { isDateCell, parseDateCell } from "../../../statements/csv/dateCells.js";

const MAX_DATE_WORD_COUNT = 5;
const LEAP_YEAR = 2000;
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

/** Returns the range from the first to the last of dateTexts, which may run newest first. */
export function getDateRange(dateTexts) {
  const [firstDateText, lastDateText] = [dateTexts[0], dateTexts.at(-1)];
  const dates = ["day_first", "month_first"]
    .map((dateOrder) => dateTexts.map((text) => parseDateCell(text, dateOrder)))
    .find((candidates) => candidates.every(Boolean));
  return dates && dates[0] > dates.at(-1)
    ? { firstDateText: lastDateText, lastDateText: firstDateText }
    : { firstDateText, lastDateText };
}
