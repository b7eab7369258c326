/** Adds a job in the caller's transaction. A job with the same jobKey that has not started is replaced. */
export async function enqueueJob(
  database,
  { name, payload, jobKey = null, runAt = null, maxAttempts = 5 },
) {
  await database.query(
    "SELECT graphile_worker.add_job($1, $2::json, job_key := $3, run_at := $4, max_attempts := $5)",
    [name, JSON.stringify(payload), jobKey, runAt, maxAttempts],
  );
}

/** Makes the jobs of a stopped worker pool available now, instead of after four hours. */
export async function unlockPoolJobs(database, poolId) {
  await database.query("SELECT graphile_worker.force_unlock_workers($1)", [[poolId]]);
}
