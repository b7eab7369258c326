import { queryRow, queryRows } from "../../database/queries.js";

const TURNS_QUERY = `
  SELECT turns.id, question_text, is_spoken, answer_text, tool_calls, links, is_declined, created_at,
         file_id, files.name AS file_name, mime_type, size_bytes
  FROM assistant_turns AS turns LEFT JOIN files ON files.id = file_id
  WHERE turns.user_id = $1`;

export async function findTurn(database, { userId, turnId }) {
  return queryRow(database, `${TURNS_QUERY} AND turns.id = $2`, [userId, turnId]);
}

/** Returns the newest rowCount turns before beforeTurnId, oldest first. */
export async function listTurns(database, { userId, beforeTurnId, rowCount }) {
  const turns = await queryRows(
    database,
    `${TURNS_QUERY} AND ($2::uuid IS NULL OR creation_order < (
       SELECT creation_order FROM assistant_turns WHERE user_id = $1 AND id = $2
     )) ORDER BY creation_order DESC LIMIT $3`,
    [userId, beforeTurnId, rowCount],
  );
  return turns.reverse();
}

export async function insertTurn(database, { userId, question, fileId, answer, createdAt }) {
  await database.query(
    `INSERT INTO assistant_turns (id, user_id, question_text, is_spoken, file_id, answer_text,
                                  tool_calls, links, is_declined, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      question.turnId,
      userId,
      question.text,
      question.isSpoken,
      fileId,
      answer.text,
      JSON.stringify(answer.toolCalls),
      JSON.stringify(answer.links),
      answer.isDeclined,
      createdAt,
    ],
  );
}

export async function deleteTurns(database, userId) {
  await database.query(
    `WITH deleted_turns AS (DELETE FROM assistant_turns WHERE user_id = $1 RETURNING file_id)
     DELETE FROM files WHERE id IN (SELECT file_id FROM deleted_turns)`,
    [userId],
  );
}
