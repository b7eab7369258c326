import { queryRow, queryRows } from "../../database/queries.js";

const CONTENT_FIELDS = [
  "externalId",
  "date",
  "amount",
  "currency",
  "description",
  "merchant",
  "status",
  "merchantKey",
  "searchText",
];
const CONTENT_COLUMNS =
  "external_id, date, amount, currency, description, merchant, status, merchant_key, search_text";
const CONTENT_ARRAYS =
  "$1::text[], $2::date[], $3::numeric[], $4::text[], $5::text[], $6::text[], $7::text[], $8::text[], $9::text[]";

const FLAG_FIELDS = ["flagReason", "previousAmount", "review"];
const FLAG_COLUMNS = "flag_reason, previous_amount, review";
const FLAG_ARRAYS = "$10::text[], $11::numeric[], $12::text[]";

function listColumnValues(rows, fields) {
  return fields.map((field) => rows.map((row) => row[field]));
}

/**
 * Returns the accounts' rows of the period and their pending rows of any date, duplicates included,
 * oldest first. A null date leaves that end open.
 */
export async function listStoredTransactions(database, { accountIds, firstDate, lastDate }) {
  return queryRows(
    database,
    `SELECT id, account_id, external_id, date, amount, description, merchant_key, status, import_id,
            is_duplicate, review
     FROM transactions
     WHERE account_id = ANY($1)
       AND (status = 'pending'
            OR date BETWEEN coalesce($2::date, '-infinity') AND coalesce($3::date, 'infinity'))
     ORDER BY date, id`,
    [accountIds, firstDate, lastDate],
  );
}

export async function hasTransactions(database, accountIds) {
  const { exists } = await queryRow(
    database,
    "SELECT EXISTS (SELECT FROM transactions WHERE account_id = ANY($1))",
    [accountIds],
  );
  return exists;
}

/** Returns each merchant's rows from windowStart on, and its last few before, in all the user's accounts. */
export async function listMerchantHistory(database, { userId, merchantKeys, windowStart }) {
  const merchantRows = `
    SELECT id, merchant_key, date, amount, currency, review FROM transactions
    WHERE account_id = accounts.id AND merchant_key = merchant.key AND NOT is_duplicate`;
  return queryRows(
    database,
    `SELECT history.* FROM accounts
     CROSS JOIN unnest($2::text[]) AS merchant (key)
     CROSS JOIN LATERAL (
       (${merchantRows} AND date >= $3)
       UNION ALL
       (${merchantRows} AND date < $3 ORDER BY date DESC LIMIT 6)
     ) AS history
     WHERE accounts.user_id = $1`,
    [userId, merchantKeys, windowStart],
  );
}

export async function insertTransactions(database, { accountId, importId, transactions }) {
  await database.query(
    `INSERT INTO transactions (${CONTENT_COLUMNS}, ${FLAG_COLUMNS}, account_id, import_id)
     SELECT *, $13::uuid, $14::uuid FROM unnest(${CONTENT_ARRAYS}, ${FLAG_ARRAYS})`,
    [...listColumnValues(transactions, [...CONTENT_FIELDS, ...FLAG_FIELDS]), accountId, importId],
  );
}

/** Replaces the content of the rows with these ids. A stored flag or review stays. */
export async function replaceTransactions(database, { transactions, isSync }) {
  await database.query(
    `UPDATE transactions
     SET (${CONTENT_COLUMNS}) = (new.external_id, new.date, new.amount, new.currency, new.description,
                                 new.merchant, new.status, new.merchant_key, new.search_text),
         flag_reason = coalesce(transactions.flag_reason, new.flag_reason),
         previous_amount = coalesce(transactions.previous_amount, new.previous_amount),
         review = coalesce(transactions.review, new.review),
         import_id = CASE WHEN NOT $14 THEN import_id END
     FROM unnest(${CONTENT_ARRAYS}, ${FLAG_ARRAYS}, $13::uuid[])
       AS new (${CONTENT_COLUMNS}, ${FLAG_COLUMNS}, id)
     WHERE transactions.id = new.id`,
    [...listColumnValues(transactions, [...CONTENT_FIELDS, ...FLAG_FIELDS, "id"]), isSync],
  );
}

/** A row with an open Priority Action stays until the user ticks it. */
export async function deleteDroppedTransactions(database, transactionIds) {
  await database.query("DELETE FROM transactions WHERE id = ANY($1) AND NOT has_open_action", [
    transactionIds,
  ]);
}

/** Returns `{ accountId, removedCount }` for each account that lost rows. */
export async function deleteImportedTransactions(database, { userId, importId }) {
  return queryRows(
    database,
    `WITH removed AS (
       DELETE FROM transactions USING accounts
       WHERE import_id = $2 AND accounts.id = account_id AND user_id = $1
       RETURNING account_id
     )
     SELECT account_id, count(*)::integer AS removed_count FROM removed GROUP BY account_id`,
    [userId, importId],
  );
}

export async function updateDuplicateMarks(database, { transactionIds, isDuplicate }) {
  await database.query("UPDATE transactions SET is_duplicate = $2 WHERE id = ANY($1)", [
    transactionIds,
    isDuplicate,
  ]);
}

/** Gives each kept row the flag or the review of its duplicate, unless the user has reviewed it. */
export async function copyDuplicateReviews(database, duplicates) {
  await database.query(
    `UPDATE transactions AS kept
     SET review = duplicate.review, flag_reason = duplicate.flag_reason,
         previous_amount = duplicate.previous_amount
     FROM unnest($1::uuid[], $2::uuid[]) AS pair (kept_id, duplicate_id)
     JOIN transactions AS duplicate ON duplicate.id = pair.duplicate_id
     WHERE kept.id = pair.kept_id AND duplicate.review IS NOT NULL
       AND coalesce(kept.review, 'pending') = 'pending'`,
    listColumnValues(duplicates, ["keptId", "duplicateId"]),
  );
}

/** Clears each new-merchant flag whose merchant has a row more than dayCount days before it. */
export async function clearDisprovedFlags(database, { userId, dayCount }) {
  await database.query(
    `UPDATE transactions AS flagged SET review = NULL, flag_reason = NULL
     FROM (SELECT array_agg(id) AS ids FROM accounts WHERE user_id = $1) AS owned
     WHERE account_id = ANY(owned.ids) AND review = 'pending' AND flag_reason = 'new_merchant'
       AND flagged.date - $2::integer > (
         SELECT min(date) FROM transactions
         WHERE account_id = ANY(owned.ids) AND merchant_key = flagged.merchant_key
       )`,
    [userId, dayCount],
  );
}
