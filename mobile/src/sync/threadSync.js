// Socket events can be lost, so they only make updates faster. The advisor resource is reloaded on
// connect and periodically, and its lastSequence or a gap shows which messages to fetch.
import { getLastContiguousSequence } from "@bideworth/domain/advisor";
import { ADVISOR_RESOURCE } from "../services/advisorService";
import { fetchMessages } from "../services/messageService";
import { subscribeToSocketEvent } from "../services/socket";
import {
  invalidateResources,
  loadResource,
  useResponseCacheStore,
} from "../stores/responseCacheStore";
import {
  filterByThread,
  getAdvisorLink,
  selectAdvisorLink,
  storeMessages,
  useThreadStore,
} from "../stores/threadStore";

let isCatchingUp = false;

/** Resolves with the next page that the phone lacks, or with an empty list. */
async function fetchMissingPage() {
  const link = getAdvisorLink();
  if (!link) return [];
  const messages = filterByThread(useThreadStore.getState().messages, link.threadId);
  const afterSequence = getLastContiguousSequence(messages);
  const lastSequence = Math.max(link.lastSequence, messages.at(-1)?.sequence ?? 0);
  if (afterSequence === lastSequence) return [];
  return fetchMessages(link.threadId, messages.length > 0 ? { afterSequence } : {});
}

async function fetchMissingMessages() {
  if (isCatchingUp) return;
  isCatchingUp = true;
  try {
    let page = await fetchMissingPage();
    while (page.length > 0) {
      await storeMessages(page);
      page = await fetchMissingPage();
    }
  } catch {
    // The next reload of the advisor resource tries again.
  } finally {
    isCatchingUp = false;
  }
}

export function reloadAdvisor() {
  return loadResource(ADVISOR_RESOURCE);
}

function handleAdvisorChange() {
  reloadAdvisor();
  invalidateResources();
}

async function handleNewMessage(message) {
  if (message.senderRole === "advisor") handleAdvisorChange();
  await storeMessages([message]);
  await fetchMissingMessages();
}

/** Returns the function that stops. */
export function startThreadSync() {
  const unsubscribers = [
    subscribeToSocketEvent("connect", reloadAdvisor),
    subscribeToSocketEvent("message:new", handleNewMessage),
    subscribeToSocketEvent("task:update", handleAdvisorChange),
    subscribeToSocketEvent("advisor:update", handleAdvisorChange),
    useResponseCacheStore.subscribe((state, previousState) => {
      if (selectAdvisorLink(state) !== selectAdvisorLink(previousState)) fetchMissingMessages();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
