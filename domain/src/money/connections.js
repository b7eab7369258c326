import { DAY_MS, HOUR_MS, MINUTE_MS } from "../calendar/index.js";

const LINK_TIMEOUT_MS = 15 * MINUTE_MS;
const EXPIRY_NOTICE_MS = 7 * DAY_MS;
// Three scheduled reads a day leave one of the permitted four for a retry.
const SYNC_INTERVAL_MS = 8 * HOUR_MS;
const FIRST_RETRY_DELAY_MS = 15 * MINUTE_MS;
const RETRY_BACKOFF_FACTOR = 4;

/** Open banking permits this many reads in 24 hours that the user did not ask for. */
export const MAX_UNATTENDED_READS = 4;

/** Tells the member's phones that a bank has answered or failed, so that they refetch. */
export const CONNECTION_UPDATE_EVENT = "connection:update";

/** The address at which a bank's consent page returns to the app. */
export const CONSENT_RETURN_URL = "bideworth://bank-consent";

/** Returns the connection's `{ status, problemCode }` at `now`, applying link and consent expiry. */
export function getConnectionState(connection, now) {
  const { status, problemCode, linkStartedAt, consentExpiresAt, lastSyncAt } = connection;
  if (status === "linking" && now - new Date(linkStartedAt) > LINK_TIMEOUT_MS) {
    return { status: lastSyncAt ? "needs_reconnect" : "failed", problemCode: "link_timed_out" };
  }
  if (status === "active" && new Date(consentExpiresAt) <= now) {
    return { status: "needs_reconnect", problemCode: "consent_expired" };
  }
  return { status, problemCode };
}

/** Returns the connection with its state at `now`, and whether its consent ends within a week. */
export function describeConnection(connection, now) {
  const state = getConnectionState(connection, now);
  const isExpiring =
    state.status === "active" && new Date(connection.consentExpiresAt) - now <= EXPIRY_NOTICE_MS;
  return { ...connection, ...state, isExpiring };
}

/** Returns the time of the next unattended read: the schedule or the backoff, within the bank's limits. */
export function getNextSyncAt({ failedSyncCount, rateLimitedUntil, unattendedReadTimes }, now) {
  const retryDelayMs = FIRST_RETRY_DELAY_MS * RETRY_BACKOFF_FACTOR ** (failedSyncCount - 1);
  const delayMs =
    failedSyncCount === 0 ? SYNC_INTERVAL_MS : Math.min(retryDelayMs, SYNC_INTERVAL_MS);
  const oldestCountedRead = unattendedReadTimes.at(-MAX_UNATTENDED_READS);
  return new Date(
    Math.max(
      now.getTime() + delayMs,
      rateLimitedUntil?.getTime() ?? 0,
      oldestCountedRead ? oldestCountedRead.getTime() + DAY_MS : 0,
    ),
  );
}
