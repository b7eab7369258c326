import { queryRow, queryRows } from "../../database/queries.js";

const MESSAGE_COLUMNS = `
  messages.id, thread_id, sequence, client_id, sender_role, kind, body, duration_sec, waveform,
  sent_at, files.name AS file_name, mime_type, size_bytes`;
const SELECT_THREAD_MESSAGES = `
  SELECT ${MESSAGE_COLUMNS} FROM messages LEFT JOIN files ON files.id = file_id
  WHERE thread_id = $1`;

/** Gives the message the thread's next sequence. A rollback returns the number, so there is no gap. */
export async function insertMessage(
  database,
  { threadId, clientId, senderRole, kind, body, fileId, durationSec, waveform, sentAt },
) {
  return queryRow(
    database,
    `WITH thread AS (
       UPDATE advisor_links SET last_sequence = last_sequence + 1 WHERE id = $1
       RETURNING id, last_sequence
     ), inserted AS (
       INSERT INTO messages
         (thread_id, sequence, client_id, sender_role, kind, body, file_id, duration_sec, waveform, sent_at)
       SELECT id, last_sequence, $2, $3, $4, $5, $6, $7, $8, $9 FROM thread
       RETURNING *
     )
     SELECT ${MESSAGE_COLUMNS} FROM inserted AS messages LEFT JOIN files ON files.id = file_id`,
    [threadId, clientId, senderRole, kind, body, fileId, durationSec, waveform, sentAt],
  );
}

export async function findMessageByClientId(database, { threadId, clientId }) {
  return queryRow(database, `${SELECT_THREAD_MESSAGES} AND client_id = $2`, [threadId, clientId]);
}

export async function listMessagesInRange(database, { threadId, firstSequence, lastSequence }) {
  return queryRows(
    database,
    `${SELECT_THREAD_MESSAGES} AND sequence BETWEEN $2::bigint AND $3::bigint ORDER BY sequence`,
    [threadId, firstSequence, lastSequence],
  );
}

export async function findMessageFileId(database, { threadId, messageId }) {
  const row = await queryRow(
    database,
    "SELECT file_id FROM messages WHERE thread_id = $1 AND id = $2",
    [threadId, messageId],
  );
  return row?.fileId ?? null;
}
