import { useRef } from "react";
import {
  CONVERSATION_RESOURCE,
  deleteConversation,
  fetchOlderTurns,
} from "../../services/assistantService";
import { updateCachedData } from "../../stores/responseCacheStore";
import useFeature from "../plans/useFeature";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";
import useResource from "../useResource";
import useQuestionComposer from "./useQuestionComposer";

export default function useAssistant() {
  const resource = useResource(CONVERSATION_RESOURCE);
  const hasAssistant = useFeature("assistant");
  const clearDisclosure = useDisclosure();
  const listRef = useRef(null);
  const composer = useQuestionComposer({
    onSend: () => listRef.current?.scrollToOffset({ offset: 0 }),
  });

  const clearAction = useAction(deleteConversation);
  const olderPageAction = useAction(async () => {
    const page = await fetchOlderTurns(resource.data.turns[0].id);
    await updateCachedData(CONVERSATION_RESOURCE, {}, (conversation) => ({
      ...conversation,
      turns: [...page.turns, ...conversation.turns],
      hasOlderTurns: page.hasOlderTurns,
    }));
  });

  const hasTurns = resource.data?.turns.length > 0;
  return {
    resource,
    hasAssistant,
    hasTurns,
    showsThread: hasTurns || composer.pendingQuestion !== null,
    canAsk: hasAssistant && !resource.isOffline && resource.data?.quota.remainingCount !== 0,
    listRef,
    composer,
    clearDisclosure,
    clearAction,
    olderPageAction,
  };
}
