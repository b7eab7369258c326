import { queryRow, queryRows } from "../../database/queries.js";

const SELECT_LINKS = `
  SELECT id, advisor_id, user_id, email, status, last_sequence, member_read_sequence
  FROM advisor_links`;

export async function findLink(database, linkId) {
  return queryRow(database, `${SELECT_LINKS} WHERE id = $1`, [linkId]);
}

/** Like findLink, and serializes the transactions that change the link or add to its thread. */
export async function lockLink(database, linkId) {
  return queryRow(database, `${SELECT_LINKS} WHERE id = $1 FOR NO KEY UPDATE`, [linkId]);
}

export async function lockAcceptedLink(database, userId) {
  return queryRow(
    database,
    `${SELECT_LINKS} WHERE user_id = $1 AND status = 'accepted' FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Creates an invite, or renews the advisor's open invite to email. */
export async function upsertInvite(database, { advisorId, email, invitedAt }) {
  return queryRow(
    database,
    `INSERT INTO advisor_links (advisor_id, email, status, invited_at) VALUES ($1, $2, 'invited', $3)
     ON CONFLICT (email, advisor_id) WHERE status = 'invited' DO UPDATE SET invited_at = $3
     RETURNING id, email, status, invited_at`,
    [advisorId, email, invitedAt],
  );
}

/** Returns the invite's `{ status }` when it is addressed to the user or was answered by them. */
export async function findUserInvite(database, { userId, inviteId }) {
  return queryRow(
    database,
    `SELECT status FROM advisor_links
     WHERE id = $2
       AND (user_id = $1 OR status = 'invited' AND email = (SELECT email FROM users WHERE id = $1))`,
    [userId, inviteId],
  );
}

export async function updateInviteAnswer(database, { inviteId, userId, status, answeredAt }) {
  await database.query(
    "UPDATE advisor_links SET user_id = $2, status = $3, answered_at = $4 WHERE id = $1",
    [inviteId, userId, status, answeredAt],
  );
}

export async function updateLinkEnded(database, linkId) {
  await database.query("UPDATE advisor_links SET status = 'ended' WHERE id = $1", [linkId]);
}

/** Returns the deleted invite's `{ email }`, or null when the advisor has no such open invite. */
export async function deleteInvite(database, { advisorId, inviteId }) {
  return queryRow(
    database,
    `DELETE FROM advisor_links WHERE advisor_id = $1 AND id = $2 AND status = 'invited'
     RETURNING email`,
    [advisorId, inviteId],
  );
}

export async function deleteInvitesBefore(database, invitedBefore) {
  await database.query("DELETE FROM advisor_links WHERE status = 'invited' AND invited_at < $1", [
    invitedBefore,
  ]);
}

export async function listAdvisorInvites(database, advisorId) {
  return queryRows(
    database,
    `SELECT id, email, status, invited_at FROM advisor_links
     WHERE advisor_id = $1 ORDER BY invited_at DESC, email`,
    [advisorId],
  );
}

export async function listAdvisorThreads(database, advisorId) {
  return queryRows(
    database,
    `SELECT links.id, links.email, users.display_name, last_sequence,
       (SELECT count(*)::integer FROM messages
        WHERE thread_id = links.id AND sequence > advisor_read_sequence AND sender_role = 'member'
       ) AS unread_count
     FROM advisor_links links JOIN users ON users.id = user_id
     WHERE advisor_id = $1 AND status = 'accepted' ORDER BY links.email`,
    [advisorId],
  );
}

/** Moves role's read marker forward to sequence, and never past the last message. */
export async function updateReadSequence(database, { threadId, role, sequence }) {
  const column = role === "member" ? "member_read_sequence" : "advisor_read_sequence";
  await database.query(
    `UPDATE advisor_links SET ${column} = least($2, last_sequence) WHERE id = $1 AND ${column} < $2`,
    [threadId, sequence],
  );
}
