// A signed amount is a Big that is positive for money in and negative for money out.
import Big from "big.js";
import { countItems } from "../../../statements/collections.js";
import { CARD_REPAYMENT_PATTERN, SALARY_PATTERN } from "../../../statements/csv/cellVocabulary.js";
import { normalizeWords } from "../../../statements/csv/words.js";

const ZERO = Big(0);

/** A card prints what is owed as a positive number, and money in as negative or with CR. */
function getSignedValue({ value, mark }, isDebt) {
  return isDebt && !mark ? value.neg() : value;
}

function hasRow(rows, pattern, sign) {
  return rows.some(
    ({ description, amount }) =>
      amount?.value.cmp(0) === sign && pattern.test(normalizeWords(description)),
  );
}

/** Returns whether an unmarked positive amount is money out, or null when nothing shows it. */
function detectDebtSigns(rows, { isCard, hasBalances }) {
  const amounts = rows.map((row) => row.amount).filter(Boolean);
  const minusCount = countItems(amounts, ({ value, mark }) => value.lt(0) && !mark);
  if (amounts.length === 0 || amounts.some(({ mark }) => mark === "debit")) return false;
  if (minusCount === 0) return amounts.some(({ mark }) => mark) || (isCard && hasBalances) || null;
  if (minusCount * 2 > amounts.length || hasRow(rows, SALARY_PATTERN, 1)) return false;
  if (isCard || hasRow(rows, CARD_REPAYMENT_PATTERN, -1)) return true;
  return hasBalances || amounts.some(({ mark }) => mark) ? false : null;
}

function getPrintedAmount({ debit, credit, amount }, hasDebtSigns) {
  if (amount) return getSignedValue(amount, hasDebtSigns);
  return (credit?.value ?? ZERO).minus(debit?.value.abs() ?? ZERO);
}

/**
 * Follows the balance through rows. Returns null on a mismatch, or `{ transactions, checkedCount }`,
 * where checkedCount is the number of rows that lie between two balances.
 */
function followBalance(rows, { opening, closing, hasDebtSigns, isDebt }) {
  let balance = opening && getSignedValue(opening, isDebt);
  let checkedCount = 0;
  let pendingCount = 0;
  const transactions = [];
  for (const row of rows) {
    const printedBalance = row.balance && getSignedValue(row.balance, isDebt);
    let amount = getPrintedAmount(row, hasDebtSigns);
    if (hasDebtSigns === null && balance && printedBalance?.lt(balance)) amount = amount.neg();
    transactions.push({ dateText: row.dateText, description: row.description, amount });

    if (balance) {
      balance = balance.plus(amount);
      pendingCount += 1;
    }
    if (printedBalance) {
      if (balance && !balance.eq(printedBalance)) return null;
      balance = printedBalance;
      checkedCount += pendingCount;
      pendingCount = 0;
    }
  }
  if (!balance || !closing) return { transactions, checkedCount };
  if (!balance.eq(getSignedValue(closing, isDebt))) return null;
  return { transactions, checkedCount: checkedCount + pendingCount };
}

/**
 * Signs rows and checks them against the printed balances, oldest or newest first. Returns
 * `{ status, transactions }`. The status is one of:
 * - "reconciled": every row is checked;
 * - "unchecked": no balance disagrees, but some rows have none to check against;
 * - "direction_unknown": nothing shows whether an unchecked row is money in or out;
 * - "mismatch": the rows disagree with a balance.
 */
export function reconcileRows(rows, { opening, closing, isCard }) {
  const hasBalances = Boolean(opening && closing) || rows.some((row) => row.balance);
  const hasDebtSigns = detectDebtSigns(rows, { isCard, hasBalances });
  const mayBeDebt = isCard || hasDebtSigns;
  const result = (mayBeDebt ? [true, false] : [false])
    .flatMap((isDebt) =>
      [rows, rows.toReversed()].map((orderedRows) =>
        followBalance(orderedRows, { opening, closing, hasDebtSigns, isDebt }),
      ),
    )
    .find(Boolean);

  if (!result) return { status: "mismatch", transactions: [] };
  const { transactions, checkedCount } = result;
  const isReconciled = checkedCount === rows.length;
  // A balance that only rises could be savings or a card's debt.
  const hasDirectionFromBalance = isReconciled && transactions.some(({ amount }) => amount.lt(0));
  if (hasDebtSigns === null && !hasDirectionFromBalance)
    return { status: "direction_unknown", transactions: [] };
  return { status: isReconciled ? "reconciled" : "unchecked", transactions };
}
