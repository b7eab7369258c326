import { MAX_MESSAGE_LENGTH } from "@bideworth/domain/advisor";
import { setDraft, useThreadStore } from "../../stores/threadStore";
import { enqueueMediaMessage, enqueueTextMessage } from "../../sync/messageQueue";
import { showErrorToast } from "../../utils/toasts";
import useDisclosure from "../useDisclosure";

export default function useMessageComposer(threadId) {
  const draft = useThreadStore((state) => state.draft);
  const attachmentDisclosure = useDisclosure();
  const body = draft.trim();
  const excessLength = Math.max(0, body.length - MAX_MESSAGE_LENGTH);

  async function sendDraft() {
    if (excessLength > 0) return;
    setDraft("");
    try {
      await enqueueTextMessage({ threadId, body });
    } catch (storageError) {
      setDraft(draft);
      showErrorToast(storageError);
    }
  }

  function sendMedia(content) {
    return enqueueMediaMessage({ ...content, threadId }).catch(showErrorToast);
  }

  return {
    draft,
    setDraft,
    excessLength,
    attachmentDisclosure,
    sendDraft,
    sendVoiceNote: (clip) => sendMedia({ ...clip, kind: "voice" }),
    sendFile: (file) => sendMedia({ file, kind: "file" }),
  };
}
