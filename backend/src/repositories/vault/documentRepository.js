import { queryRow, queryRows } from "../../database/queries.js";

const SELECT_USER_DOCUMENTS = `
  SELECT documents.id, documents.name, status, file_id, mime_type, size_bytes,
    requested_by_task_id, request_title, rejection_reason, updated_at
  FROM documents LEFT JOIN files ON files.id = file_id
  WHERE documents.user_id = $1`;

export async function listDocuments(database, userId) {
  return queryRows(database, `${SELECT_USER_DOCUMENTS} ORDER BY updated_at DESC, documents.name`, [
    userId,
  ]);
}

export async function findDocument(database, { userId, documentId }) {
  return queryRow(database, `${SELECT_USER_DOCUMENTS} AND documents.id = $2`, [userId, documentId]);
}

export async function findDocumentByClientId(database, { userId, clientId }) {
  return queryRow(database, `${SELECT_USER_DOCUMENTS} AND client_id = $2`, [userId, clientId]);
}

export async function lockDocument(database, { userId, documentId }) {
  await database.query("SELECT FROM documents WHERE user_id = $1 AND id = $2 FOR UPDATE", [
    userId,
    documentId,
  ]);
}

/** Returns false when the user already has a document with clientId. */
export async function insertUploadedDocument(database, { userId, clientId, file, updatedAt }) {
  const { rowCount } = await database.query(
    `INSERT INTO documents (user_id, client_id, file_id, name, status, updated_at)
     VALUES ($1, $2, $3, $4, 'uploaded', $5) ON CONFLICT (user_id, client_id) DO NOTHING`,
    [userId, clientId, file.id, file.name, updatedAt],
  );
  return rowCount === 1;
}

export async function insertRequestedDocument(database, { userId, taskId, title, updatedAt }) {
  return queryRow(
    database,
    `INSERT INTO documents (user_id, requested_by_task_id, name, request_title, status, updated_at)
     VALUES ($1, $2, $3, $3, 'requested', $4) RETURNING id`,
    [userId, taskId, title, updatedAt],
  );
}

export async function updateDocumentName(database, { userId, documentId, name }) {
  await database.query("UPDATE documents SET name = $3 WHERE user_id = $1 AND id = $2", [
    userId,
    documentId,
    name,
  ]);
}

export async function attachDocumentFile(database, { documentId, file, updatedAt }) {
  await database.query(
    `UPDATE documents
     SET file_id = $2, name = $3, status = 'uploaded', rejection_reason = NULL, updated_at = $4
     WHERE id = $1`,
    [documentId, file.id, file.name, updatedAt],
  );
}

/** Also unlinks its days, so that the next file does not become their evidence. */
export async function detachDocumentFile(database, documentId) {
  await database.query(
    `WITH deleted_links AS (DELETE FROM day_documents WHERE document_id = $1)
     UPDATE documents
     SET file_id = NULL, name = request_title, status = 'requested', rejection_reason = NULL
     WHERE id = $1`,
    [documentId],
  );
}

/** Returns false when the user has no such document with a stored file. */
export async function updateDocumentReview(database, { userId, documentId, status, reason }) {
  const { rowCount } = await database.query(
    `UPDATE documents SET status = $3, rejection_reason = $4
     WHERE user_id = $1 AND id = $2 AND file_id IS NOT NULL AND requested_by_task_id IS NOT NULL`,
    [userId, documentId, status, reason],
  );
  return rowCount === 1;
}

export async function detachDocumentsFromTasks(database, { userId, taskIds }) {
  await database.query(
    `WITH deleted_requests AS (
       DELETE FROM documents
       WHERE user_id = $1 AND requested_by_task_id = ANY($2) AND file_id IS NULL
     )
     UPDATE documents
     SET requested_by_task_id = NULL, rejection_reason = NULL,
       status = CASE status WHEN 'rejected' THEN 'uploaded' ELSE status END
     WHERE user_id = $1 AND requested_by_task_id = ANY($2) AND file_id IS NOT NULL`,
    [userId, taskIds],
  );
}
