import { queryPreparedRow } from "../../database/preparedQueries.js";
import { ADVISOR_OVERVIEW_QUERY } from "../advisor/overviewRepository.js";
import { PORTFOLIO_QUERY } from "../money/portfolioRepository.js";
import { SETTINGS_QUERY } from "../residency/ruleInputRepository.js";

// Each area's query returns one row, and takes the user's id as $1.
const HOME_INPUTS_STATEMENT = {
  name: "find_home_inputs",
  text: `SELECT (SELECT to_json(area) FROM (${PORTFOLIO_QUERY}) AS area) AS portfolio,
                (SELECT to_json(area) FROM (${SETTINGS_QUERY.text}) AS area) AS residency_settings,
                (SELECT to_json(area) FROM (${ADVISOR_OVERVIEW_QUERY}) AS area) AS advisor_overview`,
};

/** Returns `{ portfolio, residencySettings, advisorOverview }` in one round trip. */
export async function findHomeInputs(database, { userId, completedAfter }) {
  return queryPreparedRow(database, HOME_INPUTS_STATEMENT, [userId, completedAfter]);
}
