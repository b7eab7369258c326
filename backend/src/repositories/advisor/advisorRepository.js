import { queryRow, queryRows } from "../../database/queries.js";

export async function insertAdvisor(database, { displayName, firm, createdAt }) {
  return queryRow(
    database,
    "INSERT INTO advisors (display_name, firm, created_at) VALUES ($1, $2, $3) RETURNING id",
    [displayName, firm, createdAt],
  );
}

export async function findAdvisor(database, advisorId) {
  return queryRow(database, "SELECT id, display_name, firm FROM advisors WHERE id = $1", [
    advisorId,
  ]);
}

export async function listAdvisorsWithTokenIds(database) {
  return queryRows(
    database,
    `SELECT id, display_name, firm,
       ARRAY(SELECT id::text FROM advisor_tokens WHERE advisor_id = advisors.id ORDER BY created_at)
         AS token_ids
     FROM advisors ORDER BY display_name`,
  );
}

export async function insertAdvisorToken(database, { advisorId, tokenHash, createdAt }) {
  return queryRow(
    database,
    "INSERT INTO advisor_tokens (advisor_id, token_hash, created_at) VALUES ($1, $2, $3) RETURNING id",
    [advisorId, tokenHash, createdAt],
  );
}

export async function findAdvisorToken(database, tokenHash) {
  return queryRow(database, "SELECT advisor_id FROM advisor_tokens WHERE token_hash = $1", [
    tokenHash,
  ]);
}

/** Returns false when there is no such token. */
export async function deleteAdvisorToken(database, tokenId) {
  const { rowCount } = await database.query("DELETE FROM advisor_tokens WHERE id = $1", [tokenId]);
  return rowCount === 1;
}
