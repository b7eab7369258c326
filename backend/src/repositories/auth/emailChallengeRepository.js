import { queryRow } from "../../database/queries.js";

export async function insertChallenge(database, challenge) {
  const { tokenHash, purpose, email, userId, passwordHash, codeHash, codeSentAt } = challenge;
  await database.query(
    `INSERT INTO email_challenges
       (token_hash, purpose, email, user_id, password_hash, code_hash, code_sent_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [tokenHash, purpose, email, userId, passwordHash, codeHash, codeSentAt],
  );
}

export async function updateChallengeCode(database, { tokenHash, email, codeHash, codeSentAt }) {
  await database.query(
    "UPDATE email_challenges SET email = $2, code_hash = $3, code_sent_at = $4 WHERE token_hash = $1",
    [tokenHash, email, codeHash, codeSentAt],
  );
}

export async function findChallengeForUpdate(database, { tokenHash, purpose, userId }) {
  return queryRow(
    database,
    `SELECT * FROM email_challenges
     WHERE token_hash = $1 AND purpose = $2 AND user_id IS NOT DISTINCT FROM $3 FOR UPDATE`,
    [tokenHash, purpose, userId],
  );
}

/** Deletes the challenge if it has this email and codeHash. Returns true when it did. */
export async function deleteMatchingChallenge(database, { tokenHash, email, codeHash }) {
  const { rowCount } = await database.query(
    "DELETE FROM email_challenges WHERE token_hash = $1 AND email = $2 AND code_hash = $3",
    [tokenHash, email, codeHash],
  );
  return rowCount > 0;
}

export async function deleteChallengesForEmail(database, email) {
  await database.query("DELETE FROM email_challenges WHERE email = $1", [email]);
}

export async function deleteChallengesSentBefore(database, cutoffTime) {
  await database.query("DELETE FROM email_challenges WHERE code_sent_at < $1", [cutoffTime]);
}
