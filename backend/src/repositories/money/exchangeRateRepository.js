import { queryRows } from "../../database/queries.js";

export const LATEST_RATES_QUERY = `
  SELECT currency, rate_date AS "rateDate", rate_per_euro::text AS "ratePerEuro"
  FROM exchange_rates WHERE is_latest`;

/** Selects the rates of user $1 in creation order, because one can be anchored to an earlier one. */
export const CUSTOM_RATES_QUERY = `
  SELECT currency, anchor_currency AS "anchorCurrency", units_per_anchor::text AS "unitsPerAnchor",
         rate_date AS "rateDate"
  FROM custom_rates WHERE user_id = $1 ORDER BY creation_order`;

export async function listLatestRates(database) {
  return queryRows(database, LATEST_RATES_QUERY);
}

export async function listCustomRates(database, userId) {
  return queryRows(database, CUSTOM_RATES_QUERY, [userId]);
}

export async function insertLatestRate(database, { currency, rateDate, ratePerEuro }) {
  await database.query(
    "UPDATE exchange_rates SET is_latest = false WHERE currency = $1 AND is_latest",
    [currency],
  );
  await database.query(
    `INSERT INTO exchange_rates (currency, rate_date, rate_per_euro, is_latest) VALUES ($1, $2, $3, true)
     ON CONFLICT (currency, rate_date) DO UPDATE SET rate_per_euro = $3, is_latest = true`,
    [currency, rateDate, ratePerEuro],
  );
}

export async function upsertCustomRate(
  database,
  { userId, currency, anchorCurrency, unitsPerAnchor, rateDate },
) {
  await database.query(
    `INSERT INTO custom_rates (user_id, currency, anchor_currency, units_per_anchor, rate_date)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, currency) DO UPDATE SET anchor_currency = $3, units_per_anchor = $4, rate_date = $5`,
    [userId, currency, anchorCurrency, unitsPerAnchor, rateDate],
  );
}
