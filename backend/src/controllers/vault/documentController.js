import { documentChangesSchema } from "@bideworth/domain/vault";
import { z } from "zod";
import { readUpload, sendDownload } from "../../middleware/fileTransfer.js";
import {
  addDocument,
  getVault,
  readDocumentFile,
  removeDocument,
  renameDocument,
} from "../../services/vault/documentService.js";

const documentParamsSchema = z.object({ documentId: z.uuid() });
const uploadFieldsSchema = z.object({ clientId: z.uuid().optional() });

export function addDocumentRoutes(router, dependencies) {
  router.get("/documents", async ({ userId }, response) => {
    response.json(await getVault(dependencies, { userId }));
  });

  router.post("/documents", readUpload, async ({ userId, upload, body }, response) => {
    const { clientId } = uploadFieldsSchema.parse(body);
    response.status(201).json(await addDocument(dependencies, { userId, upload, clientId }));
  });

  router.get("/documents/:documentId/file", async ({ userId, params }, response) => {
    const { documentId } = documentParamsSchema.parse(params);
    sendDownload(response, await readDocumentFile(dependencies, { userId, documentId }));
  });

  router.patch("/documents/:documentId", async ({ userId, params, body }, response) => {
    const { documentId } = documentParamsSchema.parse(params);
    const { name } = documentChangesSchema.parse(body);
    response.json(await renameDocument(dependencies, { userId, documentId, name }));
  });

  router.delete("/documents/:documentId", async ({ userId, params }, response) => {
    const { documentId } = documentParamsSchema.parse(params);
    await removeDocument(dependencies, { userId, documentId });
    response.sendStatus(204);
  });
}
