import { buildThreadEntries } from "@bideworth/domain/advisor";
import { useEffect, useRef, useState } from "react";
import { fetchMessages } from "../../services/messageService";
import { filterByThread, storeMessages, useThreadStore } from "../../stores/threadStore";
import { useMessageQueueStore } from "../../sync/messageQueue";
import { showErrorToast } from "../../utils/toasts";
import useReadMarker from "./useReadMarker";

export default function useThread({ link, tasks }) {
  const { threadId } = link;
  const listRef = useRef(null);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  const allMessages = useThreadStore((state) => state.messages);
  const queuedMessages = useMessageQueueStore((state) => state.items);
  const messages = filterByThread(allMessages, threadId);
  const hasOlderMessages = messages[0]?.sequence > 1;
  useReadMarker(link, messages);

  const lastQueuedClientId = queuedMessages.at(-1)?.clientId;
  useEffect(() => {
    if (lastQueuedClientId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedClientId]);

  async function loadOlderMessages() {
    if (!hasOlderMessages || isLoadingOlder) return;
    setIsLoadingOlder(true);
    try {
      await storeMessages(await fetchMessages(threadId, { beforeSequence: messages[0].sequence }));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsLoadingOlder(false);
    }
  }

  return {
    listRef,
    entries: buildThreadEntries({ messages, tasks, queuedMessages }),
    isLoading: isLoadingOlder || (messages.length === 0 && link.lastSequence > 0),
    hasOlderMessages,
    loadOlderMessages,
  };
}
