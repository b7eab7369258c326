import { getBalances, inferBalanceSign } from "./balances.js";
import { negateRows } from "./signs.js";

const listBookedRows = (rows) => rows.filter(({ status }) => status === "booked");

/** A lender can sign a whole statement from its own side: the debt positive, a repayment negative. */
function hasLenderSigns(rows, balanceSignAnswer) {
  return balanceSignAnswer === "owed" && inferBalanceSign(listBookedRows(rows)) === "credit";
}

/**
 * Returns the statement of one account, in the shape that combineStatements takes. isInverted says
 * that the file wrote purchases as positive, so a positive balance is a debt unless rows disprove it.
 */
export function createStatement(accountRows, { noteBalances, isInverted, balanceSignAnswer }) {
  const rows = hasLenderSigns(accountRows, balanceSignAnswer)
    ? negateRows(accountRows)
    : accountRows;
  const bookedRows = listBookedRows(rows);
  const balanceSign = inferBalanceSign(bookedRows) ?? (isInverted ? "owed" : balanceSignAnswer);
  return {
    identifier: rows[0].identifier,
    currency: rows[0].currency,
    ...getBalances(bookedRows, noteBalances, balanceSign),
    isBalanceSignOpen: !balanceSignAnswer && balanceSign !== "owed",
    transactions: rows.map(({ date, amount, merchant, description, status }) => ({
      date,
      amount,
      merchant,
      description,
      status,
    })),
  };
}
