import { queryRow, queryRows } from "../../database/queries.js";

export async function insertFile(database, { userId, fileKey, name, mimeType, sizeBytes }) {
  return queryRow(
    database,
    `INSERT INTO files (user_id, file_key, name, mime_type, size_bytes) VALUES ($1, $2, $3, $4, $5)
     RETURNING id, name, mime_type, size_bytes`,
    [userId, fileKey, name, mimeType, sizeBytes],
  );
}

export async function findFile(database, { userId, fileId }) {
  return queryRow(
    database,
    "SELECT id, file_key, name, mime_type, size_bytes FROM files WHERE user_id = $1 AND id = $2",
    [userId, fileId],
  );
}

export async function listFiles(database, userId) {
  return queryRows(
    database,
    "SELECT id, file_key, name, mime_type, size_bytes FROM files WHERE user_id = $1 ORDER BY name, id",
    [userId],
  );
}

export async function isFileKeyReferenced(database, fileKey) {
  return (await queryRow(database, "SELECT id FROM files WHERE file_key = $1", [fileKey])) !== null;
}

/** Deletes the row and, by cascade, its owner. A trigger enqueues the deletion of the bytes. */
export async function deleteFile(database, fileId) {
  await database.query("DELETE FROM files WHERE id = $1", [fileId]);
}

/** The delay uses the database's clock, like the job queue, and outlasts any upload in progress. */
export async function scheduleFileCleanup(database, fileKey) {
  await database.query(
    `SELECT graphile_worker.add_job('delete_unreferenced_bytes', json_build_object('fileKey', $1::text),
       job_key := $1, run_at := now() + interval '1 hour')`,
    [fileKey],
  );
}

export async function cancelFileCleanup(database, fileKey) {
  await database.query("SELECT graphile_worker.remove_job($1)", [fileKey]);
}
