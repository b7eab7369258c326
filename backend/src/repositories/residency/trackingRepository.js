import { queryRow, queryRows } from "../../database/queries.js";

/** Returns `{ deviceId, startDate }`, or null when no phone tracks. */
export async function findTrackingDevice(database, userId) {
  return queryRow(
    database,
    "SELECT device_id, start_date FROM tracking_devices WHERE user_id = $1",
    [userId],
  );
}

export async function upsertTrackingDevice(database, { userId, deviceId, sessionId, startDate }) {
  await database.query(
    `INSERT INTO tracking_devices (user_id, device_id, session_id, start_date)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE
     SET device_id = excluded.device_id, session_id = excluded.session_id,
       start_date = excluded.start_date`,
    [userId, deviceId, sessionId, startDate],
  );
}

export async function deleteTrackingDevice(database, { userId, deviceId }) {
  await database.query("DELETE FROM tracking_devices WHERE user_id = $1 AND device_id = $2", [
    userId,
    deviceId,
  ]);
}

/** A dismissed conflict reopens only when tracking has seen a further country. */
export async function upsertDayConflicts(database, { userId, conflicts }) {
  await database.query(
    `INSERT INTO day_conflicts (user_id, date, country_codes)
     SELECT $1, date, "countryCodes"
     FROM json_to_recordset($2) AS tracked_day (date date, "countryCodes" text[])
     ON CONFLICT (user_id, date) DO UPDATE
     SET country_codes = excluded.country_codes,
       is_dismissed = day_conflicts.is_dismissed
         AND excluded.country_codes <@ day_conflicts.country_codes`,
    [userId, JSON.stringify(conflicts)],
  );
}

/** Returns `{ date, countryCodes, recordedCodes }` for dates that are still manual, newest first. */
export async function listUndismissedDayConflicts(database, userId) {
  return queryRows(
    database,
    `SELECT date, day_conflicts.country_codes, day_records.country_codes AS recorded_codes
     FROM day_conflicts JOIN day_records USING (user_id, date)
     WHERE user_id = $1 AND NOT is_dismissed AND source = 'manual'
     ORDER BY date DESC`,
    [userId],
  );
}

export async function markDayConflictDismissed(database, { userId, date }) {
  await database.query(
    "UPDATE day_conflicts SET is_dismissed = true WHERE user_id = $1 AND date = $2",
    [userId, date],
  );
}
