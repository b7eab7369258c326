import { MINUTE_MS } from "@bideworth/domain/calendar";
import { listSyncedConnections } from "../../repositories/money/connectionRepository.js";
import { listDueConnectionIds } from "../../repositories/money/syncRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { consumeRateLimit } from "../auth/rateLimitService.js";
import { assertFeature } from "../plans/entitlementService.js";
import { syncConnection } from "./bankSyncService.js";

export const SYNC_CONNECTION_JOB = "sync_connection";

const REFRESH_RATE_LIMIT = { name: "bank_refresh", maxAttempts: 12, windowMs: MINUTE_MS };

export async function enqueueConnectionSync(database, payload) {
  await enqueueJob(database, {
    name: SYNC_CONNECTION_JOB,
    payload,
    jobKey: `${SYNC_CONNECTION_JOB}:${payload.connectionId}`,
  });
}

/** Each connection gets its own job, so that a slow or failing bank delays no other. */
export async function enqueueDueSyncs({ database, clock }) {
  for (const connectionId of await listDueConnectionIds(database, clock.getNow())) {
    await enqueueConnectionSync(database, { connectionId });
  }
}

/** Reads all of the user's banks at once, and resolves when each has answered or failed. */
export async function refreshConnections(dependencies, { userId, userIpAddress }) {
  const connections = await listSyncedConnections(dependencies.database, userId);
  if (connections.length === 0) return;
  await assertFeature(dependencies, { userId, feature: "money" });
  await consumeRateLimit(dependencies, REFRESH_RATE_LIMIT, userId);
  await Promise.all(
    connections.map(({ id }) => syncConnection(dependencies, { connectionId: id, userIpAddress })),
  );
}
