import { loadMessageFile } from "../../services/messageService";
import {
  canRetryMessage,
  removeQueuedMessage,
  retryMessage,
  useMessageUploadStore,
} from "../../sync/messageQueue";

/** uploadPercent is null unless the message's file is being uploaded. */
export default function useMessage(message) {
  const uploadPercent = useMessageUploadStore(({ clientId, fraction }) =>
    clientId === message.clientId ? Math.round(fraction * 100) : null,
  );
  return {
    uploadPercent,
    loadUri: () => loadMessageFile(message),
    canRetry: message.state === "failed" && canRetryMessage(message),
    retrySending: () => retryMessage(message),
    discardMessage: () => removeQueuedMessage(message),
  };
}
