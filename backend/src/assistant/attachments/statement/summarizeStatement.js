import { formatMoney, isCurrencyCode } from "@bideworth/domain/money";
import { formatAmount, sumAmounts } from "../../../statements/statementValues.js";
import { listWords } from "../../guide/searchTerms.js";
import { listQuestionTerms, quoteText } from "../passages.js";

const LARGEST_PAYMENT_COUNT = 3;
const MAX_MENTION_COUNT = 3;
const MAX_DESCRIPTION_LENGTH = 60;
// Words of a question that name no payee, although descriptions are full of them.
const BANKING_TERM_PATTERN =
  /^(?:\d+|account|balance|bank|card|money|paid|pay|payment|total|transaction)s?$/;
const NUMBER_FORMAT = new Intl.NumberFormat("en-GB", { minimumFractionDigits: 2 });

const PROBLEM_TEXTS = {
  pages_skipped: "I haven’t added it up, because I couldn’t read every page.",
  pages_missing:
    "Some of its pages seem to be missing, so I haven’t added it up. Attach the whole statement as one PDF.",
  hard_to_read: "I haven’t added it up, because I can’t be sure of every figure.",
  mixed_currencies: "It has amounts in more than one currency, so I haven’t added it up.",
  mismatch:
    "The rows I read don’t add up to the balances it shows, so I won’t give you a total that could be wrong.",
  direction_unknown:
    "It doesn’t show which amounts are money in and which are money out, so I haven’t added it up.",
  unverifiable:
    "I couldn’t find an opening and closing balance to check my reading against, so I won’t give you a total that could be wrong.",
};

/** Returns the key of PROBLEM_TEXTS that rules out a total, or null. */
function findProblem(statement, { isScanned, isHardToRead, skippedPageCount }) {
  if (statement.hasMixedCurrencies) return "mixed_currencies";
  if (statement.isComplete) return null;
  if (skippedPageCount > 0) return "pages_skipped";
  if (isHardToRead) return "hard_to_read";
  if (statement.hasMissingPages) return "pages_missing";
  if (statement.status === "reconciled") return null;
  if (statement.status !== "unchecked") return statement.status;
  return isScanned || statement.hasDoubtfulRows ? "unverifiable" : null;
}

function getTotals(transactions) {
  return {
    transactionCount: transactions.length,
    totalIn: formatAmount(sumAmounts(transactions.filter(({ amount }) => amount.gt(0)))),
    totalOut: formatAmount(sumAmounts(transactions.filter(({ amount }) => amount.lt(0))).abs()),
  };
}

function listLargestPayments(transactions) {
  return transactions
    .filter(({ amount }) => amount.lt(0))
    .sort((first, second) => first.amount.cmp(second.amount))
    .slice(0, LARGEST_PAYMENT_COUNT)
    .map((payment) => ({ ...payment, amount: formatAmount(payment.amount.abs()) }));
}

/** Returns `[{ term, transactionCount, totalIn, totalOut }]` for each term that a row mentions. */
function listMentions(transactions, question) {
  const wordLists = transactions.map(({ description }) => listWords(description));
  return listQuestionTerms(question)
    .filter((term) => !BANKING_TERM_PATTERN.test(term))
    .map((term) => ({
      term,
      ...getTotals(transactions.filter((_, index) => wordLists[index].includes(term))),
    }))
    .filter(({ transactionCount }) => transactionCount > 0)
    .slice(0, MAX_MENTION_COUNT);
}

function createMoneyFormatter(currency) {
  if (isCurrencyCode(currency)) return (amount) => formatMoney(amount, currency);
  return (amount) => (currency ?? "") + NUMBER_FORMAT.format(amount);
}

function describePeriod({ firstDateText, lastDateText }) {
  return `${firstDateText} to ${lastDateText}`;
}

/** Without both end balances, pages may be missing, so this names the rows that were counted. */
function describeOverview({ isComplete, status, rowPeriod }, { heading, totalsText }) {
  const introduction = isComplete
    ? `${heading}:`
    : `${heading}. The rows from ${describePeriod(rowPeriod)} come to`;
  const checkText =
    status === "reconciled"
      ? "That agrees with the balances it shows."
      : "I couldn’t find an opening and closing balance to check that against.";
  return `${introduction} ${totalsText} ${checkText}`;
}

function describeTotals({ transactionCount, totalIn, totalOut }, formatValue) {
  const countText = transactionCount === 1 ? "1 transaction" : `${transactionCount} transactions`;
  return `${formatValue(totalIn)} in and ${formatValue(totalOut)} out, in ${countText}.`;
}

export function summarizeStatement(statement, { question, ...extraction }) {
  const { printedPeriod, rowPeriod, isComplete, currency, transactions, status } = statement;
  const problem = findProblem(statement, extraction);
  // The rows give the statement's period only when none can be missing.
  const period = printedPeriod ?? (isComplete ? rowPeriod : null);
  const heading = period ? `Statement, ${describePeriod(period)}` : "It looks like a statement";
  if (problem) return { period, currency, problem, text: `${heading}. ${PROBLEM_TEXTS[problem]}` };

  const totals = getTotals(transactions);
  const largestPayments = listLargestPayments(transactions);
  const mentions = listMentions(transactions, question);
  const isReconciled = status === "reconciled";
  const formatValue = createMoneyFormatter(currency);
  const paymentLines = largestPayments.map(
    ({ amount, description, dateText }) =>
      `• ${formatValue(amount)}, ${quoteText(description, MAX_DESCRIPTION_LENGTH)}, ${dateText}`,
  );
  const paragraphs = [
    describeOverview(statement, { heading, totalsText: describeTotals(totals, formatValue) }),
    ...mentions.map(
      (mention) => `Rows that mention “${mention.term}”: ${describeTotals(mention, formatValue)}`,
    ),
    ...(paymentLines.length > 0 ? [["Largest payments:", ...paymentLines].join("\n")] : []),
  ];
  const text = paragraphs.join("\n\n");
  return { period, currency, problem, ...totals, isReconciled, largestPayments, mentions, text };
}
