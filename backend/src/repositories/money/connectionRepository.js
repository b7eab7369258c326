import { queryRow, queryRows } from "../../database/queries.js";

export async function insertConnection(database, { userId, institution, linkStartedAt }) {
  const { id } = await queryRow(
    database,
    `INSERT INTO bank_connections (user_id, institution_id, institution_name, region, status, link_started_at)
     VALUES ($1, $2, $3, $4, 'linking', $5) RETURNING id`,
    [userId, institution.id, institution.name, institution.region, linkStartedAt],
  );
  return id;
}

export async function findConnection(database, connectionId) {
  return queryRow(database, "SELECT * FROM bank_connections WHERE id = $1", [connectionId]);
}

/** Returns the user's connections that have synced at least once, without their credentials. */
export async function listSyncedConnections(database, userId) {
  return queryRows(
    database,
    `SELECT id, institution_id, institution_name, region, status, problem_code,
            link_started_at, consent_expires_at, last_sync_at
     FROM bank_connections WHERE user_id = $1 AND last_sync_at IS NOT NULL ORDER BY institution_name`,
    [userId],
  );
}

export async function updatePendingConsent(
  database,
  { connectionId, pendingCredentials, consentStateHash, linkStartedAt },
) {
  await database.query(
    `UPDATE bank_connections SET pending_credentials = $2, consent_state_hash = $3, link_started_at = $4
     WHERE id = $1`,
    [connectionId, pendingCredentials, consentStateHash, linkStartedAt],
  );
}

/** Clears the connection's consent state. Returns false when consentStateHash does not match it. */
export async function consumeConsentState(database, { connectionId, consentStateHash }) {
  const { rowCount } = await database.query(
    "UPDATE bank_connections SET consent_state_hash = NULL WHERE id = $1 AND consent_state_hash = $2",
    [connectionId, consentStateHash],
  );
  return rowCount === 1;
}

export async function updateGrantedConsent(
  database,
  { connectionId, credentials, consentExpiresAt, linkStartedAt },
) {
  await database.query(
    `UPDATE bank_connections
     SET status = 'linking', problem_code = NULL, pending_credentials = NULL,
         credentials = $2, consent_expires_at = $3, link_started_at = $4
     WHERE id = $1`,
    [connectionId, credentials, consentExpiresAt, linkStartedAt],
  );
}

export async function updateConnectionCredentials(database, { connectionId, credentials }) {
  await database.query("UPDATE bank_connections SET credentials = $2 WHERE id = $1", [
    connectionId,
    credentials,
  ]);
}

export async function updateConnectionStatus(
  database,
  { connectionId, status, problemCode = null, lastSyncAt = null },
) {
  await database.query(
    `UPDATE bank_connections SET status = $2, problem_code = $3, last_sync_at = coalesce($4, last_sync_at)
     WHERE id = $1`,
    [connectionId, status, problemCode, lastSyncAt],
  );
}
