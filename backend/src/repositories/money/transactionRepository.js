import { queryRows } from "../../database/queries.js";

export async function listAccountTransactions(database, accountId) {
  return queryRows(
    database,
    "SELECT id, date, amount, description FROM transactions WHERE account_id = $1",
    [accountId],
  );
}

export async function insertTransactions(database, { accountId, transactions }) {
  const columns = [
    "externalId",
    "date",
    "amount",
    "currency",
    "description",
    "merchant",
    "status",
  ].map((field) => transactions.map((transaction) => transaction[field]));
  await database.query(
    `INSERT INTO transactions (account_id, external_id, date, amount, currency, description, merchant, status)
     SELECT $1, * FROM unnest($2::text[], $3::date[], $4::numeric[], $5::text[], $6::text[], $7::text[], $8::text[])`,
    [accountId, ...columns],
  );
}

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
