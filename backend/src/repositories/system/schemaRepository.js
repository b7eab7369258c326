import { queryRow, queryRows } from "../../database/queries.js";

export async function pingDatabase(database) {
  await database.query("SELECT 1");
}

export async function listAppliedMigrations(database) {
  const { hasTable } = await queryRow(
    database,
    "SELECT to_regclass('migrations') IS NOT NULL AS has_table",
  );
  if (!hasTable) return [];
  const rows = await queryRows(database, "SELECT name FROM migrations");
  return rows.map((row) => row.name);
}
