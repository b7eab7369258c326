import { connectDatabase } from "@bideworth/backend/src/database/connectDatabase.js";
import { createLogger } from "@bideworth/backend/src/utils/logger.js";
import pg from "pg";

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Calls callback with a pool on the server's maintenance database, and databaseUrl's database name. */
async function runOnMaintenanceDatabase(databaseUrl, callback) {
  const pool = await connectDatabase(
    replaceDatabaseName(databaseUrl, "postgres"),
    createLogger("silent"),
  );
  try {
    await callback(pool, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  await runOnMaintenanceDatabase(databaseUrl, async (pool, databaseName) => {
    const { rowCount } = await pool.query("SELECT 1 FROM pg_database WHERE datname = $1", [
      databaseName,
    ]);
    if (rowCount === 0) {
      await pool.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl) {
  await runOnMaintenanceDatabase(databaseUrl, (pool, databaseName) =>
    pool.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
