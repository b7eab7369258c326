import { addMilliseconds, DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  deleteSession,
  deleteSessionByLogoutKey,
  deleteUserSessions,
  findSessionByTokenHash,
  insertSession,
  listSessions,
  updateSessionLastSeen,
} from "../../repositories/auth/sessionRepository.js";
import { createToken, hashToken } from "../../utils/tokens.js";
import { getProfile } from "../settings/profileService.js";

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

/** Returns `{ token, user }`. With the profile included, signing in needs no further request. */
export async function createSession(dependencies, { userId, deviceName }) {
  const token = createToken();
  const { id: sessionId } = await insertSession(dependencies.database, {
    userId,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: dependencies.clock.getNow(),
  });
  return { token, user: await getProfile(dependencies, { userId, sessionId }) };
}

/** Returns the token's session `{ id, userId }`, and extends it. */
export async function authenticateSession({ database, clock }, token) {
  const session = await findSessionByTokenHash(database, hashToken(token));
  if (!session) throw new AppError("session_revoked", "Bearer token matches no session");

  const now = clock.getNow();
  const idleMs = now - session.lastSeenAt;
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) {
    throw new AppError(
      "session_expired",
      `idleMs ${idleMs} exceeds SESSION_IDLE_TIMEOUT_MS ${SESSION_IDLE_TIMEOUT_MS}`,
    );
  }
  if (idleMs > LAST_SEEN_RESOLUTION_MS) {
    await updateSessionLastSeen(database, { sessionId: session.id, lastSeenAt: now });
  }
  return session;
}

export async function listActiveSessions({ database, clock }, { userId, currentSessionId }) {
  const seenSince = addMilliseconds(clock.getNow(), -SESSION_IDLE_TIMEOUT_MS);
  return listSessions(database, { userId, currentSessionId, seenSince });
}

function disconnectSockets(realtime, sessionIds) {
  if (sessionIds.length > 0) realtime.disconnectSessions(sessionIds);
}

export async function revokeSession({ database, realtime }, { userId, sessionId }) {
  const sessionIds = await deleteSession(database, { userId, sessionId });
  if (sessionIds.length === 0) throw new AppError("not_found", `User has no session ${sessionId}`);
  disconnectSockets(realtime, sessionIds);
}

export async function revokeSessionByLogoutKey({ database, realtime }, { logoutKey }) {
  disconnectSockets(realtime, await deleteSessionByLogoutKey(database, logoutKey));
}

/** Revokes every session of the user, apart from exceptSessionId when that is given. */
export async function revokeUserSessions({ database, realtime }, { userId, exceptSessionId }) {
  disconnectSockets(realtime, await deleteUserSessions(database, { userId, exceptSessionId }));
}
