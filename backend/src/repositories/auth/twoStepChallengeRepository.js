import { queryRow } from "../../database/queries.js";

export async function insertTwoStepChallenge(
  database,
  { tokenHash, userId, newPasswordHash, expiresAt },
) {
  await database.query(
    `INSERT INTO two_step_challenges (token_hash, user_id, new_password_hash, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [tokenHash, userId, newPasswordHash, expiresAt],
  );
}

export async function findTwoStepChallenge(database, { tokenHash, now }) {
  return queryRow(
    database,
    "SELECT * FROM two_step_challenges WHERE token_hash = $1 AND expires_at > $2",
    [tokenHash, now],
  );
}

export async function deleteTwoStepChallenge(database, tokenHash) {
  await database.query("DELETE FROM two_step_challenges WHERE token_hash = $1", [tokenHash]);
}

export async function deleteUserTwoStepChallenges(database, userId) {
  await database.query("DELETE FROM two_step_challenges WHERE user_id = $1", [userId]);
}

export async function deleteTwoStepChallengesExpiredBefore(database, cutoffTime) {
  await database.query("DELETE FROM two_step_challenges WHERE expires_at < $1", [cutoffTime]);
}
