import { randomUUID } from "node:crypto";
import { importChoicesSchema } from "@bideworth/domain/statements";
import { z } from "zod";
import { readUpload } from "../../middleware/fileTransfer.js";
import {
  importStatement,
  listImports,
  previewImport,
  undoImport,
} from "../../services/money/statementImportService.js";

const jsonTextSchema = z.string().transform((text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("Expected JSON");
    return z.NEVER;
  }
});
const importFieldsSchema = z.object({
  choices: jsonTextSchema.prefault("{}").pipe(importChoicesSchema),
  importId: z
    .uuid()
    .toLowerCase()
    .default(() => randomUUID()),
});
const importParamsSchema = z.object({ importId: z.uuid().toLowerCase() });

export function addStatementRoutes(router, dependencies) {
  router.post("/statement-imports/preview", readUpload, async (request, response) => {
    const { userId, upload, body } = request;
    const { choices } = importFieldsSchema.parse(body);
    response.json(await previewImport(dependencies, { userId, bytes: upload.bytes, choices }));
  });

  router.post("/statement-imports", readUpload, async (request, response) => {
    const { userId, upload, body, today } = request;
    const fields = importFieldsSchema.parse(body);
    const result = await importStatement(dependencies, { ...fields, userId, upload, today });
    response.status(201).json(result);
  });

  router.get("/statement-imports", async ({ userId }, response) => {
    response.json({ imports: await listImports(dependencies, { userId }) });
  });

  router.delete("/statement-imports/:importId", async ({ userId, params }, response) => {
    const { importId } = importParamsSchema.parse(params);
    response.json(await undoImport(dependencies, { userId, importId }));
  });
}
