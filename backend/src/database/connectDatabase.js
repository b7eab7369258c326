import { SECOND_MS } from "@bideworth/domain/calendar";
import pg from "pg";
import { SetupError } from "../config/SetupError.js";

// By default pg turns a date into local midnight, which shifts it between time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

/** Returns a pool that survives lost connections: an `error` event with no listener ends the process. */
export function createPool(databaseUrl, logger, poolOptions = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND_MS,
    ...poolOptions,
  });
  const logConnectionError = (error) => logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

/** Returns a pool for databaseUrl, or throws a SetupError when the server does not accept it. */
export async function connectDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger);
  try {
    const client = await pool.connect();
    client.release();
    return pool;
  } catch (error) {
    await pool.end();
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
      { cause: error },
    );
  }
}
