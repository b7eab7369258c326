import { queryRows } from "../../database/queries.js";

export async function listDueConnectionIds(database, now) {
  const rows = await queryRows(
    database,
    "SELECT id FROM bank_connections WHERE next_sync_at <= $1 AND consent_expires_at > $1",
    [now],
  );
  return rows.map(({ id }) => id);
}

/** Records an unattended read before it is made. Returns false when none is due at `now`. */
export async function claimUnattendedRead(
  database,
  { connectionId, now, nextSyncAt, unattendedReadTimes },
) {
  const { rowCount } = await database.query(
    `UPDATE bank_connections SET next_sync_at = $3, unattended_read_times = $4
     WHERE id = $1 AND next_sync_at <= $2`,
    [connectionId, now, nextSyncAt, unattendedReadTimes],
  );
  return rowCount === 1;
}

export async function markSyncSucceeded(database, { connectionId, lastSyncAt, nextSyncAt }) {
  await database.query(
    `UPDATE bank_connections
     SET status = 'active', problem_code = NULL, failed_sync_count = 0, rate_limited_until = NULL,
         last_sync_at = $2, next_sync_at = $3
     WHERE id = $1`,
    [connectionId, lastSyncAt, nextSyncAt],
  );
}

export async function markSyncFailed(
  database,
  { connectionId, problemCode, failedSyncCount, rateLimitedUntil, nextSyncAt },
) {
  await database.query(
    `UPDATE bank_connections
     SET status = 'active', problem_code = $2, failed_sync_count = $3, rate_limited_until = $4,
         next_sync_at = $5
     WHERE id = $1`,
    [connectionId, problemCode, failedSyncCount, rateLimitedUntil, nextSyncAt],
  );
}

export async function markConsentEnded(database, { connectionId, endedAt }) {
  await database.query(
    `UPDATE bank_connections
     SET status = 'needs_reconnect', problem_code = 'consent_expired', next_sync_at = NULL,
         consent_expires_at = least(consent_expires_at, $2)
     WHERE id = $1`,
    [connectionId, endedAt],
  );
}
