import { emailSchema } from "@bideworth/domain/auth";
import { createTextSchema } from "@bideworth/domain/text";
import { Router } from "express";
import { z } from "zod";
import { createAdvisorGuard } from "../../middleware/advisorGuard.js";
import { rejectUnknownRoute } from "../../middleware/errorHandler.js";
import { sendDownload } from "../../middleware/fileTransfer.js";
import { getAdvisor } from "../../services/advisor/advisorAccountService.js";
import { inviteMember, listInvites, withdrawInvite } from "../../services/advisor/inviteService.js";
import { listThreads } from "../../services/advisor/linkService.js";
import {
  readTaskDocument,
  rejectTaskDocument,
  reviewTaskDocument,
} from "../../services/advisor/taskDocumentService.js";
import { assignTask, listTasks, withdrawTask } from "../../services/advisor/taskService.js";
import { readRequestScope } from "./requestScope.js";
import { addThreadRoutes } from "./threadController.js";

const inviteBodySchema = z.object({ email: emailSchema });
const taskBodySchema = z.object({
  clientId: z.uuid().optional(),
  title: createTextSchema(200),
  kind: z.enum(["general", "document_request"]).default("general"),
});
const rejectionBodySchema = z.object({ reason: createTextSchema(500) });

function addInviteRoutes(router, dependencies) {
  router.get("/invites", async ({ advisorId }, response) => {
    response.json({ invites: await listInvites(dependencies, { advisorId }) });
  });

  router.post("/invites", async ({ advisorId, body }, response) => {
    const { email } = inviteBodySchema.parse(body);
    response.status(201).json(await inviteMember(dependencies, { advisorId, email }));
  });

  router.delete("/invites/:inviteId", async (request, response) => {
    const { inviteId } = readRequestScope(request);
    await withdrawInvite(dependencies, { advisorId: request.advisorId, inviteId });
    response.sendStatus(204);
  });
}

function addTaskRoutes(router, dependencies) {
  router.get("/threads/:threadId/tasks", async (request, response) => {
    response.json({ tasks: await listTasks(dependencies, readRequestScope(request)) });
  });

  router.post("/threads/:threadId/tasks", async (request, response) => {
    const parameters = { ...taskBodySchema.parse(request.body), ...readRequestScope(request) };
    response.status(201).json(await assignTask(dependencies, parameters));
  });

  router.delete("/tasks/:taskId", async (request, response) => {
    await withdrawTask(dependencies, readRequestScope(request));
    response.sendStatus(204);
  });

  router.get("/tasks/:taskId/document", async (request, response) => {
    sendDownload(response, await readTaskDocument(dependencies, readRequestScope(request)));
  });

  router.post("/tasks/:taskId/review", async (request, response) => {
    response.json(await reviewTaskDocument(dependencies, readRequestScope(request)));
  });

  router.post("/tasks/:taskId/reject", async (request, response) => {
    const { reason } = rejectionBodySchema.parse(request.body);
    response.json(await rejectTaskDocument(dependencies, { ...readRequestScope(request), reason }));
  });
}

/** The API of the advisors' web console. It takes an advisor token, never a member session. */
export function addAdvisorApiRoutes(app, dependencies) {
  const router = Router();
  router.get("/me", async ({ advisorId }, response) => {
    response.json(await getAdvisor(dependencies, { advisorId }));
  });
  router.get("/threads", async ({ advisorId }, response) => {
    response.json({ threads: await listThreads(dependencies, { advisorId }) });
  });
  addInviteRoutes(router, dependencies);
  addThreadRoutes(router, dependencies);
  addTaskRoutes(router, dependencies);
  app.use("/advisor-api", createAdvisorGuard(dependencies), router, rejectUnknownRoute);
}
