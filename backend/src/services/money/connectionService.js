import { addMilliseconds, DAY_MS, HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { describeConnection, getConnectionState } from "@bideworth/domain/money";
import { listAccounts } from "../../repositories/money/accountRepository.js";
import {
  consumeConsentState,
  deleteConnection,
  findConnection,
  insertConnection,
  listSyncedConnections,
  listUnfinishedConnections,
  updateGrantedConsent,
  updatePendingConsent,
} from "../../repositories/money/connectionRepository.js";
import { decryptJson, encryptJson } from "../../utils/encryption.js";
import { createToken, hashToken } from "../../utils/tokens.js";
import { assertFeature } from "../plans/entitlementService.js";
import { failFirstLink, revokeBankConsent } from "./bankConsentService.js";
import { runWithUserLock } from "./moneyLock.js";
import { enqueueConnectionSync } from "./syncSchedulingService.js";

const CONSENT_STATE_LIFETIME_MS = HOUR_MS;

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
  return connections.map((connection) => describeConnection(connection, clock.getNow()));
}

/** Starts a consent for a new connection to institutionId, or to reconnect connectionId. */
export async function startConnection(
  dependencies,
  { userId, institutionId, connectionId, userIpAddress },
) {
  const { database, clock, config, bankProvider } = dependencies;
  await assertFeature(dependencies, { userId, feature: "money" });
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
 * Stores the consent that the bank granted. The bank's callback comes back through the
 * signed-in app, so a consent link forwarded to someone else cannot attach their bank to userId.
 */
export async function acceptConsent(
  dependencies,
  { userId, connectionId, callbackParameters, userIpAddress },
) {
  const { database, clock, config, bankProvider } = dependencies;
  const connection = await getOwnedConnection(dependencies, { userId, connectionId });
  const consentStateHash = hashToken(callbackParameters.state ?? "");
  const startedAfter = addMilliseconds(clock.getNow(), -CONSENT_STATE_LIFETIME_MS);
  if (!(await consumeConsentState(database, { connectionId, consentStateHash, startedAfter }))) {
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
      await failFirstLink(dependencies, connection, error.code);
    }
    throw error;
  }

  await updateGrantedConsent(database, {
    connectionId,
    credentials: encryptJson(config.encryptionKey, consent.credentials),
    consentExpiresAt: consent.consentExpiresAt,
    linkStartedAt: clock.getNow(),
  });
  // `connection` still holds the consent that this one replaces, if any.
  await revokeBankConsent(dependencies, connection);
}

/** Accepts the consent and syncs at once, because some banks serve old rows for only minutes. */
export async function completeConnection(dependencies, parameters) {
  const { connectionId, userIpAddress } = parameters;
  await acceptConsent(dependencies, parameters);
  await enqueueConnectionSync(dependencies.database, { connectionId, userIpAddress });
}

export async function getConnectionStatus(dependencies, { userId, connectionId }) {
  const connection = await getOwnedConnection(dependencies, { userId, connectionId });
  const accounts = await listAccounts(dependencies.database, userId);
  return {
    ...getConnectionState(connection, dependencies.clock.getNow()),
    accountCount: accounts.filter((account) => account.connectionId === connectionId).length,
  };
}

async function removeConnection(dependencies, connection) {
  await runWithUserLock(dependencies, connection.userId, ({ database }) =>
    deleteConnection(database, connection.id),
  );
  await revokeBankConsent(dependencies, connection);
}

/** Ends the bank's consent. Its accounts and their history stay, and a new link takes them over. */
export async function disconnectBank(dependencies, { userId, connectionId }) {
  await removeConnection(
    dependencies,
    await getOwnedConnection(dependencies, { userId, connectionId }),
  );
}

/** Deletes the links that failed or were abandoned more than a day ago. */
export async function removeUnfinishedLinks(dependencies) {
  const startedBefore = addMilliseconds(dependencies.clock.getNow(), -DAY_MS);
  for (const connection of await listUnfinishedConnections(dependencies.database, startedBefore)) {
    await removeConnection(dependencies, connection);
  }
}
