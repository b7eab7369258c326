// Each function returns `[{ dedupeKey, textKey }]`: one alert for each state that holds now.

function getReconnectTextKey({ status, isExpiring }) {
  if (status === "needs_reconnect") return "reconnect";
  return isExpiring ? "reconnect_soon" : null;
}

/** The key includes consentExpiresAt, so that each renewed consent gets its own reminders. */
export function listReconnectAlerts(connections) {
  return connections.flatMap((connection) => {
    const textKey = getReconnectTextKey(connection);
    const dedupeKey = `${textKey}:${connection.id}:${new Date(connection.consentExpiresAt).getTime()}`;
    return textKey ? [{ dedupeKey, textKey }] : [];
  });
}

/** Unassigned days alert apart from the other issues, which can stay open for months. */
export function listCheckupAlerts(issues) {
  const textKeys = issues.map(({ type }) => (type === "unassigned_days" ? type : "checkup"));
  return [...new Set(textKeys)].map((textKey) => ({ dedupeKey: textKey, textKey }));
}
