import { queryRows } from "../../database/queries.js";

/** The lateral join reads at most rowCount index entries per account, however long its history is. */
export async function listRecentTransactions(database, { accountIds, rowCount }) {
  return queryRows(
    database,
    `SELECT recent.* FROM unnest($1::uuid[]) AS account (id)
     CROSS JOIN LATERAL (
       SELECT id, account_id, date, amount, currency, description, merchant, status
       FROM transactions WHERE account_id = account.id ORDER BY date DESC, id DESC LIMIT $2
     ) AS recent
     ORDER BY date DESC, id DESC LIMIT $2`,
    [accountIds, rowCount],
  );
}
