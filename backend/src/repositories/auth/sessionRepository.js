import { queryRow } from "../../database/queries.js";

export async function insertSession(database, { userId, tokenHash, createdAt }) {
  await database.query(
    "INSERT INTO sessions (user_id, token_hash, created_at, last_seen_at) VALUES ($1, $2, $3, $3)",
    [userId, tokenHash, createdAt],
  );
}

export async function findSessionByTokenHash(database, tokenHash) {
  return queryRow(
    database,
    "SELECT id, user_id, last_seen_at FROM sessions WHERE token_hash = $1",
    [tokenHash],
  );
}

export async function updateSessionLastSeen(database, { sessionId, lastSeenAt }) {
  await database.query("UPDATE sessions SET last_seen_at = $2 WHERE id = $1", [
    sessionId,
    lastSeenAt,
  ]);
}

export async function deleteSession(database, { userId, sessionId }) {
  await database.query("DELETE FROM sessions WHERE id = $1 AND user_id = $2", [sessionId, userId]);
}
