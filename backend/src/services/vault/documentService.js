import { randomUUID } from "node:crypto";
import { AppError } from "@bideworth/domain/errors";
import { addFileExtension, hasStoredFile, isAwaitingUpload } from "@bideworth/domain/vault";
import { runInTransaction } from "../../database/queries.js";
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

/** Deletes a stored document. A rejected one becomes a request again, because its task is open. */
export async function removeDocument({ database }, { userId, documentId }) {
  await runInTransaction(database, async (client) => {
    await lockDocument(client, { userId, documentId });
    const document = await getDocument({ database: client }, { userId, documentId });
    if (!hasStoredFile(document)) {
      throw new AppError("document_status_conflict", `documentId ${documentId} has no file`);
    }
    if (isAwaitingUpload(document)) await detachDocumentFile(client, documentId);
    await deleteFile(client, document.fileId);
  });
}
