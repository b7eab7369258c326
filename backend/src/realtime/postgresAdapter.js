import { createAdapter } from "@socket.io/postgres-adapter";
import { connectDatabase } from "../database/connectDatabase.js";

/** The adapter never releases a LISTEN client whose connection ended, which would leak a pool slot. */
function releaseClientsOnEnd(pool) {
  function releaseClient() {
    this.release(true);
  }
  pool.on("acquire", (client) => client.once("end", releaseClient));
  pool.on("release", (_error, client) => client.off("end", releaseClient));
}

/** Relays socketServer's events between processes. Returns the adapter's own pool, for shutdown. */
export async function attachPostgresAdapter(socketServer, { config, logger }) {
  const pool = await connectDatabase(config.databaseUrl, logger);
  releaseClientsOnEnd(pool);
  socketServer.adapter(
    createAdapter(pool, { errorHandler: (error) => logger.warn({ error }, "event relay failed") }),
  );
  return pool;
}
