import { MINUTE_MS } from "../calendar/index.js";

const LINK_TIMEOUT_MS = 15 * MINUTE_MS;

/** The address at which a bank's consent page returns to the app. */
export const CONSENT_RETURN_URL = "bideworth://bank-consent";

/** Returns the connection's `{ status, problemCode }` at `now`, applying link and consent expiry. */
export function getConnectionState({ status, problemCode, linkStartedAt, consentExpiresAt }, now) {
  if (status === "linking" && now - linkStartedAt > LINK_TIMEOUT_MS) {
    return { status: "failed", problemCode: "link_timed_out" };
  }
  if (status === "active" && consentExpiresAt <= now) {
    return { status: "needs_reconnect", problemCode: "consent_expired" };
  }
  return { status, problemCode };
}
