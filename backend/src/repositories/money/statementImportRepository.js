import { queryRows } from "../../database/queries.js";

/** Returns false when an import with this id exists. */
export async function insertImport(
  database,
  { importId, userId, fileName, layoutKey, answers, createdAt },
) {
  const { rowCount } = await database.query(
    `INSERT INTO statement_imports (id, user_id, file_name, layout_key, answers, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [importId, userId, fileName, layoutKey, answers, createdAt],
  );
  return rowCount === 1;
}

export async function insertImportAccount(database, entry) {
  await database.query(
    `INSERT INTO statement_import_accounts (
       import_id, account_id, label, first_date, last_date, added_count, known_count,
       known_transaction_ids, balance, balance_updated_at, base_balance, base_balance_updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      entry.importId,
      entry.accountId,
      entry.label,
      entry.firstDate,
      entry.lastDate,
      entry.addedCount,
      entry.knownCount,
      entry.knownIds,
      entry.balance,
      entry.balanceUpdatedAt,
      entry.baseBalance,
      entry.baseBalanceUpdatedAt,
    ],
  );
}

/** Returns one entry per import and account, oldest import first. */
export async function listImportEntries(database, userId) {
  return queryRows(
    database,
    `SELECT import_id, account_id, accounts.name AS account_name, file_name, layout_key, answers,
            imports.created_at, label, first_date, last_date, added_count, known_count,
            entries.balance, entries.balance_updated_at, base_balance, base_balance_updated_at
     FROM statement_imports AS imports
     JOIN statement_import_accounts AS entries ON import_id = imports.id
     JOIN accounts ON accounts.id = account_id
     WHERE imports.user_id = $1 ORDER BY imports.creation_order, accounts.creation_order`,
    [userId],
  );
}

/** Gives each row of importId that another import's file also holds to that import. */
export async function transferSharedTransactions(database, importId) {
  await database.query(
    `WITH transferred AS (
       UPDATE transactions SET import_id = other.import_id
       FROM statement_import_accounts AS own
       JOIN statement_import_accounts AS other USING (account_id)
       CROSS JOIN unnest(other.known_transaction_ids) AS known (id)
       WHERE own.import_id = $1 AND other.import_id <> $1
         AND transactions.id = known.id AND transactions.import_id = $1
       RETURNING transactions.import_id, transactions.account_id
     )
     UPDATE statement_import_accounts AS entries
     SET added_count = added_count + row_count, known_count = greatest(known_count - row_count, 0)
     FROM (SELECT import_id, account_id, count(*) AS row_count FROM transferred GROUP BY 1, 2) AS totals
     WHERE (entries.import_id, entries.account_id) = (totals.import_id, totals.account_id)`,
    [importId],
  );
}

export async function deleteImport(database, importId) {
  await database.query("DELETE FROM statement_imports WHERE id = $1", [importId]);
}

/** Leaves a daily balance that the account already has on that date. */
export async function insertImportedDailyBalance(database, { accountId, date, balance }) {
  await database.query(
    `INSERT INTO daily_balances (account_id, date, balance) VALUES ($1, $2, $3)
     ON CONFLICT (account_id, date) DO NOTHING`,
    [accountId, date, balance],
  );
}

/** Deletes the daily balance of that date, unless something else has changed it since. */
export async function deleteImportedDailyBalance(database, { accountId, date, balance }) {
  await database.query(
    "DELETE FROM daily_balances WHERE account_id = $1 AND date = $2 AND balance = $3",
    [accountId, date, balance],
  );
}
