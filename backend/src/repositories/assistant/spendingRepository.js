import { queryRows } from "../../database/queries.js";

/** Returns each merchantKey in accountIds with the date of its first transaction. */
export async function listMerchants(database, accountIds) {
  return queryRows(
    database,
    `SELECT merchant_key, min(date) AS first_date FROM transactions
     WHERE account_id = ANY ($1) GROUP BY merchant_key ORDER BY first_date`,
    [accountIds],
  );
}

/** Returns totals per merchant and currency, largest first. Null merchantKeys selects all. */
export async function listMerchantTotals(database, { accountIds, merchantKeys, fromDate, toDate }) {
  return queryRows(
    database,
    `SELECT min(merchant) AS merchant, currency,
            coalesce(-sum(amount) FILTER (WHERE amount < 0), 0) AS amount_out,
            coalesce(sum(amount) FILTER (WHERE amount > 0), 0) AS amount_in,
            count(*) FILTER (WHERE amount < 0)::integer AS payment_count,
            count(*) FILTER (WHERE amount < 0 AND status = 'pending')::integer AS pending_count
     FROM transactions
     WHERE account_id = ANY ($1) AND ($2::text[] IS NULL OR merchant_key = ANY ($2))
       AND date BETWEEN $3 AND $4 AND NOT is_duplicate
     GROUP BY merchant_key, currency ORDER BY amount_out DESC, merchant_key`,
    [accountIds, merchantKeys, fromDate, toDate],
  );
}
