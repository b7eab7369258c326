import { queryRow } from "../../database/queries.js";

export async function upsertChallenge(database, challenge) {
  const {
    tokenHash,
    purpose,
    email,
    passwordHash,
    codeHash,
    codeSentAt,
    failedAttemptCount,
    lockedUntil,
  } = challenge;
  await database.query(
    `INSERT INTO email_challenges (token_hash, purpose, email, password_hash, code_hash,
                                   code_sent_at, failed_attempt_count, locked_until)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (token_hash) DO UPDATE
     SET email = $3, code_hash = $5, code_sent_at = $6, failed_attempt_count = $7, locked_until = $8`,
    [
      tokenHash,
      purpose,
      email,
      passwordHash,
      codeHash,
      codeSentAt,
      failedAttemptCount,
      lockedUntil,
    ],
  );
}

export async function findChallengeForUpdate(database, { tokenHash, purpose }) {
  return queryRow(
    database,
    "SELECT * FROM email_challenges WHERE token_hash = $1 AND purpose = $2 FOR UPDATE",
    [tokenHash, purpose],
  );
}

export async function deleteChallenge(database, tokenHash) {
  await database.query("DELETE FROM email_challenges WHERE token_hash = $1", [tokenHash]);
}

export async function deleteChallengesSentBefore(database, cutoffTime) {
  await database.query("DELETE FROM email_challenges WHERE code_sent_at < $1", [cutoffTime]);
}
