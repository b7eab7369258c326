import pg from "pg";
import { queryRows } from "../../database/queries.js";
import { EXCLUDED_COLUMNS, EXPORTED_TABLES } from "./userDataTables.js";

/**
 * Returns `{ columns: [{ name, isText }], rows }` for a key of EXPORTED_TABLES. Rows keep their SQL
 * column names.
 */
export async function readUserTable(database, { tableName, userId }) {
  const { fields } = await database.query(`SELECT * FROM ${tableName} LIMIT 0`);
  const columns = fields
    .filter(({ name }) => !EXCLUDED_COLUMNS.includes(name))
    .map(({ name, dataTypeID }) => ({ name, isText: dataTypeID === pg.types.builtins.TEXT }));
  const columnNames = columns.map(({ name }) => name);
  const { rows } = await database.query(
    `SELECT ${columnNames.join(", ")} FROM ${tableName} ${EXPORTED_TABLES[tableName]}`,
    [userId],
  );
  return { columns, rows };
}

/** Returns the user's bank consents, with the encrypted `credentials` in base64. */
export async function listBankConsents(database, userId) {
  return queryRows(
    database,
    `SELECT id, institution_id, encode(credentials, 'base64') AS credentials
     FROM bank_connections WHERE user_id = $1 AND credentials IS NOT NULL`,
    [userId],
  );
}

/** Every table with user data cascades from this row. */
export async function deleteUser(database, userId) {
  await database.query("DELETE FROM users WHERE id = $1", [userId]);
}
