import { queryRow, queryRows } from "../../database/queries.js";

export async function listProperties(database, userId) {
  return queryRows(
    database,
    "SELECT properties.* FROM properties JOIN accounts ON id = account_id WHERE user_id = $1",
    [userId],
  );
}

export async function findProperty(database, accountId) {
  return queryRow(database, "SELECT * FROM properties WHERE account_id = $1", [accountId]);
}

export async function upsertProperty(
  database,
  { accountId, propertyType, country, mortgageAccountId },
) {
  await database.query(
    `INSERT INTO properties (account_id, property_type, country, mortgage_account_id)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (account_id) DO UPDATE SET property_type = $2, country = $3, mortgage_account_id = $4`,
    [accountId, propertyType, country, mortgageAccountId],
  );
}
