// Decides whether a file's amounts need their sign inverted or a fee subtracted.
import Big from "big.js";
import { countItems } from "../collections.js";
import { createRowError } from "../statementErrors.js";
import { formatAmount, negateAmount } from "../statementValues.js";
import { countAccountBalanceMatches, groupByAccount } from "./accountGroups.js";
import { movesBalanceBothWays } from "./balances.js";
import { CARD_REPAYMENT_PATTERN, SALARY_PATTERN } from "./cellVocabulary.js";
import { normalizeWords } from "./words.js";

const REPAYMENT_SAMPLE_SIZE = 50;

export function negateRows(rows) {
  return rows.map((row) => ({ ...row, amount: negateAmount(row.amount) }));
}

function createQuestion(type, values, { date, description, amount, fee, currency }) {
  const options = values.map((value) => ({ value }));
  return { type, options, transaction: { date, description, amount, fee, currency } };
}

const isRepayment = ({ description }) => CARD_REPAYMENT_PATTERN.test(normalizeWords(description));
const isSalary = ({ description }) => SALARY_PATTERN.test(normalizeWords(description));
const isMarkedDebit = ({ direction }) => direction === "debit";

/** Returns true when at least a third of the first rows are card repayments. */
function hasManyRepayments(rows) {
  const sample = rows.slice(0, REPAYMENT_SAMPLE_SIZE);
  return sample.length > 0 && countItems(sample, isRepayment) * 3 >= sample.length;
}

/** Returns "negative" or "positive", or null when the rows do not show how purchases are signed. */
function inferPurchaseSign(rows, isCardAccount) {
  const positiveRows = rows.filter(({ amount }) => Number(amount) > 0);
  const negativeRows = rows.filter(({ amount }) => Number(amount) < 0);
  if (negativeRows.length === 0 && positiveRows.length === 0) return "negative";

  const debitDifference =
    countItems(negativeRows, isMarkedDebit) - countItems(positiveRows, isMarkedDebit);
  if (debitDifference !== 0) return debitDifference > 0 ? "negative" : "positive";

  // The share of negative rows says nothing about a card, which can have more refunds than purchases.
  if (!isCardAccount && negativeRows.length > positiveRows.length) {
    return hasManyRepayments(negativeRows) ? null : "negative";
  }
  if (negativeRows.length === 0 || positiveRows.length === 0) return null;
  if (positiveRows.some(isSalary) || positiveRows.some(isRepayment)) return "negative";
  if (negativeRows.some(isRepayment)) return "positive";
  if (isCardAccount || negativeRows.length < positiveRows.length) return null;
  return countAccountBalanceMatches(rows) > 0 ? "negative" : null;
}

/** No one answer can sign unsigned amounts that move the running balance both up and down. */
function assertOneDirection(rows) {
  if (rows.some(({ amount }) => amount.startsWith("-"))) return;
  const [{ rowNumber, amount } = {}] = groupByAccount(rows).find(movesBalanceBothWays) ?? [];
  if (rowNumber) throw createRowError({ rowNumber, field: "direction", text: amount });
}

/** Card issuers often write purchases as positive numbers. */
function applyPurchaseSign(rows, options) {
  assertOneDirection(rows);
  const purchaseSign = options.purchaseSign ?? inferPurchaseSign(rows, options.isCardAccount);
  if (purchaseSign === "negative") return { rows };
  if (purchaseSign === "positive") return { rows: negateRows(rows), isInverted: true };
  const example =
    rows.find(({ amount }) => Number(amount) > 0) ?? rows.find(({ amount }) => Number(amount) < 0);
  // The first option is the one under which the example is money out.
  const values = Number(example.amount) > 0 ? ["positive", "negative"] : ["negative", "positive"];
  return { rows, question: createQuestion("purchaseSign", values, example) };
}

/** When a file's only credit is negative, either the bank writes credits so or it is a reversal. */
function applyCreditSign(rows, answer) {
  const credits = rows.filter(({ isNegatedCredit }) => isNegatedCredit);
  if (credits.length !== 1) return { rows };
  const [reversal] = negateRows(credits);
  const reversedRows = rows.with(rows.indexOf(credits[0]), reversal);
  const matchDifference =
    countAccountBalanceMatches(reversedRows) - countAccountBalanceMatches(rows);
  // A card's balance falls with a repayment as a current account's does with a reversal.
  if (matchDifference < 0 || answer === "negative") return { rows };
  if (answer === "positive") return { rows: reversedRows };
  return { rows, question: createQuestion("creditSign", ["negative", "positive"], reversal) };
}

/**
 * Takes the result of readTransactions and makes money out negative. Returns
 * `{ rows, isInverted, question }`, where question is set when neither rows nor options settle it.
 */
export function applySigns({ rows, hasExplicitDirection }, options) {
  return hasExplicitDirection
    ? applyCreditSign(rows, options.creditSign)
    : applyPurchaseSign(rows, options);
}

/**
 * A fee column is either charged on top of the amount or already part of it. The running balance
 * shows which. Returns `{ rows, question }`, as applySigns does.
 */
export function applyFees(rows, { feeMode }) {
  const example = rows.find(({ fee }) => Number(fee) !== 0);
  if (!example) return { rows };
  // A fee with the less usual sign is a refund.
  const countFees = (sign) => countItems(rows, ({ fee }) => Math.sign(fee) === sign);
  const chargeSign = countFees(-1) > countFees(1) ? -1 : 1;
  const netRows = rows.map((row) => ({
    ...row,
    amount: formatAmount(Big(row.amount).minus(Big(row.fee ?? 0).times(chargeSign))),
  }));
  const matchDifference = countAccountBalanceMatches(netRows) - countAccountBalanceMatches(rows);
  if (matchDifference !== 0) return { rows: matchDifference > 0 ? netRows : rows };
  if (feeMode) return { rows: feeMode === "separate" ? netRows : rows };
  return { rows: netRows, question: createQuestion("feeMode", ["separate", "included"], example) };
}
