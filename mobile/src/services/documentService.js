import { addFileExtension } from "@bideworth/domain/vault";
import { downloadFile, openRemoteFile, shareRemoteFile, uploadFile } from "./fileTransferService";
import { httpClient } from "./httpClient";

export const DOCUMENTS_RESOURCE = {
  name: "documents",
  isPersisted: true,
  fetchData: () => httpClient.get("/documents"),
};

function getFilePath({ id }) {
  return `/documents/${id}/file`;
}

function getFileName({ name, mimeType }) {
  return addFileExtension(name, mimeType);
}

export function getRemoteFile(document) {
  const { mimeType } = document;
  return { path: getFilePath(document), fileName: getFileName(document), mimeType };
}

/** With taskId, the upload answers the advisor's request instead of adding a document. */
export function uploadDocument({ file, clientId, taskId }, transferOptions) {
  const path = taskId ? `/tasks/${taskId}/document` : "/documents";
  return uploadFile(path, file, { ...transferOptions, fields: { clientId } });
}

export function downloadDocument(document) {
  return downloadFile(getFilePath(document), getFileName(document));
}

export function openDocument(document) {
  return openRemoteFile(getFilePath(document), getFileName(document));
}

export function shareDocument(document) {
  return shareRemoteFile(getFilePath(document), getFileName(document));
}

export function saveDocumentName(documentId, name) {
  return httpClient.patch(`/documents/${documentId}`, { name });
}

export function deleteDocument(documentId) {
  return httpClient.delete(`/documents/${documentId}`);
}
