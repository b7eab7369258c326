// Each function returns `[{ dedupeKey, textKey }]`: one alert for each state that holds now.
import { DAY_MS } from "../calendar/index.js";

export const RECONNECT_NOTICE_MS = 7 * DAY_MS;

function getReconnectTextKey({ status, consentExpiresAt }, now) {
  if (status === "needs_reconnect") return "reconnect";
  if (status === "active" && consentExpiresAt - now <= RECONNECT_NOTICE_MS) return "reconnect_soon";
  return null;
}

/** The key includes consentExpiresAt, so that each renewed consent gets its own reminders. */
export function listReconnectAlerts(connections, now) {
  return connections.flatMap((connection) => {
    const textKey = getReconnectTextKey(connection, now);
    const dedupeKey = `${textKey}:${connection.id}:${Number(connection.consentExpiresAt)}`;
    return textKey ? [{ dedupeKey, textKey }] : [];
  });
}

/** Unassigned days alert apart from the other issues, which can stay open for months. */
export function listCheckupAlerts(issues) {
  const textKeys = issues.map(({ type }) => (type === "unassigned_days" ? type : "checkup"));
  return [...new Set(textKeys)].map((textKey) => ({ dedupeKey: textKey, textKey }));
}
