import { authenticateSession } from "../services/auth/sessionService.js";
import { readBearerToken } from "../utils/tokens.js";

/** Sets request.userId and request.sessionId, or answers 401. */
export function createSessionGuard(dependencies) {
  return async function requireSession(request, response, next) {
    const session = await authenticateSession(dependencies, readBearerToken(request));
    request.userId = session.userId;
    request.sessionId = session.id;
    next();
  };
}
