import {
  MAX_WAVEFORM_LEVEL,
  textMessageSchema,
  WAVEFORM_BAR_COUNT,
} from "@bideworth/domain/advisor";
import { z } from "zod";
import { readOptionalUpload, sendDownload } from "../../middleware/fileTransfer.js";
import {
  listMessages,
  markThreadRead,
  readMessageFile,
  sendMediaMessage,
  sendTextMessage,
} from "../../services/advisor/messageService.js";
import { changeTaskStatus } from "../../services/advisor/taskService.js";
import { readRequestScope } from "./requestScope.js";

const sequenceSchema = z.int32().min(0);
const querySequenceSchema = z.coerce.number().pipe(sequenceSchema).optional();
const pageQuerySchema = z.object({
  afterSequence: querySequenceSchema,
  beforeSequence: querySequenceSchema,
});
const waveformFieldSchema = z
  .string()
  .transform((text) => text.split(",").map(Number))
  .pipe(z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).length(WAVEFORM_BAR_COUNT));
const mediaFieldsSchema = z.object({
  clientId: z.uuid(),
  kind: z.enum(["file", "voice"]).default("file"),
  waveform: waveformFieldSchema.optional(),
});
const readBodySchema = z.object({ sequence: sequenceSchema });
const taskStatusBodySchema = z.object({ status: z.enum(["open", "done"]) });

/** The routes that members and advisors share. The advisor API mounts them under its prefix. */
export function addThreadRoutes(router, dependencies) {
  router.get("/threads/:threadId/messages", async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listMessages(dependencies, { ...page, ...readRequestScope(request) }));
  });

  router.post("/threads/:threadId/messages", readOptionalUpload, async (request, response) => {
    const { body, upload } = request;
    const scope = readRequestScope(request);
    const message = upload
      ? await sendMediaMessage(dependencies, { ...mediaFieldsSchema.parse(body), ...scope, upload })
      : await sendTextMessage(dependencies, { ...textMessageSchema.parse(body), ...scope });
    response.status(201).json(message);
  });

  router.get("/threads/:threadId/messages/:messageId/file", async (request, response) => {
    sendDownload(response, await readMessageFile(dependencies, readRequestScope(request)));
  });

  router.put("/threads/:threadId/read", async (request, response) => {
    const { sequence } = readBodySchema.parse(request.body);
    await markThreadRead(dependencies, { ...readRequestScope(request), sequence });
    response.sendStatus(204);
  });

  router.patch("/tasks/:taskId", async (request, response) => {
    const { status } = taskStatusBodySchema.parse(request.body);
    response.json(await changeTaskStatus(dependencies, { ...readRequestScope(request), status }));
  });
}
