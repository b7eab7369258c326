import { textMessageSchema } from "@bideworth/domain/advisor";
import { AppError } from "@bideworth/domain/errors";
import { z } from "zod";
import { sendTextMessage } from "../services/advisor/messageService.js";
import { authenticateSocket } from "./socketSessions.js";

const sendEventSchema = textMessageSchema.extend({ threadId: z.uuid() });

async function storeMessage(dependencies, socket, payload) {
  const { userId } = await authenticateSocket(dependencies, socket);
  const { data: draft, error } = sendEventSchema.safeParse(payload);
  if (error) throw new AppError("invalid_request", z.prettifyError(error));
  return sendTextMessage(dependencies, { ...draft, participant: { role: "member", id: userId } });
}

function presentError({ logger }, error) {
  if (error instanceof AppError) {
    return { code: error.code, message: error.message, details: error.details };
  }
  logger.error({ error }, "message:send failed");
  return { code: "internal_error", message: "Unexpected server error", details: {} };
}

/** Answers each `message:send` with one `message:ack`, after the commit or the failure. */
export function addMessageEvents(socketServer, dependencies) {
  socketServer.on("connection", (socket) => {
    socket.on("message:send", async (payload) => {
      const clientId = typeof payload?.clientId === "string" ? payload.clientId : null;
      try {
        const message = await storeMessage(dependencies, socket, payload);
        socket.emit("message:ack", { clientId, message });
      } catch (error) {
        socket.emit("message:ack", { clientId, error: presentError(dependencies, error) });
      }
    });
  });
}
