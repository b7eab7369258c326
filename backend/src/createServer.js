import compression from "compression";
import express from "express";
import helmet from "helmet";
import { Server as SocketServer } from "socket.io";
import { MEMBER_CONTROLLERS, PUBLIC_CONTROLLERS } from "./controllers/index.js";
import { createErrorHandler, rejectUnknownRoute } from "./middleware/errorHandler.js";
import { createLocalDateReader } from "./middleware/localDate.js";
import { createRequestLogger } from "./middleware/requestLogger.js";
import { createSessionGuard } from "./middleware/sessionGuard.js";
import { createRealtime } from "./realtime/createRealtime.js";
import { addMessageEvents } from "./realtime/messageEvents.js";
import { addSocketSessionGuard } from "./realtime/socketSessions.js";

// A smaller response fits TCP's initial window, so compressing it would save no round trip.
const COMPRESSION_THRESHOLD_BYTES = 14_000;

function disableCaching(request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}

/** A webhook signature covers the exact bytes of the body. */
function keepRawBody(request, response, bytes) {
  request.rawBody = bytes;
}

/**
 * Builds the Express app and the Socket.IO server from
 * `{ config, database, clock, logger, ...adapters }`. Starts nothing.
 */
export function createServer(options) {
  const socketServer = new SocketServer({ transports: ["websocket"], serveClient: false });
  const dependencies = { realtime: createRealtime(socketServer), ...options };
  addSocketSessionGuard(socketServer, dependencies);
  addMessageEvents(socketServer, dependencies);

  const app = express();
  app.set("trust proxy", dependencies.config.trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogger(dependencies), helmet(), disableCaching);
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));
  app.use(express.json({ limit: "1mb", verify: keepRawBody }), createLocalDateReader(dependencies));

  for (const addRoutes of PUBLIC_CONTROLLERS) addRoutes(app, dependencies);
  app.use(createSessionGuard(dependencies));
  for (const addRoutes of MEMBER_CONTROLLERS) addRoutes(app, dependencies);

  app.use(rejectUnknownRoute, createErrorHandler(dependencies));
  return { app, socketServer, dependencies };
}
