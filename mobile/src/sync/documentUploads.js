// Uploads run outside React, so they continue after the user leaves the Vault screen.
import { create } from "zustand";
import { i18n } from "../i18n";
import { DOCUMENTS_RESOURCE, uploadDocument } from "../services/documentService";
import { invalidateResources, loadResource } from "../stores/responseCacheStore";
import { getAdapters } from "../utils/adapterRegistry";
import { showErrorToast, showSuccessToast } from "../utils/toasts";

/** upload: `{ clientId, file, taskId, progress, error, abortController }` */
export const useDocumentUploadStore = create(() => ({ uploads: [] }));

function updateUploads(getNextUploads) {
  useDocumentUploadStore.setState(({ uploads }) => ({ uploads: getNextUploads(uploads) }));
}

function updateUpload({ clientId }, changes) {
  updateUploads((uploads) =>
    uploads.map((upload) => (upload.clientId === clientId ? { ...upload, ...changes } : upload)),
  );
}

export function listUploads() {
  return useDocumentUploadStore.getState().uploads;
}

/** Aborts the upload if it is running, and deletes its local file. */
export async function removeUpload({ clientId, file, abortController }) {
  abortController?.abort();
  updateUploads((uploads) => uploads.filter((upload) => upload.clientId !== clientId));
  await getAdapters().files.deleteFile(file.uri);
}

/** Sends or resends upload. A failed one stays listed, with its error, until it is removed. */
export async function sendUpload(upload) {
  const abortController = new AbortController();
  const { signal } = abortController;
  updateUpload(upload, { abortController, progress: 0, error: null });
  try {
    await uploadDocument(upload, {
      signal,
      onProgress: (progress) => updateUpload(upload, { progress }),
    });
  } catch (error) {
    if (signal.aborted) return;
    updateUpload(upload, { error });
    showErrorToast({ code: "upload_failed", details: { name: upload.file.name } });
    return;
  }
  // Loading the list first replaces the progress card with the document in one step.
  await loadResource(DOCUMENTS_RESOURCE);
  await removeUpload(upload);
  invalidateResources();
  showSuccessToast(i18n.t("vault.upload.done", { name: upload.file.name }));
}

export function startUpload({ file, taskId }) {
  const upload = { clientId: getAdapters().ids.createUuid(), file, taskId, progress: 0 };
  updateUploads((uploads) => [upload, ...uploads]);
  return sendUpload(upload);
}
