import { queryPreparedRows } from "../../database/preparedQueries.js";
import { ACCOUNTS_QUERY } from "./accountRepository.js";
import { SYNCED_CONNECTIONS_QUERY } from "./connectionRepository.js";
import { CUSTOM_RATES_QUERY, LATEST_RATES_QUERY } from "./exchangeRateRepository.js";
import { FLAG_COUNTS_QUERY, OPEN_ACTIONS_QUERY } from "./reviewRepository.js";

function selectAsJson(query) {
  return `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) AS item)`;
}

const PORTFOLIO_STATEMENT = {
  name: "find_portfolio",
  text: `SELECT base_currency,
                ${selectAsJson(ACCOUNTS_QUERY)} AS accounts,
                ${selectAsJson(SYNCED_CONNECTIONS_QUERY)} AS connections,
                ${selectAsJson(LATEST_RATES_QUERY)} AS reference_rates,
                ${selectAsJson(CUSTOM_RATES_QUERY)} AS custom_rates,
                ${selectAsJson(FLAG_COUNTS_QUERY)} AS flag_counts,
                ${selectAsJson(OPEN_ACTIONS_QUERY)} AS disputed_charges
         FROM users WHERE id = $1`,
};

/** Returns everything about the user's money except the transaction list, in one round trip. */
export async function findPortfolio(database, userId) {
  const [portfolio] = await queryPreparedRows(database, PORTFOLIO_STATEMENT, [userId]);
  return portfolio;
}
