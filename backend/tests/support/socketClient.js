import { io } from "socket.io-client";

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Resolves with a connected socket, or rejects with the server's refusal. It never reconnects. */
export function openSocket(url, token) {
  const socket = io(url, {
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    auth: { token },
  });
  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket)).once("connect_error", reject);
  });
}

/** Emits `message:send` and resolves with its `message:ack`. */
export function emitMessage(socket, payload) {
  socket.emit("message:send", payload);
  return waitForEvent(socket, "message:ack");
}
