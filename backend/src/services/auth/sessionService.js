import { DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  deleteSession,
  findSessionByTokenHash,
  insertSession,
  updateSessionLastSeen,
} from "../../repositories/auth/sessionRepository.js";
import { createToken, hashToken } from "../../utils/tokens.js";

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

export async function createSession({ database, clock }, { userId }) {
  const token = createToken();
  await insertSession(database, { userId, tokenHash: hashToken(token), createdAt: clock.getNow() });
  return { token };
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

export async function revokeSession({ database }, { userId, sessionId }) {
  await deleteSession(database, { userId, sessionId });
}
