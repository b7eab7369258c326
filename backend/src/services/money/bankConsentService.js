import { markLinkFailed } from "../../repositories/money/connectionRepository.js";
import { decryptJson } from "../../utils/encryption.js";

/** A failure is only logged: the caller discards the credentials, and the consent then lapses. */
export async function revokeBankConsent({ config, logger, bankProvider }, connection) {
  if (!connection.credentials) return;
  try {
    await bankProvider.revokeConsent({
      institutionId: connection.institutionId,
      credentials: decryptJson(config.encryptionKey, connection.credentials),
    });
  } catch (error) {
    logger.warn({ error, connectionId: connection.id }, "bank consent was not revoked");
  }
}

/** Ends a connection that never synced, and keeps only the reason for the app to read. */
export async function failFirstLink(dependencies, connection, problemCode) {
  await revokeBankConsent(dependencies, connection);
  await markLinkFailed(dependencies.database, { connectionId: connection.id, problemCode });
}
