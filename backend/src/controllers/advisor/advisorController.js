import { z } from "zod";
import { readUpload } from "../../middleware/fileTransfer.js";
import { answerInvite } from "../../services/advisor/inviteService.js";
import { endAdvisorLink, getAdvisorOverview } from "../../services/advisor/linkService.js";
import { uploadTaskDocument } from "../../services/advisor/taskDocumentService.js";
import { readRequestScope } from "./requestScope.js";

const answerBodySchema = z.object({ status: z.enum(["accepted", "declined"]) });

/** The member's routes about their advisor. */
export function addAdvisorRoutes(router, dependencies) {
  router.get("/advisor", async ({ userId }, response) => {
    response.json(await getAdvisorOverview(dependencies, { userId }));
  });

  router.delete("/advisor", async ({ userId }, response) => {
    await endAdvisorLink(dependencies, { userId });
    response.sendStatus(204);
  });

  router.patch("/advisor/invites/:inviteId", async (request, response) => {
    const { inviteId } = readRequestScope(request);
    const { status } = answerBodySchema.parse(request.body);
    await answerInvite(dependencies, { userId: request.userId, inviteId, status });
    response.sendStatus(204);
  });

  router.post("/tasks/:taskId/document", readUpload, async (request, response) => {
    const parameters = { ...readRequestScope(request), upload: request.upload };
    response.status(201).json(await uploadTaskDocument(dependencies, parameters));
  });
}
