import { queryRows } from "../../database/queries.js";

export async function listOnboardedUserIds(database) {
  const rows = await queryRows(
    database,
    "SELECT id FROM users WHERE tracking_start_date IS NOT NULL",
  );
  return rows.map((row) => row.id);
}

/** Returns the users who have a bank consent that was withdrawn or ends by expiresBy. */
export async function listUserIdsWithEndingConsent(database, expiresBy) {
  const rows = await queryRows(
    database,
    `SELECT DISTINCT user_id FROM bank_connections
     WHERE status = 'needs_reconnect' OR consent_expires_at <= $1`,
    [expiresBy],
  );
  return rows.map((row) => row.userId);
}
