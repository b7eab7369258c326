import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { getAdapters } from "../utils/adapterRegistry";
import { downloadFile, uploadFile } from "./fileTransferService";
import { httpClient } from "./httpClient";
import { emitSocketEvent, isSocketConnected, subscribeToSocketEvent } from "./socket";

const ACK_TIMEOUT_MS = 10 * SECOND_MS;

const localUrisByMediaUrl = new Map();

function sendTextMessage({ threadId, clientId, body }) {
  let timeoutId;
  let unsubscribers;
  return new Promise((resolve, reject) => {
    function handleAck({ clientId: ackedClientId, message, error }) {
      if (ackedClientId !== clientId) return;
      if (error) reject(new AppError(error.code, error.message, error.details));
      else resolve(message);
    }
    function rejectAsOffline() {
      reject(new AppError("offline", `No message:ack arrived for clientId ${clientId}`));
    }

    timeoutId = setTimeout(rejectAsOffline, ACK_TIMEOUT_MS);
    unsubscribers = [
      subscribeToSocketEvent("message:ack", handleAck),
      subscribeToSocketEvent("disconnect", rejectAsOffline),
    ];
    emitSocketEvent("message:send", { threadId, clientId, body });
  }).finally(() => {
    clearTimeout(timeoutId);
    for (const unsubscribe of unsubscribers) unsubscribe();
  });
}

/** Makes one attempt, and resolves with the stored message. Repeating a clientId is safe. */
export async function sendMessage(queuedMessage, onProgress) {
  if (!isSocketConnected()) throw new AppError("offline", "The socket is not connected");
  const { threadId, clientId, kind, file, waveform } = queuedMessage;
  if (kind === "text") return sendTextMessage(queuedMessage);
  return uploadFile(`/threads/${threadId}/messages`, file, {
    fields: { clientId, kind, waveform: waveform?.join(",") },
    onProgress,
  });
}

/** page: `{ afterSequence }` or `{ beforeSequence }`. With neither, returns the newest messages. */
export async function fetchMessages(threadId, page) {
  const { messages } = await httpClient.get(`/threads/${threadId}/messages`, { params: page });
  return messages;
}

export function saveReadSequence(threadId, sequence) {
  return httpClient.put(`/threads/${threadId}/read`, { sequence });
}

/** Resolves with a local URI for a queued or sent message's file, downloading it when necessary. */
export async function loadMessageFile({ file, mediaUrl, fileName }) {
  if (file) return file.uri;
  const cachedUri = localUrisByMediaUrl.get(mediaUrl);
  if (cachedUri && (await getAdapters().files.hasFile(cachedUri))) return cachedUri;
  const uri = await downloadFile(mediaUrl, fileName);
  localUrisByMediaUrl.set(mediaUrl, uri);
  return uri;
}
