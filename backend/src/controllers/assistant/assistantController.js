import { questionTextSchema } from "@bideworth/domain/assistant";
import { z } from "zod";
import { readOptionalUpload, sendDownload } from "../../middleware/fileTransfer.js";
import {
  clearConversation,
  getConversation,
  getTurnPage,
  readTurnFile,
} from "../../services/assistant/conversationService.js";
import { askQuestion } from "../../services/assistant/questionService.js";

const questionBodySchema = z.object({ text: questionTextSchema });
const uploadFieldsSchema = z.object({
  text: questionTextSchema.or(z.literal("")).optional(),
  kind: z.enum(["file", "voice"]).default("file"),
});
const pageQuerySchema = z.object({ beforeTurnId: z.uuid().optional() });
const turnParamsSchema = z.object({ turnId: z.uuid() });

export function addAssistantRoutes(router, dependencies) {
  router.get("/assistant", async ({ userId }, response) => {
    response.json(await getConversation(dependencies, { userId }));
  });

  router.get("/assistant/turns", async ({ userId, query }, response) => {
    response.json(await getTurnPage(dependencies, { ...pageQuerySchema.parse(query), userId }));
  });

  router.post("/assistant/turns", readOptionalUpload, async (request, response) => {
    const { userId, today, body, upload } = request;
    const fields = (upload ? uploadFieldsSchema : questionBodySchema).parse(body);
    response.json(await askQuestion(dependencies, { ...fields, userId, today, upload }));
  });

  router.get("/assistant/turns/:turnId/file", async ({ userId, params }, response) => {
    const { turnId } = turnParamsSchema.parse(params);
    sendDownload(response, await readTurnFile(dependencies, { userId, turnId }));
  });

  router.delete("/assistant/turns", async ({ userId }, response) => {
    await clearConversation(dependencies, { userId });
    response.sendStatus(204);
  });
}
