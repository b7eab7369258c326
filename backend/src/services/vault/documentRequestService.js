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
import { prepareAttachment, readStoredFile, storeFile } from "./fileService.js";

/** Returns `{ id }` of a new document with status "requested". */
export async function requestDocument({ database, clock }, { userId, taskId, title }) {
  return insertRequestedDocument(database, { userId, taskId, title, updatedAt: clock.getNow() });
}

async function assertSameContent(dependencies, { userId, document, bytes }) {
  const currentFile = await readStoredFile(dependencies, { userId, fileId: document.fileId });
  if (!currentFile.bytes.equals(bytes)) {
    throw new AppError(
      "document_status_conflict",
      `documentId ${document.id} has status ${document.status} and a different file`,
    );
  }
}

/**
 * Stores upload for a requested or rejected document, on any plan, and calls completeTask(client)
 * in the same transaction. Repeating an upload whose response was lost changes nothing.
 */
export async function fulfilDocumentRequest(
  dependencies,
  { userId, documentId, upload },
  completeTask,
) {
  const file = await prepareAttachment(upload);
  await storeFile(dependencies, { userId, file }, async (client, storedFile) => {
    const transactionDependencies = { ...dependencies, database: client };
    await lockDocument(client, { userId, documentId });
    const document = await getDocument(transactionDependencies, { userId, documentId });
    if (!isAwaitingUpload(document)) {
      await assertSameContent(transactionDependencies, { userId, document, bytes: file.bytes });
      await deleteFile(client, storedFile.id);
      return;
    }
    const updatedAt = dependencies.clock.getNow();
    await attachDocumentFile(client, { documentId, file: storedFile, updatedAt });
    if (document.fileId) await deleteFile(client, document.fileId);
    await completeTask(client);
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
