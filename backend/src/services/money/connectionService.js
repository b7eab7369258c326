import { AppError } from "@bideworth/domain/errors";
import { getConnectionState } from "@bideworth/domain/money";
import { runInTransaction } from "../../database/queries.js";
import { listAccounts } from "../../repositories/money/accountRepository.js";
import {
  consumeConsentState,
  findConnection,
  insertConnection,
  listSyncedConnections,
  updateConnectionStatus,
  updateGrantedConsent,
  updatePendingConsent,
} from "../../repositories/money/connectionRepository.js";
import { decryptJson, encryptJson } from "../../utils/encryption.js";
import { createToken, hashToken } from "../../utils/tokens.js";
import { enqueueConnectionSync } from "./bankSyncService.js";

async function getOwnedConnection({ database }, { userId, connectionId }) {
  const connection = await findConnection(database, connectionId);
  if (connection?.userId !== userId)
    throw new AppError("not_found", `connectionId ${connectionId} was not found`);
  return connection;
}

export function listInstitutions({ bankProvider }) {
  return bankProvider.listInstitutions();
}

function getInstitution(dependencies, institutionId) {
  const institution = listInstitutions(dependencies).find(({ id }) => id === institutionId);
  if (!institution)
    throw new AppError("not_found", `institutionId "${institutionId}" is not configured`);
  return institution;
}

export async function listConnections({ database, clock }, { userId }) {
  const connections = await listSyncedConnections(database, userId);
  return connections.map((connection) => ({
    ...connection,
    ...getConnectionState(connection, clock.getNow()),
  }));
}

/** Starts a consent for a new connection to institutionId, or to reconnect connectionId. */
export async function startConnection(
  dependencies,
  { userId, institutionId, connectionId, userIpAddress },
) {
  const { database, clock, config, bankProvider } = dependencies;
  const existingConnection = connectionId
    ? await getOwnedConnection(dependencies, { userId, connectionId })
    : null;
  const institution = getInstitution(
    dependencies,
    existingConnection?.institutionId ?? institutionId,
  );

  const state = createToken();
  const { consentUrl, credentials } = await bankProvider.startConsent({
    institutionId: institution.id,
    state,
    redirectUrl: `${config.publicUrl}/connections/callback`,
    userIpAddress,
  });

  const linkStartedAt = clock.getNow();
  const id =
    connectionId ?? (await insertConnection(database, { userId, institution, linkStartedAt }));
  await updatePendingConsent(database, {
    connectionId: id,
    pendingCredentials: encryptJson(config.encryptionKey, credentials),
    consentStateHash: hashToken(state),
    linkStartedAt,
  });
  return { connectionId: id, consentUrl };
}

/**
 * Finishes a consent and enqueues the first sync. The bank's callback comes back through the
 * signed-in app, so a consent link forwarded to someone else cannot attach their bank to userId.
 */
export async function completeConnection(
  dependencies,
  { userId, connectionId, callbackParameters, userIpAddress },
) {
  const { database, clock, config, bankProvider } = dependencies;
  const connection = await getOwnedConnection(dependencies, { userId, connectionId });
  const consentStateHash = hashToken(callbackParameters.state ?? "");
  if (!(await consumeConsentState(database, { connectionId, consentStateHash }))) {
    throw new AppError(
      "consent_state_invalid",
      `state is not pending for connectionId ${connectionId}`,
    );
  }

  let consent;
  try {
    consent = await bankProvider.completeConsent({
      institutionId: connection.institutionId,
      credentials: decryptJson(config.encryptionKey, connection.pendingCredentials),
      callbackParameters,
      userIpAddress,
    });
  } catch (error) {
    if (error instanceof AppError && connection.lastSyncAt === null) {
      await updateConnectionStatus(database, {
        connectionId,
        status: "failed",
        problemCode: error.code,
      });
    }
    throw error;
  }

  await runInTransaction(database, async (transaction) => {
    await updateGrantedConsent(transaction, {
      connectionId,
      credentials: encryptJson(config.encryptionKey, consent.credentials),
      consentExpiresAt: consent.consentExpiresAt,
      linkStartedAt: clock.getNow(),
    });
    await enqueueConnectionSync(transaction, { connectionId, userIpAddress });
  });
}

export async function getConnectionStatus(dependencies, { userId, connectionId }) {
  const connection = await getOwnedConnection(dependencies, { userId, connectionId });
  const accounts = await listAccounts(dependencies.database, userId);
  return {
    ...getConnectionState(connection, dependencies.clock.getNow()),
    accountCount: accounts.filter((account) => account.connectionId === connectionId).length,
  };
}
