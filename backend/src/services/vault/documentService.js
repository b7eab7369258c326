import { randomUUID } from "node:crypto";
import { AppError } from "@bideworth/domain/errors";
import { addFileExtension, hasStoredFile } from "@bideworth/domain/vault";
import { runInTransaction } from "../../database/queries.js";
import { lockAcceptedLink } from "../../repositories/advisor/linkRepository.js";
import { findTask, updateTaskCompletion } from "../../repositories/advisor/taskRepository.js";
import {
  detachDocumentFile,
  findDocument,
  findDocumentByClientId,
  insertUploadedDocument,
  listDocuments,
  lockDocument,
  updateDocumentName,
} from "../../repositories/vault/documentRepository.js";
import { deleteFile } from "../../repositories/vault/fileRepository.js";
import { assertFeature } from "../plans/entitlementService.js";
import { prepareAttachment, readStoredFile, storeFile } from "./fileService.js";

export async function getDocument({ database }, { userId, documentId }) {
  const document = await findDocument(database, { userId, documentId });
  if (!document) throw new AppError("not_found", `User has no documentId ${documentId}`);
  return document;
}

export async function getVault({ database }, { userId }) {
  const documents = await listDocuments(database, userId);
  return { documents, fileCount: documents.filter(hasStoredFile).length };
}

/** Stores upload as a new document. A repeated clientId returns the document stored first. */
export async function addDocument(dependencies, { userId, upload, clientId = randomUUID() }) {
  await assertFeature(dependencies, { userId, feature: "vault" });
  const file = await prepareAttachment(upload);
  return storeFile(dependencies, { userId, file }, async (client, storedFile) => {
    const isInserted = await insertUploadedDocument(client, {
      userId,
      clientId,
      file: storedFile,
      updatedAt: dependencies.clock.getNow(),
    });
    if (!isInserted) await deleteFile(client, storedFile.id);
    return findDocumentByClientId(client, { userId, clientId });
  });
}

/** Returns the document's file under the document's current name. */
export async function readDocumentFile(dependencies, { userId, documentId }) {
  const { fileId, name } = await getDocument(dependencies, { userId, documentId });
  const file = await readStoredFile(dependencies, { userId, fileId });
  return { ...file, name: addFileExtension(name, file.mimeType) };
}

export async function renameDocument({ database }, { userId, documentId, name }) {
  await updateDocumentName(database, { userId, documentId, name });
  return getDocument({ database }, { userId, documentId });
}

/** Returns the task for which the member's current advisor still needs document, or null. */
async function findPendingTask(database, { link, document }) {
  if (document.status === "reviewed") return null;
  const task = await findTask(database, document.requestedByTaskId);
  return link && task?.threadId === link.id ? task : null;
}

/** Deletes a stored document. One that the advisor has not accepted becomes a request again. */
export async function removeDocument({ database, realtime }, { userId, documentId }) {
  const { requestedByTaskId } = await runInTransaction(database, async (client) => {
    // Without the lock, the task could reopen after the link has ended and stay open for ever.
    const link = await lockAcceptedLink(client, userId);
    await lockDocument(client, { userId, documentId });
    const document = await getDocument({ database: client }, { userId, documentId });
    if (!hasStoredFile(document)) {
      throw new AppError("document_status_conflict", `documentId ${documentId} has no file`);
    }
    const task = await findPendingTask(client, { link, document });
    if (task) {
      await detachDocumentFile(client, documentId);
      await updateTaskCompletion(client, { taskId: task.id, completedAt: null });
    }
    await deleteFile(client, document.fileId);
    return document;
  });
  if (requestedByTaskId) realtime.emitToUser(userId, "advisor:update", {});
}
