import { queryPreparedRows } from "../../database/preparedQueries.js";
import { queryRow } from "../../database/queries.js";

/** Selects the accounts of user $1. The aliases and the cast let the rows be nested as JSON. */
export const ACCOUNTS_QUERY = `
  SELECT id, name, type, currency, balance::text, owner, hidden, share_pct AS "sharePct",
         balance_updated_at AS "balanceUpdatedAt", connection_id AS "connectionId",
         institution_id AS "institutionId", institution_name AS "institutionName",
         right(account_number, 4) AS "lastFour", merged_into_id AS "mergedIntoId",
         distinct_from_ids AS "distinctFromIds"
  FROM accounts WHERE user_id = $1 ORDER BY creation_order`;

export async function listAccounts(database, userId) {
  return queryPreparedRows(database, { name: "list_accounts", text: ACCOUNTS_QUERY }, [userId]);
}

export async function findAccount(database, accountId) {
  return queryRow(
    database,
    "SELECT id, user_id, connection_id, type, currency, owner, hidden FROM accounts WHERE id = $1",
    [accountId],
  );
}

/** Inserts the account, or updates the balance of the linked account with that number. Returns its id. */
export async function upsertAccount(database, account) {
  const { id } = await queryRow(
    database,
    `INSERT INTO accounts (user_id, connection_id, institution_id, institution_name, account_number,
                           name, type, currency, balance, balance_updated_at, owner, share_pct, hidden)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT (connection_id, account_number, currency) DO UPDATE
     SET balance = excluded.balance, balance_updated_at = excluded.balance_updated_at
     RETURNING id`,
    [
      account.userId,
      account.connectionId,
      account.institutionId,
      account.institutionName,
      account.accountNumber,
      account.name,
      account.type,
      account.currency,
      account.balance,
      account.balanceUpdatedAt,
      account.owner ?? "me",
      account.sharePct ?? 100,
      account.hidden ?? false,
    ],
  );
  return id;
}

/** Attaches the user's disconnected account with this number to connectionId, unless that has one. */
export async function reattachAccount(
  database,
  { userId, connectionId, institutionId, accountNumber, currency },
) {
  await database.query(
    `UPDATE accounts SET connection_id = $2
     WHERE connection_id IS NULL AND id = (
       SELECT id FROM accounts
       WHERE user_id = $1 AND coalesce(connection_id, $2) = $2
         AND institution_id = $3 AND account_number = $4 AND currency = $5
       ORDER BY connection_id NULLS LAST, creation_order LIMIT 1
     )`,
    [userId, connectionId, institutionId, accountNumber, currency],
  );
}

/** Detaches the connection's other accounts: closed ones, and ones that the consent no longer covers. */
export async function detachUnlistedAccounts(database, { connectionId, listedAccounts }) {
  await database.query(
    `UPDATE accounts SET connection_id = NULL
     WHERE connection_id = $1
       AND (account_number, currency) NOT IN (SELECT * FROM unnest($2::text[], $3::text[]))`,
    [
      connectionId,
      listedAccounts.map(({ accountNumber }) => accountNumber),
      listedAccounts.map(({ currency }) => currency),
    ],
  );
}

/** Updates the fields that are defined. */
export async function updateAccount(
  database,
  { accountId, name, owner, hidden, currency, sharePct, balance, balanceUpdatedAt },
) {
  await database.query(
    `UPDATE accounts
     SET name = coalesce($2, name), owner = coalesce($3, owner), hidden = coalesce($4, hidden),
         currency = coalesce($5, currency), share_pct = coalesce($6, share_pct),
         balance = coalesce($7, balance), balance_updated_at = coalesce($8, balance_updated_at)
     WHERE id = $1`,
    [accountId, name, owner, hidden, currency, sharePct, balance, balanceUpdatedAt],
  );
}

export async function deleteAccount(database, accountId) {
  await database.query("DELETE FROM accounts WHERE id = $1", [accountId]);
}

export async function upsertDailyBalance(database, { accountId, date, balance }) {
  await database.query(
    `INSERT INTO daily_balances (account_id, date, balance) VALUES ($1, $2, $3)
     ON CONFLICT (account_id, date) DO UPDATE SET balance = $3`,
    [accountId, date, balance],
  );
}
