// Every function takes distinct dates in ascending order.
import { addDays } from "../../calendar/index.js";

/** Returns how many dates are before `date`, by binary search. */
export function countDatesBefore(dates, date) {
  let lowIndex = 0;
  let highIndex = dates.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (dates[middleIndex] < date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns how many dates are on or before `date`. */
export function countDatesThrough(dates, date) {
  const index = countDatesBefore(dates, date);
  return dates[index] === date ? index + 1 : index;
}

export function countDatesBetween(dates, { firstDate, lastDate }) {
  return countDatesThrough(dates, lastDate) - countDatesBefore(dates, firstDate);
}

/** Groups dates into `{ firstDate, lastDate }` ranges, bridging gaps of up to maxGapDays. */
export function groupIntoRanges(dates, maxGapDays = 0) {
  const ranges = [];
  let index = 0;
  while (index < dates.length) {
    const firstDate = dates[index];
    let lastIndex;
    do {
      lastIndex = index;
      index = countDatesThrough(dates, addDays(dates[lastIndex], maxGapDays + 1)) - 1;
    } while (index > lastIndex);
    ranges.push({ firstDate, lastDate: dates[lastIndex] });
    index += 1;
  }
  return ranges;
}
