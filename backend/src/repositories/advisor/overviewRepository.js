import { queryRow } from "../../database/queries.js";
import { SELECT_TASKS } from "./taskRepository.js";

const ADVISOR_JSON =
  "json_build_object('id', advisors.id, 'displayName', display_name, 'firm', firm)";

// Home's statement nests this one.
export const ADVISOR_OVERVIEW_QUERY = `
  WITH link AS (
    SELECT links.id AS "threadId", status, answered_at AS "acceptedAt",
      last_sequence AS "lastSequence", ${ADVISOR_JSON} AS advisor,
      (SELECT count(*) FROM messages
       WHERE thread_id = links.id AND sequence > member_read_sequence AND sender_role = 'advisor'
      ) AS "unreadCount"
    FROM advisor_links links JOIN advisors ON advisors.id = advisor_id
    WHERE user_id = $1 AND status IN ('accepted', 'ended')
    ORDER BY status = 'accepted' DESC, answered_at DESC LIMIT 1
  ), invite AS (
    SELECT links.id, invited_at AS "invitedAt", ${ADVISOR_JSON} AS advisor
    FROM advisor_links links JOIN advisors ON advisors.id = advisor_id
    WHERE status = 'invited' AND email = (SELECT email FROM users WHERE id = $1)
  ), task AS (
    ${SELECT_TASKS}
    WHERE thread_id = (SELECT "threadId" FROM link) AND (completed_at IS NULL OR completed_at > $2)
  )
  SELECT (SELECT to_json(link) FROM link) AS link,
    (SELECT coalesce(json_agg(invite ORDER BY "invitedAt"), '[]') FROM invite) AS invites,
    (SELECT coalesce(json_agg(task ORDER BY "createdAt", title), '[]') FROM task) AS tasks`;

/**
 * Returns the user's `{ link, invites, tasks }`. `link` is the accepted link, else the last ended
 * one, else null. `tasks` are its open tasks and those completed after completedAfter.
 */
export async function findAdvisorOverview(database, { userId, completedAfter = "-infinity" }) {
  return queryRow(database, ADVISOR_OVERVIEW_QUERY, [userId, completedAfter]);
}
