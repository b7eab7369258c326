// Repositories take `database`, which is either the pool or the client of a transaction.

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

/** Returns the result rows as objects with camelCase keys. */
export async function queryRows(database, text, values) {
  const { fields, rows } = await database.query({ text, values, rowMode: "array" });
  const keys = fields.map((field) => convertToCamelCase(field.name));
  return rows.map((columnValues) => {
    const row = {};
    for (const [index, key] of keys.entries()) row[key] = columnValues[index];
    return row;
  });
}

/** Returns the first result row, or null. */
export async function queryRow(database, text, values) {
  const [row = null] = await queryRows(database, text, values);
  return row;
}

/** Calls callback with a client inside a transaction, which rolls back if callback throws. */
export async function runInTransaction(database, callback) {
  const client = await database.connect();
  try {
    await client.query("BEGIN");
    const result = await callback(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK");
    throw error;
  } finally {
    client.release();
  }
}
