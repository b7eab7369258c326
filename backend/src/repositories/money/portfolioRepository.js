import { queryPreparedRow } from "../../database/preparedQueries.js";
import { ACCOUNTS_QUERY } from "./accountRepository.js";
import { SYNCED_CONNECTIONS_QUERY } from "./connectionRepository.js";
import { CUSTOM_RATES_QUERY, LATEST_RATES_QUERY } from "./exchangeRateRepository.js";
import { FLAG_COUNTS_QUERY, OPEN_ACTIONS_QUERY } from "./reviewRepository.js";

function selectAsJson(query) {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) AS item)`;
}

/** Selects everything about the money of user $1 except the transaction list, as one row. */
export const PORTFOLIO_QUERY = `
  SELECT base_currency AS "baseCurrency",
         ${selectAsJson(ACCOUNTS_QUERY)} AS accounts,
         ${selectAsJson(SYNCED_CONNECTIONS_QUERY)} AS connections,
         ${selectAsJson(LATEST_RATES_QUERY)} AS "referenceRates",
         ${selectAsJson(CUSTOM_RATES_QUERY)} AS "customRates",
         ${selectAsJson(FLAG_COUNTS_QUERY)} AS "flagCounts",
         ${selectAsJson(OPEN_ACTIONS_QUERY)} AS "disputedCharges"
  FROM users WHERE id = $1`;

export async function findPortfolio(database, userId) {
  return queryPreparedRow(database, { name: "find_portfolio", text: PORTFOLIO_QUERY }, [userId]);
}
