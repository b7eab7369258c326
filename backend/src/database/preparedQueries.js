import { queryRows } from "./queries.js";

/** Like queryRows, for a statement `{ name, text }` that each connection parses and plans once. */
export function queryPreparedRows(database, { name, text }, values) {
  const namingDatabase = { query: (config) => database.query({ ...config, name }) };
  return queryRows(namingDatabase, text, values);
}
