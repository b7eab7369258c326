import { loadMessageFile } from "../../services/messageService";
import { removeQueuedMessage, retryMessage, useMessageUploadStore } from "../../sync/messageQueue";
import { getAdapters } from "../../utils/adapterRegistry";
import { canUserRetry } from "../../utils/retryableErrors";
import { showErrorToast } from "../../utils/toasts";

/** uploadPercent is null unless the message's file is being uploaded. */
export default function useMessage(message) {
  const uploadPercent = useMessageUploadStore(({ clientId, fraction }) =>
    clientId === message.clientId ? Math.round(fraction * 100) : null,
  );
  return {
    uploadPercent,
    loadUri: () => loadMessageFile(message),
    openUrl: (url) => getAdapters().browser.openUrl(url).catch(showErrorToast),
    canRetry: message.state === "failed" && canUserRetry(message.error),
    retrySending: () => retryMessage(message),
    discardMessage: () => removeQueuedMessage(message),
  };
}
