import { queryRows } from "../../database/queries.js";

export async function listLockouts(database, subjectHashes) {
  return queryRows(database, "SELECT * FROM code_lockouts WHERE subject_hash = ANY($1)", [
    subjectHashes,
  ]);
}

/** Returns a row for each subject, locked until the transaction ends. The order prevents deadlocks. */
export async function upsertLockouts(database, { subjectHashes, lastAttemptAt }) {
  return queryRows(
    database,
    `INSERT INTO code_lockouts (subject_hash, last_attempt_at)
     SELECT subject_hash, $2 FROM unnest($1::bytea[]) AS subject_hash ORDER BY subject_hash
     ON CONFLICT (subject_hash) DO UPDATE SET last_attempt_at = $2
     RETURNING *`,
    [subjectHashes, lastAttemptAt],
  );
}

export async function updateLockouts(database, { subjectHashes, failedAttemptCount, lockedUntil }) {
  await database.query(
    "UPDATE code_lockouts SET failed_attempt_count = $2, locked_until = $3 WHERE subject_hash = ANY($1)",
    [subjectHashes, failedAttemptCount, lockedUntil],
  );
}

export async function deleteLockouts(database, subjectHashes) {
  await database.query("DELETE FROM code_lockouts WHERE subject_hash = ANY($1)", [subjectHashes]);
}

export async function deleteLockoutsAttemptedBefore(database, cutoffTime) {
  await database.query("DELETE FROM code_lockouts WHERE last_attempt_at < $1", [cutoffTime]);
}
