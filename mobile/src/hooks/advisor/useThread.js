import { buildThreadEntries } from "@bideworth/domain/advisor";
import { useEffect, useRef } from "react";
import { fetchMessages } from "../../services/messageService";
import { filterByThread, storeMessages, useThreadStore } from "../../stores/threadStore";
import { useMessageQueueStore } from "../../sync/messageQueue";
import useAction from "../useAction";
import useReadMarker from "./useReadMarker";

export default function useThread({ data: { link, tasks }, isOffline }) {
  const { threadId } = link;
  const listRef = useRef(null);
  const allMessages = useThreadStore((state) => state.messages);
  const queuedMessages = useMessageQueueStore((state) => state.items);
  const messages = filterByThread(allMessages, threadId);
  const hasOlderMessages = messages[0]?.sequence > 1;
  useReadMarker(link, messages);

  const lastQueuedClientId = queuedMessages.at(-1)?.clientId;
  useEffect(() => {
    if (lastQueuedClientId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedClientId]);

  const olderPageAction = useAction(async () =>
    storeMessages(await fetchMessages(threadId, { beforeSequence: messages[0].sequence })),
  );
  const isAwaitingFirstPage = messages.length === 0 && link.lastSequence > 0 && !isOffline;

  return {
    listRef,
    entries: buildThreadEntries({ messages, tasks, queuedMessages }),
    isLoading: olderPageAction.isPending || isAwaitingFirstPage,
    hasOlderMessages,
    // After a failure only a tap tries again, so that scrolling cannot repeat the error.
    loadsOlderOnScroll: hasOlderMessages && !isOffline && !olderPageAction.error,
    loadOlderMessages: olderPageAction.runAction,
  };
}
