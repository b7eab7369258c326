import { queryRow } from "../../database/queries.js";

export async function upsertUnconfirmedAuthenticator(database, { userId, encryptedSecret }) {
  await database.query(
    `INSERT INTO authenticators (user_id, encrypted_secret) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET encrypted_secret = $2`,
    [userId, encryptedSecret],
  );
}

export async function findAuthenticator(database, userId) {
  return queryRow(database, "SELECT * FROM authenticators WHERE user_id = $1", [userId]);
}

/** Returns `{ twoStepOn, recoveryCodeCount }`. */
export async function findTwoStepStatus(database, userId) {
  return queryRow(
    database,
    `SELECT
       EXISTS (SELECT FROM authenticators WHERE user_id = $1 AND confirmed_at IS NOT NULL) AS two_step_on,
       (SELECT count(*)::integer FROM recovery_codes WHERE user_id = $1) AS recovery_code_count`,
    [userId],
  );
}

/** Updates the fields that are defined. */
export async function updateAuthenticator(database, { userId, lastUsedCounter, confirmedAt }) {
  await database.query(
    `UPDATE authenticators
     SET last_used_counter = coalesce($2, last_used_counter), confirmed_at = coalesce($3, confirmed_at)
     WHERE user_id = $1`,
    [userId, lastUsedCounter, confirmedAt],
  );
}

export async function deleteAuthenticator(database, userId) {
  await database.query("DELETE FROM authenticators WHERE user_id = $1", [userId]);
}

export async function replaceRecoveryCodes(database, { userId, codeHashes }) {
  await database.query("DELETE FROM recovery_codes WHERE user_id = $1", [userId]);
  await database.query(
    "INSERT INTO recovery_codes (user_id, code_hash) SELECT $1, unnest($2::bytea[])",
    [userId, codeHashes],
  );
}

/** Returns true when the code existed. */
export async function deleteRecoveryCode(database, { userId, codeHash }) {
  const { rowCount } = await database.query(
    "DELETE FROM recovery_codes WHERE user_id = $1 AND code_hash = $2",
    [userId, codeHash],
  );
  return rowCount > 0;
}
