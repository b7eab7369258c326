import { queryRow, queryRows } from "../../database/queries.js";

export async function findDayDocumentId(database, { userId, date }) {
  const row = await queryRow(
    database,
    "SELECT document_id FROM day_documents WHERE user_id = $1 AND date = $2",
    [userId, date],
  );
  return row?.documentId ?? null;
}

/** Returns `{ date, name }` for each date that has a linked document. */
export async function listDayDocuments(database, { userId, firstDate, lastDate }) {
  return queryRows(
    database,
    `SELECT date, name FROM day_documents JOIN documents ON documents.id = document_id
     WHERE day_documents.user_id = $1 AND date BETWEEN $2 AND $3`,
    [userId, firstDate, lastDate],
  );
}

/** Returns false when documentId is not one of the user's documents. */
export async function upsertDayDocument(database, { userId, date, documentId }) {
  const { rowCount } = await database.query(
    `INSERT INTO day_documents (user_id, date, document_id)
     SELECT user_id, $2, id FROM documents WHERE user_id = $1 AND id = $3
     ON CONFLICT (user_id, date) DO UPDATE SET document_id = excluded.document_id`,
    [userId, date, documentId],
  );
  return rowCount === 1;
}

export async function deleteDayDocument(database, { userId, date }) {
  await database.query("DELETE FROM day_documents WHERE user_id = $1 AND date = $2", [
    userId,
    date,
  ]);
}
