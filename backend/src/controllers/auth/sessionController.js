import { z } from "zod";
import {
  listActiveSessions,
  revokeSession,
  revokeSessionByLogoutKey,
  revokeUserSessions,
} from "../../services/auth/sessionService.js";

const revokeBodySchema = z.object({ logoutKey: z.uuid() });
const sessionParamsSchema = z.object({ sessionId: z.uuid() });

export function addLogoutKeyRoutes(router, dependencies) {
  router.post("/auth/revoke", async ({ body }, response) => {
    await revokeSessionByLogoutKey(dependencies, revokeBodySchema.parse(body));
    response.sendStatus(204);
  });
}

export function addSessionRoutes(router, dependencies) {
  router.post("/auth/logout", async ({ userId, sessionId }, response) => {
    await revokeSession(dependencies, { userId, sessionId });
    response.sendStatus(204);
  });

  router.get("/me/sessions", async ({ userId, sessionId }, response) => {
    const sessions = await listActiveSessions(dependencies, {
      userId,
      currentSessionId: sessionId,
    });
    response.json({ sessions });
  });

  router.delete("/me/sessions", async ({ userId, sessionId }, response) => {
    await revokeUserSessions(dependencies, { userId, exceptSessionId: sessionId });
    response.sendStatus(204);
  });

  router.delete("/me/sessions/:sessionId", async ({ userId, params }, response) => {
    await revokeSession(dependencies, { ...sessionParamsSchema.parse(params), userId });
    response.sendStatus(204);
  });
}
