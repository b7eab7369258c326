// queuedMessage: { clientId, threadId, kind, sentAt, state, error? }, with `body` for text and
// `file` otherwise. state is "sending" or "failed". A message leaves the queue when it is acked.
import { SECOND_MS } from "@bideworth/domain/calendar";
import { create } from "zustand";
import { sendMessage } from "../services/messageService";
import { isSocketConnected, subscribeToSocketEvent } from "../services/socket";
import { clearThread, loadStoredThread, storeMessages } from "../stores/threadStore";
import { getAdapters } from "../utils/adapterRegistry";
import { isRefusal } from "../utils/retryableErrors";
import { showErrorToast } from "../utils/toasts";
import { createDurableQueue } from "./durableQueue";
import { reloadAdvisor, startThreadSync } from "./threadSync";

// Together these outlast the 45 seconds in which Socket.IO's heartbeat detects a dead connection.
const RETRY_DELAYS_SECONDS = [1, 2, 4, 8, 16, 30];

const queue = createDurableQueue("messages");
let isFlushing = false;

export const useMessageQueueStore = queue.useStore;

/** The upload in progress. `fraction` runs from 0 to 1. */
export const useMessageUploadStore = create(() => ({ clientId: null, fraction: 0 }));

/** Resolves after delayMs, or as soon as the socket disconnects. */
function waitBeforeRetry(delayMs) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, delayMs);
    const unsubscribe = subscribeToSocketEvent("disconnect", stopWaiting);
    function stopWaiting() {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}

async function sendWithProgress(queuedMessage) {
  const { clientId } = queuedMessage;
  try {
    return await sendMessage(queuedMessage, (fraction) =>
      useMessageUploadStore.setState({ clientId, fraction }),
    );
  } finally {
    useMessageUploadStore.setState({ clientId: null });
  }
}

async function sendWithRetries(queuedMessage) {
  for (const delaySeconds of RETRY_DELAYS_SECONDS) {
    try {
      return await sendWithProgress(queuedMessage);
    } catch (error) {
      if (isRefusal(error) || !isSocketConnected()) throw error;
      await waitBeforeRetry(delaySeconds * SECOND_MS);
    }
  }
  return sendWithProgress(queuedMessage);
}

function updateMatchingMessages(isMatch, changes) {
  return queue.updateItems((messages) =>
    messages.map((message) => (isMatch(message) ? { ...message, ...changes } : message)),
  );
}

/** A refusal fails one message. An outage also fails those behind it, so that none overtakes it. */
function markFailed({ clientId }, { code, details }) {
  const isAffected = (message) =>
    isRefusal({ code }) ? message.clientId === clientId : message.state === "sending";
  return updateMatchingMessages(isAffected, { state: "failed", error: { code, details } });
}

export async function removeQueuedMessage({ clientId, file }) {
  await queue.updateItems((messages) => messages.filter((other) => other.clientId !== clientId));
  if (file) await getAdapters().files.deleteFile(file.uri);
}

async function deliverMessage(queuedMessage) {
  try {
    await storeMessages([await sendWithRetries(queuedMessage)]);
    await removeQueuedMessage(queuedMessage);
  } catch (error) {
    // Attempts count only while connected, so the message starts afresh on the next connection.
    if (isSocketConnected()) await markFailed(queuedMessage, error);
  }
}

function findNextMessage() {
  return queue.useStore.getState().items.find((message) => message.state === "sending");
}

/** Sends the queued messages one at a time, which keeps their order. */
async function flushMessageQueue() {
  if (isFlushing) return;
  isFlushing = true;
  try {
    while (isSocketConnected() && findNextMessage()) await deliverMessage(findNextMessage());
  } catch (storageError) {
    showErrorToast(storageError);
  } finally {
    isFlushing = false;
  }
}

async function enqueueMessage(content) {
  const { ids, clock } = getAdapters();
  const queuedMessage = {
    ...content,
    clientId: ids.createUuid(),
    senderRole: "member",
    sentAt: clock.getNow().toISOString(),
    state: "sending",
  };
  await queue.updateItems((messages) => [...messages, queuedMessage]);
  flushMessageQueue();
}

/** Resolves once the message is stored on the phone. */
export function enqueueTextMessage({ threadId, body }) {
  return enqueueMessage({ threadId, kind: "text", body });
}

/** Like enqueueTextMessage, for the kinds "voice" and "file". Moves file out of the cache. */
export async function enqueueMediaMessage({ file, ...content }) {
  const { files } = getAdapters();
  await enqueueMessage({ ...content, file: await files.keepFile(file) });
  await files.deleteFile(file.uri);
}

/** Retries the message, in order with the others that failed for the same cause. */
export async function retryMessage({ error }) {
  await updateMatchingMessages((message) => message.error?.code === error.code, {
    state: "sending",
    error: null,
  });
  flushMessageQueue();
}

export const messageQueueModule = {
  loadState: () => Promise.all([queue.loadItems(), loadStoredThread()]),
  start() {
    const stopThreadSync = startThreadSync();
    const unsubscribe = subscribeToSocketEvent("connect", flushMessageQueue);
    return () => {
      stopThreadSync();
      unsubscribe();
    };
  },
  synchronize: () => Promise.all([reloadAdvisor(), flushMessageQueue()]),
  countUnsentItems: () => queue.useStore.getState().items.length,
  async clearUserData() {
    clearThread();
    await queue.updateItems(() => []);
  },
};
