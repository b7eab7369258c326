import { queryRow, queryRows } from "../../database/queries.js";

/** Returns `{ id }`, or null when the type is switched off or dedupeKey already has an alert. */
export async function insertAlert(
  database,
  { userId, type, dedupeKey, textKey, target, createdAt },
) {
  return queryRow(
    database,
    `INSERT INTO alerts (user_id, type, dedupe_key, text_key, target, created_at)
     SELECT $1, $2::text, $3, $4, $5, $6
     WHERE NOT EXISTS (
       SELECT FROM alert_preferences WHERE user_id = $1 AND type = $2::text AND NOT enabled
     )
     ON CONFLICT DO NOTHING RETURNING id`,
    [userId, type, dedupeKey, textKey, target, createdAt],
  );
}

export async function findAlert(database, alertId) {
  return queryRow(
    database,
    `SELECT user_id, type, text_key, target, read_at, users.email
     FROM alerts JOIN users ON users.id = user_id WHERE alerts.id = $1`,
    [alertId],
  );
}

export async function listRecentAlerts(database, { userId, maxCount }) {
  return queryRows(
    database,
    `SELECT id, type, text_key, target, created_at, read_at IS NOT NULL AS is_read FROM alerts
     WHERE user_id = $1 ORDER BY creation_order DESC LIMIT $2`,
    [userId, maxCount],
  );
}

export async function updateAlertsRead(database, { userId, alertIds, readAt }) {
  await database.query(
    "UPDATE alerts SET read_at = $3 WHERE user_id = $1 AND id = ANY ($2) AND read_at IS NULL",
    [userId, alertIds, readAt],
  );
}

export async function updateAlertTypeRead(database, { userId, type, readAt }) {
  await database.query(
    "UPDATE alerts SET read_at = $3 WHERE user_id = $1 AND type = $2 AND read_at IS NULL",
    [userId, type, readAt],
  );
}

/** Clears the dedupe keys of the type other than currentKeys. */
export async function releaseDedupeKeys(database, { userId, type, currentKeys }) {
  await database.query(
    `UPDATE alerts SET dedupe_key = NULL
     WHERE user_id = $1 AND type = $2 AND dedupe_key IS NOT NULL AND dedupe_key <> ALL ($3)`,
    [userId, type, currentKeys],
  );
}

export async function hasEmailedAlert(database, { userId, type, target, emailedAfter }) {
  const { rowCount } = await database.query(
    `SELECT FROM alerts WHERE user_id = $1 AND type = $2 AND target = $3 AND emailed_at > $4
     LIMIT 1`,
    [userId, type, target, emailedAfter],
  );
  return rowCount === 1;
}

export async function updateAlertEmailedAt(database, { alertId, emailedAt }) {
  await database.query("UPDATE alerts SET emailed_at = $2 WHERE id = $1", [alertId, emailedAt]);
}

export async function listDisabledAlertTypes(database, userId) {
  const rows = await queryRows(
    database,
    "SELECT type FROM alert_preferences WHERE user_id = $1 AND NOT enabled",
    [userId],
  );
  return rows.map((row) => row.type);
}

/** preferences: `{ [type]: enabled }`. */
export async function upsertAlertPreferences(database, { userId, preferences }) {
  await database.query(
    `INSERT INTO alert_preferences (user_id, type, enabled)
     SELECT $1, key, value::boolean FROM jsonb_each($2)
     ON CONFLICT (user_id, type) DO UPDATE SET enabled = excluded.enabled`,
    [userId, preferences],
  );
}
