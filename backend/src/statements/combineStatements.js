// Every format's parser returns statements of this shape:
// { identifier, accountType, currency, opening, closing, isBalanceSignOpen, transactions }
// `opening` and `closing` are balances, `{ amount, date }`. `isBalanceSignOpen` says that a positive
// balance could be a debt. Only `transactions` is required.
import { AppError } from "@bideworth/domain/errors";
import { MAX_STATEMENT_ACCOUNTS } from "@bideworth/domain/statements";
import { listGroups, sortByDate } from "./collections.js";
import { assertRowCount } from "./statementErrors.js";
import { formatAmount, sumAmounts } from "./statementValues.js";

// ISO 4217 reserves this code for "no currency".
const NO_CURRENCY_CODE = "XXX";

function createAccount(statements) {
  const [{ identifier, accountType, currency, isBalanceSignOpen = false }] = statements;
  const listBalances = (key) => statements.map((statement) => statement[key]).filter(Boolean);
  const opening = sortByDate(listBalances("opening")).at(0);
  const closing = sortByDate(listBalances("closing")).at(-1);
  const transactions = statements.flatMap((statement) => statement.transactions);
  const bookedTransactions = transactions.filter(({ status }) => status === "booked");
  const dates = [...new Set(bookedTransactions.map(({ date }) => date))].sort();

  return {
    identifier: identifier || null,
    accountType: accountType ?? null,
    currency: /^[A-Z]{3}$/.test(currency) && currency !== NO_CURRENCY_CODE ? currency : null,
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
    openingBalance: opening?.amount ?? null,
    closingBalance: closing?.amount ?? null,
    closingDate: closing ? (closing.date ?? dates.at(-1) ?? null) : null,
    calculatedBalance: opening
      ? formatAmount(sumAmounts(bookedTransactions).plus(opening.amount))
      : null,
    isBalanceSignOpen,
    transactions,
  };
}

/**
 * Returns one account per identifier and currency. Its `calculatedBalance` is the opening balance
 * plus the booked rows, which equals `closingBalance` when the file adds up.
 */
export function combineStatements(statements) {
  assertRowCount(statements.reduce((count, { transactions }) => count + transactions.length, 0));
  const groups = listGroups(
    statements.filter(({ transactions, closing }) => transactions.length > 0 || closing?.date),
    ({ identifier, currency }) => `${identifier}|${currency}`,
  );
  if (groups.length === 0) {
    throw new AppError("statement_empty", "The statement has no transaction and no dated balance");
  }
  if (groups.length > MAX_STATEMENT_ACCOUNTS) {
    throw new AppError(
      "statement_too_many_accounts",
      `accountCount ${groups.length} exceeds MAX_STATEMENT_ACCOUNTS ${MAX_STATEMENT_ACCOUNTS}`,
    );
  }
  return groups.map(createAccount);
}
