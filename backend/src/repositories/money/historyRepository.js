import { queryRow, queryRows } from "../../database/queries.js";

export async function findFirstBalanceDate(database, accountIds) {
  const { date } = await queryRow(
    database,
    `SELECT min((SELECT min(date) FROM daily_balances WHERE account_id = account.id)) AS date
     FROM unnest($1::uuid[]) AS account (id)`,
    [accountIds],
  );
  return date;
}

/**
 * Returns each merge group's last balance on or before each date, under the kept account's id.
 * For a date before its first balance, it returns that first balance.
 */
export async function listBalancesOnDates(database, { accountIds, dates }) {
  return queryRows(
    database,
    `SELECT DISTINCT ON (1, 2) sample.date, coalesce(merged_into_id, id) AS account_id, stored.balance
     FROM unnest($2::date[]) AS sample (date)
     CROSS JOIN accounts
     CROSS JOIN LATERAL (
       (SELECT date, balance FROM daily_balances
        WHERE account_id = accounts.id AND date <= sample.date ORDER BY date DESC LIMIT 1)
       UNION ALL
       (SELECT date, balance FROM daily_balances WHERE account_id = accounts.id ORDER BY date LIMIT 1)
     ) AS stored
     WHERE id = ANY($1)
     ORDER BY 1, 2, stored.date > sample.date, abs(stored.date - sample.date), creation_order`,
    [accountIds, dates],
  );
}

/** Returns each currency's last rate on or before each date, or else its first rate. */
export async function listRatesOnDates(database, { currencies, dates }) {
  return queryRows(
    database,
    `SELECT sample.date, currency, coalesce(
       (SELECT rate_per_euro FROM exchange_rates
        WHERE currency = latest.currency AND rate_date <= sample.date ORDER BY rate_date DESC LIMIT 1),
       (SELECT rate_per_euro FROM exchange_rates WHERE currency = latest.currency ORDER BY rate_date LIMIT 1)
     ) AS rate_per_euro
     FROM unnest($1::date[]) AS sample (date) CROSS JOIN exchange_rates AS latest
     WHERE is_latest AND currency = ANY($2::text[])`,
    [dates, currencies],
  );
}

export async function deleteDailyBalances(database, accountId) {
  await database.query("DELETE FROM daily_balances WHERE account_id = $1", [accountId]);
}
