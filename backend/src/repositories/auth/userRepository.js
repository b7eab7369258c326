import { queryRow } from "../../database/queries.js";

const UNIQUE_VIOLATION = "23505";

/** Returns `{ id }`, or null when email is already registered. */
export async function insertUser(database, { email, passwordHash, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO users (email, password_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [email, passwordHash, createdAt],
  );
}

export async function findCredentialsByEmail(database, email) {
  return queryRow(database, "SELECT id, email, password_hash FROM users WHERE email = $1", [email]);
}

export async function findCredentials(database, userId) {
  return queryRow(database, "SELECT id, email, password_hash FROM users WHERE id = $1", [userId]);
}

export async function findUser(database, userId) {
  return queryRow(
    database,
    "SELECT id, email, display_name, base_currency, tracking_start_date, tour_seen FROM users WHERE id = $1",
    [userId],
  );
}

/** Serializes the user's concurrent transactions until this one ends. */
export async function lockUser(database, userId) {
  await database.query("SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
}

/** Updates the fields that are defined. */
export async function updateUser(
  database,
  { userId, displayName, baseCurrency, trackingStartDate, tourSeen },
) {
  await database.query(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
         base_currency = coalesce($3, base_currency),
         tracking_start_date = coalesce($4, tracking_start_date),
         tour_seen = coalesce($5, tour_seen)
     WHERE id = $1`,
    [userId, displayName, baseCurrency, trackingStartDate, tourSeen],
  );
}

export async function updatePasswordHash(database, { userId, passwordHash }) {
  await database.query("UPDATE users SET password_hash = $2 WHERE id = $1", [userId, passwordHash]);
}

/** Returns false when email is already registered. */
export async function updateEmail(database, { userId, email }) {
  try {
    await database.query("UPDATE users SET email = $2 WHERE id = $1", [userId, email]);
    return true;
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION) return false;
    throw error;
  }
}
