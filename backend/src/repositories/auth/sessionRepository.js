import { queryPreparedRow } from "../../database/preparedQueries.js";
import { queryRow, queryRows } from "../../database/queries.js";

async function querySessionIds(database, text, values) {
  const sessions = await queryRows(database, text, values);
  return sessions.map((session) => session.id);
}

/** Returns `{ id }`. */
export async function insertSession(database, { userId, tokenHash, deviceName, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_seen_at)
     VALUES ($1, $2, $3, $4, $4) RETURNING id`,
    [userId, tokenHash, deviceName, createdAt],
  );
}

export async function findSessionByTokenHash(database, tokenHash) {
  const text = "SELECT id, user_id, last_seen_at FROM sessions WHERE token_hash = $1";
  return queryPreparedRow(database, { name: "find_session", text }, [tokenHash]);
}

export async function findLogoutKey(database, sessionId) {
  const session = await queryRow(database, "SELECT logout_key FROM sessions WHERE id = $1", [
    sessionId,
  ]);
  return session?.logoutKey;
}

/** Returns the sessions used since seenSince: currentSessionId first, then the most recently used. */
export async function listSessions(database, { userId, currentSessionId, seenSince }) {
  return queryRows(
    database,
    `SELECT id, device_name, created_at, last_seen_at, id = $2 AS is_current
     FROM sessions WHERE user_id = $1 AND last_seen_at >= $3
     ORDER BY is_current DESC, last_seen_at DESC, id`,
    [userId, currentSessionId, seenSince],
  );
}

export async function updateSessionLastSeen(database, { sessionId, lastSeenAt }) {
  await database.query("UPDATE sessions SET last_seen_at = $2 WHERE id = $1", [
    sessionId,
    lastSeenAt,
  ]);
}

// The delete functions return the ids of the sessions that they deleted.

export async function deleteSession(database, { userId, sessionId }) {
  return querySessionIds(
    database,
    "DELETE FROM sessions WHERE id = $1 AND user_id = $2 RETURNING id",
    [sessionId, userId],
  );
}

export async function deleteSessionByLogoutKey(database, logoutKey) {
  return querySessionIds(database, "DELETE FROM sessions WHERE logout_key = $1 RETURNING id", [
    logoutKey,
  ]);
}

export async function deleteUserSessions(database, { userId, exceptSessionId }) {
  return querySessionIds(
    database,
    "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id",
    [userId, exceptSessionId],
  );
}
