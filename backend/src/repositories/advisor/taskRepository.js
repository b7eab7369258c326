import { queryRow, queryRows } from "../../database/queries.js";

/** The aliases are camelCase so that the rows can also be aggregated as JSON. */
export const SELECT_TASKS = `
  SELECT tasks.id, thread_id AS "threadId", title, kind, tasks.status,
    after_sequence AS "afterSequence", created_at AS "createdAt", completed_at AS "completedAt",
    document_id AS "documentId", documents.status AS "documentStatus",
    rejection_reason AS "rejectionReason"
  FROM tasks LEFT JOIN documents ON documents.id = document_id`;

export async function findTask(database, taskId) {
  return queryRow(database, `${SELECT_TASKS} WHERE tasks.id = $1`, [taskId]);
}

export async function findTaskByClientId(database, { threadId, clientId }) {
  return queryRow(database, `${SELECT_TASKS} WHERE thread_id = $1 AND tasks.client_id = $2`, [
    threadId,
    clientId,
  ]);
}

export async function listThreadTasks(database, threadId) {
  return queryRows(database, `${SELECT_TASKS} WHERE thread_id = $1 ORDER BY created_at, title`, [
    threadId,
  ]);
}

export async function insertTask(
  database,
  { taskId, threadId, clientId, title, kind, documentId, afterSequence, createdAt },
) {
  await database.query(
    `INSERT INTO tasks
       (id, thread_id, client_id, title, kind, document_id, after_sequence, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [taskId, threadId, clientId, title, kind, documentId, afterSequence, createdAt],
  );
}

/** A null completedAt reopens the task. */
export async function updateTaskCompletion(database, { taskId, completedAt }) {
  await database.query("UPDATE tasks SET completed_at = $2 WHERE id = $1", [taskId, completedAt]);
}

export async function deleteTasks(database, taskIds) {
  await database.query("DELETE FROM tasks WHERE id = ANY($1)", [taskIds]);
}

export async function hasOpenTask(database, userId) {
  const { rowCount } = await database.query(
    `SELECT FROM tasks JOIN advisor_links links ON links.id = thread_id
     WHERE links.user_id = $1 AND completed_at IS NULL LIMIT 1`,
    [userId],
  );
  return rowCount === 1;
}
