import { MAX_QUESTION_LENGTH } from "@bideworth/domain/assistant";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { CONVERSATION_RESOURCE, postQuestion } from "../../services/assistantService";
import { invalidateResources, updateCachedData } from "../../stores/responseCacheStore";
import { getAdapters } from "../../utils/adapterRegistry";
import { getNowMs } from "../../utils/dates";
import useAmountMask from "../chat/useAmountMask";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";

// media: { kind, file }, where kind is "file" or "voice".
const EMPTY_DRAFT = { text: "", media: null };

function storeTurn({ quota, ...turn }) {
  return updateCachedData(CONVERSATION_RESOURCE, {}, (conversation) => ({
    ...conversation,
    quota,
    turns: [...conversation.turns.filter(({ id }) => id !== turn.id), turn],
  }));
}

async function deleteMediaFile(media) {
  if (media) await getAdapters().files.deleteFile(media.file.uri);
}

/** Holds the draft and the question in flight. A question that fails becomes the draft again. */
export default function useQuestionComposer({ onSend }) {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [pendingQuestion, setPendingQuestion] = useState(null);
  const attachmentDisclosure = useDisclosure();
  const maskText = useAmountMask();

  async function requestTurn(question) {
    setPendingQuestion({ ...question, createdAtMs: getNowMs() });
    try {
      return await postQuestion(question);
    } catch (error) {
      setDraft(question);
      // The cause may be a change of plan or quota, which the screen then shows.
      invalidateResources();
      throw error;
    } finally {
      setPendingQuestion(null);
    }
  }

  const askAction = useAction(
    async (question) => {
      setDraft(EMPTY_DRAFT);
      onSend();
      const turn = await requestTurn(question);
      await storeTurn(turn);
      AccessibilityInfo.announceForAccessibility(maskText(turn.answer.text));
      await deleteMediaFile(question.media);
    },
    { hasInlineError: true },
  );

  async function replaceMedia(media) {
    askAction.clearError();
    setDraft(({ text }) => ({ text, media }));
    await deleteMediaFile(draft.media);
  }

  const text = draft.text.trim();
  const excessLength = Math.max(0, text.length - MAX_QUESTION_LENGTH);
  return {
    draft,
    hasDraft: text !== "" || draft.media !== null,
    pendingQuestion,
    excessLength,
    errorText: askAction.errorText,
    attachmentDisclosure,
    setText: (newText) => setDraft(({ media }) => ({ text: newText, media })),
    attachFile: (file) => replaceMedia({ kind: "file", file }),
    removeMedia: () => replaceMedia(null),
    sendDraft: () => excessLength === 0 && askAction.runAction({ ...draft, text }),
    sendSuggestion: (suggestion) => askAction.runAction({ ...EMPTY_DRAFT, text: suggestion }),
    sendClip: ({ file }) => askAction.runAction({ ...EMPTY_DRAFT, media: { kind: "voice", file } }),
  };
}
