/** Terminates the connections whose query matches pattern and waits for a lock. Returns their count. */
export async function terminateBlockedQueries(database, pattern) {
  const { rowCount } = await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ~ $1`,
    [pattern],
  );
  return rowCount;
}
