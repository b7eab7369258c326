import { MESSAGE_PAGE_SIZE, mergeMessages } from "@bideworth/domain/advisor";
import { create } from "zustand";
import { ADVISOR_RESOURCE } from "../services/advisorService";
import { readJson, removeKeys, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { getCacheKey, useResponseCacheStore } from "./responseCacheStore";

const MESSAGES_KEY = `${USER_KEY_PREFIX}thread:messages`;
const DRAFT_KEY = `${USER_KEY_PREFIX}thread:draft`;

/** `messages` are those that the server has stored, in sequence order. `draft` is the unsent text. */
export const useThreadStore = create(() => ({ messages: [], draft: "" }));

/** Selects the member's advisor link from the response cache's state. */
export function selectAdvisorLink({ entries }) {
  return entries[getCacheKey(ADVISOR_RESOURCE)]?.data?.link;
}

export function getAdvisorLink() {
  return selectAdvisorLink(useResponseCacheStore.getState());
}

export function filterByThread(messages, threadId) {
  return messages.filter((message) => message.threadId === threadId);
}

/**
 * Adds incomingMessages, and saves the newest page for offline use. Messages of any other thread
 * are dropped, which covers a response that arrives after sign-out.
 */
export async function storeMessages(incomingMessages) {
  const threadId = getAdvisorLink()?.threadId;
  if (!threadId) return;
  const messages = mergeMessages(
    filterByThread(useThreadStore.getState().messages, threadId),
    filterByThread(incomingMessages, threadId),
  );
  useThreadStore.setState({ messages });
  await writeJson(MESSAGES_KEY, messages.slice(-MESSAGE_PAGE_SIZE));
}

export async function loadStoredThread() {
  const [messages, draft] = await Promise.all([readJson(MESSAGES_KEY), readJson(DRAFT_KEY)]);
  useThreadStore.setState({
    messages: Array.isArray(messages) ? messages : [],
    draft: typeof draft === "string" ? draft : "",
  });
}

export async function removeStoredMessages() {
  useThreadStore.setState({ messages: [] });
  await removeKeys(MESSAGES_KEY);
}

export function setDraft(draft) {
  useThreadStore.setState({ draft });
  // A storage failure is reported when the message is sent, instead of on each keystroke.
  writeJson(DRAFT_KEY, draft).catch(() => {});
}

export function clearThread() {
  useThreadStore.setState(useThreadStore.getInitialState());
}
