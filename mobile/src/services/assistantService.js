import { MINUTE_MS } from "@bideworth/domain/calendar";
import { uploadFile } from "./fileTransferService";
import { httpClient } from "./httpClient";

// Longer than the server's own timeouts for a language model and for reading a file.
const ANSWER_TIMEOUT_MS = 3 * MINUTE_MS;
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Keeps the older turns of cachedConversation that lead up to the fetched page. */
async function fetchConversation(_params, cachedConversation) {
  const conversation = await httpClient.get("/assistant");
  const overlapIndex = cachedConversation?.turns.findIndex(
    ({ id }) => id === conversation.turns[0]?.id,
  );
  if (!(overlapIndex > 0)) return conversation;
  return {
    ...conversation,
    turns: [...cachedConversation.turns.slice(0, overlapIndex), ...conversation.turns],
    hasOlderTurns: cachedConversation.hasOlderTurns,
  };
}

export const CONVERSATION_RESOURCE = {
  name: "assistant",
  isPersisted: true,
  fetchData: fetchConversation,
};

export function fetchOlderTurns(beforeTurnId) {
  return httpClient.get("/assistant/turns", { params: { beforeTurnId } });
}

/** media is `{ kind, file }` or null. Resolves with the stored turn and the quota. */
export function postQuestion({ text, media }) {
  if (!media) return httpClient.post("/assistant/turns", { text }, { timeout: ANSWER_TIMEOUT_MS });
  return uploadFile("/assistant/turns", media.file, {
    fields: { text, kind: media.kind },
    timeoutMs: UPLOAD_TIMEOUT_MS + ANSWER_TIMEOUT_MS,
  });
}

export function deleteConversation() {
  return httpClient.delete("/assistant/turns");
}
