import { classifyLines } from "./classifyLines.js";
import { collectRows } from "./collectRows.js";
import { findHeadingCurrency, listAmountCurrencies } from "./currency.js";
import { findDateRange, getDateRange } from "./printedDates.js";
import { reconcileRows } from "./reconcile.js";

const TITLE_PATTERN =
  /statement|transactions|kontoauszug|relev[eé]|extracto|extrato|estratto|afschrift/i;
const CARD_PATTERN = /minimum (?:re)?payment|credit limit|credit card statement|payment due date/i;
const PAGE_NUMBER_PATTERN =
  /\b(?:page|seite|p[aá]gina|blatt) (\d+) ?(?:of|von|sur|de|di|van|\/) ?(\d+)/gi;

function joinLines(lines) {
  return lines.map((line) => line.text).join("\n");
}

/** Returns the lines above the transactions, with the table header. */
function listHeadingLines(lines) {
  const headerIndex = lines.findIndex(({ type }) => type === "header");
  if (headerIndex >= 0) return lines.slice(0, headerIndex + 1);
  const rowIndex = lines.findIndex(({ type, dateText }) => type === "transaction" && dateText);
  return lines.slice(0, Math.max(rowIndex, 0));
}

function findBalance(balances, type) {
  return balances.find((balance) => balance.type === type)?.money;
}

function hasMissingPages(lines, balances) {
  const hasClosing = Boolean(findBalance(balances, "closing"));
  // Some banks close a statement with a dated "carried forward". An undated one ends a page.
  const lastBalance = balances.at(-1);
  if (!hasClosing && lastBalance?.type === "carriedForward" && !lastBalance.isDated) return true;
  const matches = [...joinLines(lines).matchAll(PAGE_NUMBER_PATTERN)];
  const pageNumbers = new Set(matches.map(([, pageNumber]) => pageNumber));
  return matches.some(([, , pageCount]) => Number(pageCount) > pageNumbers.size);
}

/**
 * Reads the extracted text of a bank or card statement, or returns null for another document.
 * `status` and `transactions` are those of reconcileRows.
 */
export function readStatement(text) {
  // The heading names the currency, which decides how many decimals an amount has.
  const headingLines = listHeadingLines(classifyLines(text.split("\f", 2).join(""), null));
  const headingText = joinLines(headingLines);
  const headingCurrency = findHeadingCurrency(headingText);

  const lines = classifyLines(text, headingCurrency);
  const { rows, hasUnreadRows } = collectRows(lines);
  const balances = lines.flatMap((line) => line.balances ?? []);
  const hasBankColumns = rows.some((row) => !row.amount);
  const { status, transactions } = reconcileRows(rows, {
    opening: findBalance(balances, "opening") ?? findBalance(balances, "broughtForward"),
    closing: findBalance(balances.toReversed(), "closing"),
    isCard: CARD_PATTERN.test(headingText),
  });
  const hasRunningBalance = status !== "mismatch" && rows.filter((row) => row.balance).length > 1;
  const isStatement =
    balances.length > 0 || hasBankColumns || hasRunningBalance || TITLE_PATTERN.test(headingText);
  if (rows.length === 0 || !isStatement) return null;

  const currencies = listAmountCurrencies(rows, balances);
  const rowPeriod = getDateRange(rows.map((row) => row.dateText));
  const hasHeader = lines.some(({ type }) => type === "header");
  const isComplete =
    status === "reconciled" && ["opening", "closing"].every((type) => findBalance(balances, type));
  return {
    printedPeriod: headingLines.map((line) => findDateRange(line.text)).find(Boolean) ?? null,
    rowPeriod,
    currency: currencies[0] ?? headingCurrency,
    status,
    transactions,
    // The rows lead from the opening to the closing balance, so no other page has transactions.
    isComplete,
    hasMissingPages: hasMissingPages(lines, balances),
    hasMixedCurrencies: currencies.length > 1,
    // Without a header, a dated line of the account summary reads as a row.
    hasDoubtfulRows:
      !hasHeader || hasUnreadRows || rows.some((row) => !row.hasOwnDate && !row.balance),
  };
}
