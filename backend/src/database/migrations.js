import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";
import { SetupError } from "../config/SetupError.js";
import { listAppliedMigrations } from "../repositories/system/schemaRepository.js";
import { createWorkerLogger } from "../utils/logger.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending SQL migrations and the job queue's own. */
export async function migrateDatabase(database, logger) {
  const client = await database.connect();
  try {
    const appliedMigrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    logger.info({ migrationCount: appliedMigrations.length }, "migrations applied");
  } finally {
    client.release();
  }
  await runMigrations({ pgPool: database, logger: createWorkerLogger(logger) });
}

export async function assertMigrated(database) {
  const appliedFileNames = (await listAppliedMigrations(database)).map((name) => `${name}.sql`);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingCount = fileNames.filter((fileName) => !appliedFileNames.includes(fileName)).length;
  if (pendingCount > 0) {
    throw new SetupError(
      `The database has ${pendingCount} pending migrations. Run: npm run migrate`,
    );
  }
}
