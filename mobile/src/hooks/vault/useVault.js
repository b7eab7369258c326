import { searchByName } from "@bideworth/domain/text";
import { isAwaitingUpload } from "@bideworth/domain/vault";
import { useState } from "react";
import {
  removeUpload,
  sendUpload,
  startUpload,
  useDocumentUploadStore,
} from "../../sync/documentUploads";
import useFeature from "../plans/useFeature";
import useDisclosure from "../useDisclosure";
import useDocuments from "./useDocuments";

const MIN_SEARCHABLE_COUNT = 8;

export default function useVault() {
  const { resource, documents } = useDocuments();
  const uploads = useDocumentUploadStore((state) => state.uploads);
  const pickerDisclosure = useDisclosure();
  const [selectedRequest, setSelectedRequest] = useState(null);
  const [query, setQuery] = useState("");

  const isBeingUploaded = (request) =>
    uploads.some((upload) => upload.taskId === request.requestedByTaskId);
  const storedDocuments = documents.filter((document) => !isAwaitingUpload(document));

  function openPicker(request = null) {
    setSelectedRequest(request);
    pickerDisclosure.onOpen();
  }

  return {
    resource,
    canAddDocuments: useFeature("vault"),
    isEmpty: documents.length === 0 && uploads.length === 0,
    requests: documents.filter(
      (document) => isAwaitingUpload(document) && !isBeingUploaded(document),
    ),
    hasStoredDocuments: storedDocuments.length > 0,
    matchingDocuments: searchByName(storedDocuments, query, ({ name, requestTitle }) => [
      name,
      requestTitle ?? "",
    ]),
    isSearchable: storedDocuments.length >= MIN_SEARCHABLE_COUNT || query !== "",
    query,
    setQuery,
    pickerDisclosure,
    pickerTitle: selectedRequest?.requestTitle,
    openPicker,
    uploads,
    uploadPickedFile: (file) => startUpload({ file, taskId: selectedRequest?.requestedByTaskId }),
    retryUpload: sendUpload,
    cancelUpload: removeUpload,
  };
}
