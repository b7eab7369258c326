// The document side of an advisor's request. Callers authorize the advisor and update the task.
// Every function except fulfilDocumentRequest accepts a transaction's client as `database`.
import { AppError } from "@bideworth/domain/errors";
import { isAwaitingUpload } from "@bideworth/domain/vault";
import {
  attachDocumentFile,
  detachDocumentsFromTasks,
  insertRequestedDocument,
  lockDocument,
  updateDocumentReview,
} from "../../repositories/vault/documentRepository.js";
import { deleteFile } from "../../repositories/vault/fileRepository.js";
import { getDocument } from "./documentService.js";
import { prepareAttachment, storeFile } from "./fileService.js";

/** Returns `{ id }` of a new document with status "requested". */
export async function requestDocument({ database, clock }, { userId, taskId, title }) {
  return insertRequestedDocument(database, { userId, taskId, title, updatedAt: clock.getNow() });
}

/**
 * Stores upload for a requested or rejected document, on any plan. Returns the result of
 * completeTask(client), which runs in the same transaction.
 */
export async function fulfilDocumentRequest(
  dependencies,
  { userId, documentId, upload },
  completeTask,
) {
  const file = await prepareAttachment(upload);
  return storeFile(dependencies, { userId, file }, async (client, storedFile) => {
    await lockDocument(client, { userId, documentId });
    const document = await getDocument({ database: client }, { userId, documentId });
    if (!isAwaitingUpload(document)) {
      throw new AppError(
        "document_status_conflict",
        `documentId ${documentId} has status ${document.status}`,
      );
    }
    const updatedAt = dependencies.clock.getNow();
    await attachDocumentFile(client, { documentId, file: storedFile, updatedAt });
    if (document.fileId) await deleteFile(client, document.fileId);
    return completeTask(client);
  });
}

async function saveReview(database, review) {
  if (!(await updateDocumentReview(database, review))) {
    throw new AppError(
      "document_status_conflict",
      `documentId ${review.documentId} has no file to review`,
    );
  }
}

export async function reviewDocument({ database }, { userId, documentId }) {
  await saveReview(database, { userId, documentId, status: "reviewed", reason: null });
}

/** The rejected file stays in the vault until the user replaces or deletes it. */
export async function rejectDocument({ database }, { userId, documentId, reason }) {
  await saveReview(database, { userId, documentId, status: "rejected", reason });
}

/** Deletes the unanswered requests of taskIds, and keeps their stored files as ordinary documents. */
export async function withdrawDocumentRequests({ database }, { userId, taskIds }) {
  await detachDocumentsFromTasks(database, { userId, taskIds });
}
