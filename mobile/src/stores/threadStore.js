import { MESSAGE_PAGE_SIZE, mergeMessages } from "@bideworth/domain/advisor";
import { create } from "zustand";
import { ADVISOR_RESOURCE } from "../services/advisorService";
import { readJson, removeKeys, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { getCacheKey, useResponseCacheStore } from "./responseCacheStore";

const STORAGE_KEY = `${USER_KEY_PREFIX}thread`;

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
  await writeJson(STORAGE_KEY, messages.slice(-MESSAGE_PAGE_SIZE));
}

export async function loadStoredMessages() {
  useThreadStore.setState({ messages: (await readJson(STORAGE_KEY)) ?? [] });
}

export async function removeStoredMessages() {
  useThreadStore.setState({ messages: [] });
  await removeKeys(STORAGE_KEY);
}

export function setDraft(draft) {
  useThreadStore.setState({ draft });
}

export function clearThread() {
  useThreadStore.setState(useThreadStore.getInitialState());
}
