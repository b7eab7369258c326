import { queryRow, queryRows } from "../../database/queries.js";

export async function listAccounts(database, userId) {
  return queryRows(
    database,
    `SELECT accounts.id, connection_id, bank_connections.institution_name, name, type, currency, balance, share_pct,
            balance_updated_at, owner, merged_into_id, hidden, right(account_number, 4) AS last_four
     FROM accounts LEFT JOIN bank_connections ON bank_connections.id = connection_id
     WHERE accounts.user_id = $1 ORDER BY creation_order`,
    [userId],
  );
}

export async function findAccount(database, accountId) {
  return queryRow(
    database,
    "SELECT id, user_id, connection_id, type, currency FROM accounts WHERE id = $1",
    [accountId],
  );
}

/** Inserts the account, or updates the balance of the linked account with that number. Returns its id. */
export async function upsertAccount(database, account) {
  const {
    userId,
    connectionId,
    accountNumber,
    name,
    type,
    currency,
    balance,
    balanceUpdatedAt,
    owner = "me",
  } = account;
  const { id } = await queryRow(
    database,
    `INSERT INTO accounts (user_id, connection_id, account_number, name, type, currency,
                           balance, balance_updated_at, owner)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (connection_id, account_number, currency) DO UPDATE
     SET balance = $7, balance_updated_at = $8
     RETURNING id`,
    [userId, connectionId, accountNumber, name, type, currency, balance, balanceUpdatedAt, owner],
  );
  return id;
}

/** Updates the fields that are defined. */
export async function updateAccount(
  database,
  { accountId, name, owner, balance, balanceUpdatedAt },
) {
  await database.query(
    `UPDATE accounts
     SET name = coalesce($2, name), owner = coalesce($3, owner), balance = coalesce($4, balance),
         balance_updated_at = coalesce($5, balance_updated_at)
     WHERE id = $1`,
    [accountId, name, owner, balance, balanceUpdatedAt],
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
