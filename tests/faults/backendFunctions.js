// Runs inside the test backend's process, through callFunction.
import { readdir } from "node:fs/promises";
import { connectDatabase } from "@bideworth/backend/src/database/connectDatabase.js";
import { listTableNames } from "@bideworth/backend/tests/support/schemaCatalog.js";
import { replaceDatabaseName } from "@bideworth/dev-backend/databaseAdministration.js";

// Written by every request or at start-up, outside the operation under test.
const UNRELATED_TABLE_NAMES = ["exchange_rates", "rate_limits", "sessions"];

let lockClient;

export function getServerEnvironment({ config }) {
  return {
    DATABASE_URL: config.databaseUrl,
    FILE_STORAGE_DIRECTORY: config.fileStorageDirectory,
  };
}

/** Terminates the connections that applicationName has to this test's database. Returns their count. */
export async function terminateConnections({ database }, { applicationName }) {
  const { rowCount } = await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [applicationName],
  );
  return rowCount;
}

/** Makes this test's database accept or refuse new connections. */
export async function setConnectionsAllowed({ config: { databaseUrl }, logger }, { isAllowed }) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const pool = await connectDatabase(replaceDatabaseName(databaseUrl, "postgres"), logger);
  await pool.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
  await pool.end();
}

/** Blocks writes to tableName until unlockTable is called. */
export async function lockTable({ database }, { tableName }) {
  lockClient = await database.connect();
  await lockClient.query(`BEGIN; LOCK ${lockClient.escapeIdentifier(tableName)} IN SHARE MODE`);
}

/** Resolves once the transactions that were blocked on tableName have ended. */
export async function unlockTable(dependencies, { tableName }) {
  await lockClient.query("ROLLBACK");
  await lockClient.query(
    `BEGIN; LOCK ${lockClient.escapeIdentifier(tableName)} IN SHARE MODE; ROLLBACK`,
  );
  lockClient.release();
}

export async function hasBlockedWrite({ database }, { applicationName, tableName }) {
  const { rowCount } = await database.query(
    `SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
     WHERE datname = current_database() AND application_name = $1
       AND relation = $2::regclass AND NOT granted`,
    [applicationName, tableName],
  );
  return rowCount > 0;
}

/** Returns `{ [tableName]: { rowCount, checksum } }`. */
export async function getTableChecksums({ database }) {
  const checksums = {};
  for (const tableName of await listTableNames(database)) {
    if (UNRELATED_TABLE_NAMES.includes(tableName)) continue;
    const { rows } = await database.query(
      `SELECT count(*)::integer AS "rowCount", sum(hashtext(table_row::text)) AS checksum
       FROM ${tableName} AS table_row`,
    );
    checksums[tableName] = rows[0];
  }
  return checksums;
}

/** Returns the names in the file storage directory that no row references. */
export async function listStrayFiles({ config, database }) {
  const { rows } = await database.query({ text: "SELECT file_key FROM files", rowMode: "array" });
  const fileKeys = rows.flat();
  const fileNames = await readdir(config.fileStorageDirectory);
  return fileNames.filter((fileName) => !fileKeys.includes(fileName));
}

/** Makes the delayed jobs named jobName due now. */
export async function rescheduleJobs({ database }, { jobName }) {
  await database.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
     FROM graphile_worker.jobs WHERE task_identifier = $1`,
    [jobName],
  );
}
