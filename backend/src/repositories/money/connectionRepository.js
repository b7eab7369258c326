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

/** Selects the connections of user $1 that have synced at least once, without their credentials. */
export const SYNCED_CONNECTIONS_QUERY = `
  SELECT id, region, status, institution_id AS "institutionId", institution_name AS "institutionName",
         problem_code AS "problemCode", link_started_at AS "linkStartedAt",
         consent_expires_at AS "consentExpiresAt", last_sync_at AS "lastSyncAt"
  FROM bank_connections WHERE user_id = $1 AND last_sync_at IS NOT NULL ORDER BY institution_name, id`;

export async function listSyncedConnections(database, userId) {
  return queryRows(database, SYNCED_CONNECTIONS_QUERY, [userId]);
}

/** Returns the connections that never synced and whose link began before startedBefore. */
export async function listUnfinishedConnections(database, startedBefore) {
  return queryRows(
    database,
    "SELECT * FROM bank_connections WHERE last_sync_at IS NULL AND link_started_at < $1",
    [startedBefore],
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

/** Clears the connection's consent state. Returns false when it differs or is too old. */
export async function consumeConsentState(
  database,
  { connectionId, consentStateHash, startedAfter },
) {
  const { rowCount } = await database.query(
    `UPDATE bank_connections SET consent_state_hash = NULL
     WHERE id = $1 AND consent_state_hash = $2 AND link_started_at > $3`,
    [connectionId, consentStateHash, startedAfter],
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
         credentials = $2, consent_expires_at = $3, link_started_at = $4, next_sync_at = $4,
         rate_limited_until = NULL, failed_sync_count = 0
     WHERE id = $1`,
    [connectionId, credentials, consentExpiresAt, linkStartedAt],
  );
}

/** Changes nothing once the consent that ends at consentExpiresAt has been replaced or discarded. */
export async function updateConnectionCredentials(
  database,
  { connectionId, credentials, consentExpiresAt },
) {
  await database.query(
    `UPDATE bank_connections SET credentials = $2
     WHERE id = $1 AND consent_expires_at = $3 AND credentials IS NOT NULL`,
    [connectionId, credentials, consentExpiresAt],
  );
}

export async function markLinkFailed(database, { connectionId, problemCode }) {
  await database.query(
    `UPDATE bank_connections
     SET status = 'failed', problem_code = $2, credentials = NULL, pending_credentials = NULL,
         next_sync_at = NULL
     WHERE id = $1`,
    [connectionId, problemCode],
  );
}

export async function deleteConnection(database, connectionId) {
  await database.query("DELETE FROM bank_connections WHERE id = $1", [connectionId]);
}
