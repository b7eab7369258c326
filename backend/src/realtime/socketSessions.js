import { MINUTE_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { z } from "zod";
import { authenticateSession } from "../services/auth/sessionService.js";
import { getSessionRoom, getUserRoom } from "./createRealtime.js";

// A process misses disconnectSessions while its LISTEN connection is down, so it also polls.
const SESSION_CHECK_INTERVAL_MS = MINUTE_MS;

const tokenSchema = z.string().catch("");

/** Returns the session of the socket's `auth.token`, or throws as the HTTP session guard does. */
export function authenticateSocket(dependencies, socket) {
  return authenticateSession(dependencies, tokenSchema.parse(socket.handshake.auth.token));
}

async function disconnectIfSessionEnded(dependencies, socket) {
  try {
    await authenticateSocket(dependencies, socket);
  } catch (error) {
    if (error instanceof AppError) socket.disconnect(true);
  }
}

/** Accepts only sockets with a member session. A refusal has `data.code` in `connect_error`. */
export function addSocketSessionGuard(socketServer, dependencies) {
  socketServer.use(async (socket, next) => {
    try {
      socket.data.session = await authenticateSocket(dependencies, socket);
      next();
    } catch (error) {
      const code = error instanceof AppError ? error.code : "internal_error";
      next(Object.assign(new Error(`Socket authentication failed: ${code}`), { data: { code } }));
    }
  });

  socketServer.on("connection", (socket) => {
    const { session } = socket.data;
    socket.join([getUserRoom(session.userId), getSessionRoom(session.id)]);
    const intervalId = setInterval(
      () => disconnectIfSessionEnded(dependencies, socket),
      SESSION_CHECK_INTERVAL_MS,
    );
    socket.on("disconnect", () => clearInterval(intervalId));
  });
}
