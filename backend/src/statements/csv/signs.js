// Decides whether a file's amounts need their sign inverted or a fee subtracted.
import Big from "big.js";
import { countItems } from "../collections.js";
import { createRowError } from "../statementErrors.js";
import { formatAmount, negateAmount } from "../statementValues.js";
import { countAccountSteps, groupByAccount } from "./accountGroups.js";
import { movesBalanceBothWays } from "./balances.js";
import {
  CARD_REPAYMENT_PATTERN,
  CREDIT_MARK_PATTERN,
  DEBIT_MARK_PATTERN,
  SALARY_PATTERN,
} from "./cellVocabulary.js";
import { normalizeWords } from "./words.js";

const REPAYMENT_SAMPLE_SIZE = 50;

/** Returns "debit" or "credit" for a cell such as "D", "Af" or "+", or null. */
export function parseDirection(cell) {
  const words = /\d/.test(cell) ? "" : normalizeWords(cell);
  if (cell === "-" || DEBIT_MARK_PATTERN.test(words)) return "debit";
  return cell === "+" || CREDIT_MARK_PATTERN.test(words) ? "credit" : null;
}

function createQuestion(type, values, { date, description, amount, fee, currency }) {
  const options = values.map((value) => ({ value }));
  return { type, options, transaction: { date, description, amount, fee, currency } };
}

/** Returns "negative" or "positive", or null when the rows do not show how purchases are signed. */
function inferPurchaseSign(rows) {
  const matchesText = (pattern) => (row) => pattern.test(normalizeWords(row.description));
  const positiveRows = rows.filter(({ amount }) => Number(amount) > 0);
  const negativeRows = rows.filter(({ amount }) => Number(amount) < 0);
  const countDebits = (list) => countItems(list, ({ direction }) => direction === "debit");
  const debitDifference = countDebits(negativeRows) - countDebits(positiveRows);
  if (debitDifference !== 0) return debitDifference > 0 ? "negative" : "positive";

  if (positiveRows.length === 0 || positiveRows.length < negativeRows.length) {
    // A little-used card can have more repayments than purchases.
    const sample = negativeRows.slice(0, REPAYMENT_SAMPLE_SIZE);
    const repaymentCount = countItems(sample, matchesText(CARD_REPAYMENT_PATTERN));
    return repaymentCount > 0 && repaymentCount * 3 >= sample.length ? null : "negative";
  }
  if (negativeRows.length === 0) return null;
  if (positiveRows.some(matchesText(SALARY_PATTERN))) return "negative";
  if (positiveRows.some(matchesText(CARD_REPAYMENT_PATTERN))) return "negative";
  if (negativeRows.some(matchesText(CARD_REPAYMENT_PATTERN))) return "positive";
  return positiveRows.length === negativeRows.length && countAccountSteps(rows) > 0
    ? "negative"
    : null;
}

/** No one answer can sign unsigned amounts that move the running balance both up and down. */
function assertOneDirection(rows) {
  if (rows.some(({ amount }) => amount.startsWith("-"))) return;
  const [{ rowNumber, amount } = {}] = groupByAccount(rows).find(movesBalanceBothWays) ?? [];
  if (rowNumber) throw createRowError({ rowNumber, field: "direction", text: amount });
}

/**
 * Card issuers often write purchases as positive numbers. Returns `{ rows, isInverted, question }`,
 * where question is set when neither rows nor answer settle it.
 */
export function applyPurchaseSign(rows, answer) {
  assertOneDirection(rows);
  const purchaseSign = answer ?? inferPurchaseSign(rows);
  if (purchaseSign === "negative") return { rows };
  if (purchaseSign === "positive") {
    const negatedRows = rows.map((row) => ({ ...row, amount: negateAmount(row.amount) }));
    return { rows: negatedRows, isInverted: true };
  }
  const example =
    rows.find(({ amount }) => Number(amount) > 0) ?? rows.find(({ amount }) => Number(amount) < 0);
  // The first option is the one under which the example is money out.
  const values = Number(example.amount) > 0 ? ["positive", "negative"] : ["negative", "positive"];
  return { rows, question: createQuestion("purchaseSign", values, example) };
}

/**
 * When a file's only credit is negative, either the bank writes credits so or a credit was taken
 * back. Returns `{ rows, question }`, as applyPurchaseSign does.
 */
export function applyCreditSign(rows, answer) {
  const credits = rows.filter(({ isNegatedCredit }) => isNegatedCredit);
  if (credits.length !== 1) return { rows };
  const reversal = { ...credits[0], amount: negateAmount(credits[0].amount) };
  const reversedRows = rows.with(rows.indexOf(credits[0]), reversal);
  const stepDifference = countAccountSteps(reversedRows) - countAccountSteps(rows);
  // A card's balance falls with a repayment as a current account's does with a reversal.
  if (stepDifference < 0 || answer === "negative") return { rows };
  if (answer === "positive") return { rows: reversedRows };
  return { rows, question: createQuestion("creditSign", ["negative", "positive"], reversal) };
}

/**
 * A fee column is either charged on top of the amount or already part of it. The running balance
 * shows which. Returns `{ rows, question }`, as applyPurchaseSign does.
 */
export function applyFees(rows, answer) {
  const example = rows.find(({ fee }) => Number(fee) !== 0);
  if (!example) return { rows };
  // A fee with the less usual sign is a refund.
  const countFees = (sign) => countItems(rows, ({ fee }) => Math.sign(fee) === sign);
  const chargeSign = countFees(-1) > countFees(1) ? -1 : 1;
  const netRows = rows.map((row) => ({
    ...row,
    amount: formatAmount(Big(row.amount).minus(Big(row.fee ?? 0).times(chargeSign))),
  }));
  const stepDifference = countAccountSteps(netRows) - countAccountSteps(rows);
  if (stepDifference !== 0) return { rows: stepDifference > 0 ? netRows : rows };
  if (answer) return { rows: answer === "separate" ? netRows : rows };
  return { rows: netRows, question: createQuestion("feeMode", ["separate", "included"], example) };
}
