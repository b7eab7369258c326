import { queryRows } from "./queries.js";

/** Like queryRows, for a statement `{ name, text }` that each connection parses and plans once. */
export function queryPreparedRows(database, { name, text }, values) {
  const namingDatabase = { query: (config) => database.query({ ...config, name }) };
  return queryRows(namingDatabase, text, values);
}

/** Like queryRow, for a prepared statement. */
export async function queryPreparedRow(database, statement, values) {
  const [row = null] = await queryPreparedRows(database, statement, values);
  return row;
}
