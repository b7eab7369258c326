// Runs inside the test backend's process, through callFunction.

export function getDatabaseUrl({ config }) {
  return config.databaseUrl;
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
