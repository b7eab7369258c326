import { addDays, getUtcDate, MINUTE_MS } from "@bideworth/domain/calendar";
import { BankError, isRefusal } from "./BankError.js";

export const MAX_PAGE_COUNT = 1000;
const MAX_ROW_COUNT = 200000;
const PAGING_TIMEOUT_MS = 10 * MINUTE_MS;
// The last period is inside the 90 days that banks serve without a new authentication.
const HISTORY_DAY_COUNTS = [730, 365, 89];

/** Returns each page's rows. fetchPage(url) resolves to `{ rows, nextUrl }`. Never returns a partial list. */
export async function fetchPages(firstUrl, fetchPage, clock) {
  const startedAt = clock.getNow();
  const visitedUrls = new Set();
  const pages = [];
  let rowCount = 0;

  function findProblem(url) {
    if (visitedUrls.has(url)) return "links to a page that it already returned";
    if (pages.length >= MAX_PAGE_COUNT) return `exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`;
    if (rowCount >= MAX_ROW_COUNT) return `exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}`;
    if (clock.getNow() - startedAt > PAGING_TIMEOUT_MS)
      return `exceeds PAGING_TIMEOUT_MS ${PAGING_TIMEOUT_MS}`;
    return null;
  }

  let url = firstUrl;
  while (url) {
    const problem = findProblem(url);
    if (problem) throw new BankError("bank_unavailable", `The paged list ${problem}`);
    visitedUrls.add(url);
    const { rows, nextUrl } = await fetchPage(url);
    pages.push(rows);
    rowCount += rows.length;
    url = nextUrl;
  }
  return pages;
}

/**
 * Joins pages, without the rows that repeat from an earlier page. Equal rows on one page, and rows
 * for which isIdentifiable(row) is false, can be separate purchases and all stay.
 */
export function joinPages(pages, isIdentifiable) {
  const pageIndexesByRow = new Map();
  return pages.flatMap((rows, pageIndex) =>
    rows.filter((row) => {
      if (!isIdentifiable(row)) return true;
      const key = JSON.stringify(row);
      if (!pageIndexesByRow.has(key)) pageIndexesByRow.set(key, pageIndex);
      return pageIndexesByRow.get(key) === pageIndex;
    }),
  );
}

/** Calls fetchSince(firstDate) from fromDate, then with shorter periods while the bank refuses. */
export async function fetchLongestHistory({ fromDate, clock }, fetchSince) {
  const today = getUtcDate(clock.getNow());
  const historyDates = HISTORY_DAY_COUNTS.map((dayCount) => addDays(today, -dayCount));
  const firstDates = fromDate
    ? [fromDate, ...historyDates.filter((date) => date > fromDate)]
    : historyDates;
  for (const firstDate of firstDates.slice(0, -1)) {
    try {
      return await fetchSince(firstDate);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
  return fetchSince(firstDates.at(-1));
}
