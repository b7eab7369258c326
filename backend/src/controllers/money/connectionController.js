import { CONSENT_RETURN_URL } from "@bideworth/domain/money";
import { z } from "zod";
import {
  completeConnection,
  disconnectBank,
  getConnectionStatus,
  listInstitutions,
  startConnection,
} from "../../services/money/connectionService.js";
import { refreshConnections } from "../../services/money/syncSchedulingService.js";
import { idSchema } from "./scopeSchema.js";

const connectionParamsSchema = z.object({ connectionId: idSchema });
const startBodySchema = z.union([
  connectionParamsSchema,
  z.object({ institutionId: z.string().max(100) }),
]);
const completeBodySchema = z.object({ callbackUrl: z.url().max(20000) });

/** Banks return their parameters in the query or, in the OpenID hybrid flow, in the fragment. */
function readCallbackParameters(callbackUrl) {
  const { searchParams, hash } = new URL(callbackUrl);
  return Object.fromEntries([...searchParams, ...new URLSearchParams(hash.slice(1))]);
}

export function addConsentCallbackRoute(router) {
  // Banks redirect only to HTTPS addresses. Browsers carry the fragment across this redirect.
  router.get("/connections/callback", (request, response) => {
    const { search } = new URL(request.originalUrl, CONSENT_RETURN_URL);
    response.redirect(CONSENT_RETURN_URL + search);
  });
}

export function addConnectionRoutes(router, dependencies) {
  router.get("/institutions", (request, response) => {
    response.json({ institutions: listInstitutions(dependencies) });
  });

  router.post("/connections/start", async ({ userId, ip, body }, response) => {
    response.json(
      await startConnection(dependencies, {
        ...startBodySchema.parse(body),
        userId,
        userIpAddress: ip,
      }),
    );
  });

  router.post(
    "/connections/:connectionId/complete",
    async ({ userId, ip, params, body }, response) => {
      const { connectionId } = connectionParamsSchema.parse(params);
      const callbackParameters = readCallbackParameters(completeBodySchema.parse(body).callbackUrl);
      await completeConnection(dependencies, {
        userId,
        connectionId,
        callbackParameters,
        userIpAddress: ip,
      });
      response.sendStatus(204);
    },
  );

  router.get("/connections/:connectionId/status", async ({ userId, params }, response) => {
    const { connectionId } = connectionParamsSchema.parse(params);
    response.json(await getConnectionStatus(dependencies, { userId, connectionId }));
  });

  router.post("/connections/refresh", async ({ userId, ip }, response) => {
    await refreshConnections(dependencies, { userId, userIpAddress: ip });
    response.sendStatus(204);
  });

  router.delete("/connections/:connectionId", async ({ userId, params }, response) => {
    const { connectionId } = connectionParamsSchema.parse(params);
    await disconnectBank(dependencies, { userId, connectionId });
    response.sendStatus(204);
  });
}
