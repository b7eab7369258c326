import { once } from "node:events";
import http from "node:http";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { startJobRunner } from "./jobs/jobRunner.js";
import { attachPostgresAdapter } from "./realtime/postgresAdapter.js";

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
// Longer than a proxy's usual 60 s, so the server never closes a connection that is being reused.
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;

/**
 * Listens and runs jobs. `stop` finishes the requests and jobs in progress, then closes the
 * database pools. With hasSchedules false, only enqueued jobs run. listenHandle is an already bound
 * socket to use instead of the configured port.
 */
export async function startServer(
  { app, socketServer, dependencies },
  { hasSchedules = true, listenHandle } = {},
) {
  const { config, database, logger } = dependencies;
  const adapterPool = await attachPostgresAdapter(socketServer, dependencies);
  const jobRunner = await startJobRunner(dependencies, { hasSchedules });
  const httpServer = http
    .createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app)
    .listen(listenHandle ?? { port: config.port, host: config.host });
  socketServer.attach(httpServer);
  await once(httpServer, "listening");
  const { port } = httpServer.address();
  logger.info({ port }, "server listening");

  async function stopServer() {
    // This also closes httpServer.
    await socketServer.close();
    await jobRunner.stop();
    await Promise.all([database.end(), adapterPool.end()]);
    logger.info("server stopped");
  }

  return { port, stop: stopServer };
}

export function stopOnSignal(stop) {
  let isStopping = false;
  async function handleSignal() {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit(0);
  }
  process.on("SIGINT", handleSignal);
  process.on("SIGTERM", handleSignal);
}
