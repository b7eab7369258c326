import { readJson, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { readSecret, SESSION_TOKEN_KEY } from "../storage/secretStorage";
import { ALERTS_RESOURCE } from "./alertService";
import { subscribeToSocketEvent } from "./socket";

const RECEIVED_IDS_KEY = `${USER_KEY_PREFIX}receivedAlertIds`;

let previousFetch = Promise.resolve();

/** alerts is newest first. */
function keepNewestPerType(alerts) {
  return alerts.filter((alert) => alert === alerts.find(({ type }) => type === alert.type));
}

async function fetchAndRecordAlerts() {
  const token = await readSecret(SESSION_TOKEN_KEY);
  if (!token) return [];
  const { alerts } = await ALERTS_RESOURCE.fetchData();
  const receivedIds = (await readJson(RECEIVED_IDS_KEY)) ?? [];
  const newAlerts = alerts.filter(({ id, isRead }) => !isRead && !receivedIds.includes(id));
  const hasSessionEnded = token !== (await readSecret(SESSION_TOKEN_KEY));
  if (newAlerts.length === 0 || hasSessionEnded) return [];

  const alertIds = alerts.map(({ id }) => id);
  await writeJson(RECEIVED_IDS_KEY, alertIds);
  return keepNewestPerType(newAlerts);
}

/**
 * Returns the unread alerts that this phone has not received before, at most one per type. Calls
 * run one at a time, so the socket and the background task never both receive an alert.
 */
export function fetchNewAlerts() {
  previousFetch = previousFetch.then(fetchAndRecordAlerts, fetchAndRecordAlerts);
  return previousFetch;
}

/** Calls listener with each new alert while the socket is up. Returns the unsubscriber. */
export function subscribeToNewAlerts(listener) {
  async function receiveAlerts() {
    // After a failure the alerts stay new, and the next connection or background run gets them.
    for (const alert of await fetchNewAlerts().catch(() => [])) listener(alert);
  }
  const unsubscribers = ["alert:new", "connect"].map((eventName) =>
    subscribeToSocketEvent(eventName, receiveAlerts),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
