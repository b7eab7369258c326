import { SECOND_MS } from "@bideworth/domain/calendar";
import { io } from "socket.io-client";
import { readSecret, SESSION_TOKEN_KEY } from "../storage/secretStorage";
import { httpClient } from "./httpClient";

const REFUSAL_RETRY_DELAY_MS = 2 * SECOND_MS;

const subscriptions = new Set();
let socket = null;
let retryTimeoutId;

/** Calls listener for eventName on the current and every later socket. Returns the unsubscriber. */
export function subscribeToSocketEvent(eventName, listener) {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  socket?.on(eventName, listener);
  return () => {
    subscriptions.delete(subscription);
    socket?.off(eventName, listener);
  };
}

/** Socket.IO reconnects by itself, except after the server has refused or closed the socket. */
function reconnectIfRefused() {
  if (!socket || socket.active) return;
  retryTimeoutId = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
}

/** Opens the socket and keeps it open until disconnectSocket. */
export function connectSocket() {
  if (socket) return;
  socket = io(httpClient.defaults.baseURL, {
    transports: ["websocket"],
    forceNew: true,
    auth: async (sendAuth) => sendAuth({ token: await readSecret(SESSION_TOKEN_KEY) }),
  });
  socket.on("connect_error", reconnectIfRefused).on("disconnect", reconnectIfRefused);
  for (const { eventName, listener } of subscriptions) socket.on(eventName, listener);
}

export function disconnectSocket() {
  const closingSocket = socket;
  socket = null;
  clearTimeout(retryTimeoutId);
  closingSocket?.disconnect();
}

export function isSocketConnected() {
  return socket?.connected === true;
}

export function emitSocketEvent(eventName, payload) {
  socket.emit(eventName, payload);
}
