import { useNavigation } from "@react-navigation/native";
import {
  removeUpload,
  sendUpload,
  startUpload,
  useDocumentUploadStore,
} from "../../sync/documentUploads";
import useDisclosure from "../useDisclosure";

/** `upload` is the running or failed upload for task, which the Vault screen also shows. */
export default function useDocumentRequest({ id: taskId, documentId }) {
  const navigation = useNavigation();
  const attachmentDisclosure = useDisclosure();
  const upload = useDocumentUploadStore(({ uploads }) =>
    uploads.find((candidate) => candidate.taskId === taskId),
  );

  return {
    attachmentDisclosure,
    upload,
    uploadDocument: (file) => startUpload({ file, taskId }),
    retryUpload: () => sendUpload(upload),
    cancelUpload: () => removeUpload(upload),
    showDocument: documentId ? () => navigation.navigate("Document", { documentId }) : undefined,
  };
}
