import { addDays, addMilliseconds, getUtcDate, SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import {
  CONNECTION_UPDATE_EVENT,
  getNextSyncAt,
  MAX_UNATTENDED_READS,
} from "@bideworth/domain/money";
import {
  detachUnlistedAccounts,
  reattachAccount,
  upsertAccount,
  upsertDailyBalance,
} from "../../repositories/money/accountRepository.js";
import {
  findConnection,
  updateConnectionCredentials,
} from "../../repositories/money/connectionRepository.js";
import {
  claimUnattendedRead,
  markConsentEnded,
  markSyncFailed,
  markSyncSucceeded,
} from "../../repositories/money/syncRepository.js";
import { decryptJson, encryptJson } from "../../utils/encryption.js";
import { hasFeature } from "../plans/entitlementService.js";
import { sendAlert } from "../settings/alertService.js";
import { failFirstLink } from "./bankConsentService.js";
import { runWithUserLock } from "./moneyLock.js";
import { ingestTransactions } from "./transactionIngestService.js";

// Each sync reads this far behind the last one, because banks book and backdate rows late.
const SYNC_OVERLAP_DAYS = 30;

/** Returns null, which asks for all history, straight after a consent. */
function getFromDate({ status, lastSyncAt }) {
  return status === "linking" ? null : addDays(getUtcDate(lastSyncAt), -SYNC_OVERLAP_DAYS);
}

/** Keeps connection.credentials up to date when the provider refreshes a token. */
function fetchBankAccounts({ database, config, bankProvider }, connection, userIpAddress) {
  return bankProvider.fetchAccounts({
    institutionId: connection.institutionId,
    credentials: decryptJson(config.encryptionKey, connection.credentials),
    fromDate: getFromDate(connection),
    userIpAddress,
    saveCredentials(credentials) {
      connection.credentials = encryptJson(config.encryptionKey, credentials);
      return updateConnectionCredentials(database, { ...connection, connectionId: connection.id });
    },
  });
}

/** Returns the number of charges that were flagged. */
async function storeBankAccount(dependencies, { connection, bankAccount, readAt }) {
  const { database } = dependencies;
  const { id: connectionId, userId, institutionId, institutionName } = connection;
  const account = { ...bankAccount, userId, connectionId, institutionId, institutionName };
  const today = getUtcDate(readAt);

  await reattachAccount(database, account);
  const accountId = await upsertAccount(database, { ...account, balanceUpdatedAt: readAt });
  await upsertDailyBalance(database, { accountId, date: today, balance: account.balance });
  const { flaggedCount } = await ingestTransactions(dependencies, {
    userId,
    accountId,
    transactions: account.transactions,
    syncPeriod: { firstDate: getFromDate(connection) },
    today,
  });
  return flaggedCount;
}

async function storeSyncResult(dependencies, { connection, bankAccounts, readAt }) {
  const { database } = dependencies;
  const { id: connectionId, userId } = connection;
  // While the bank answered, the user may have disconnected, or a later sync may have finished.
  const currentConnection = await findConnection(database, connectionId);
  if (!currentConnection || currentConnection.lastSyncAt > readAt) return;

  let flaggedCount = 0;
  for (const bankAccount of bankAccounts) {
    flaggedCount += await storeBankAccount(dependencies, { connection, bankAccount, readAt });
  }
  await detachUnlistedAccounts(database, { connectionId, listedAccounts: bankAccounts });
  const nextSyncAt = getNextSyncAt({ ...currentConnection, failedSyncCount: 0 }, readAt);
  await markSyncSucceeded(database, { connectionId, lastSyncAt: readAt, nextSyncAt });
  if (flaggedCount > 0 && connection.lastSyncAt !== null) {
    const dedupeKey = `${connectionId}:${readAt.toISOString()}`;
    await sendAlert(dependencies, { userId, type: "unexpected_charge", dedupeKey });
  }
}

async function recordSyncFailure(
  dependencies,
  { id: connectionId, consentExpiresAt, credentials },
  error,
) {
  const { database, clock, logger } = dependencies;
  const isExpected = error instanceof AppError;
  if (!isExpected) logger.error({ error, connectionId }, "bank sync failed");
  const problemCode = isExpected ? error.code : "bank_unavailable";
  const now = clock.getNow();

  // The failure says nothing about a consent that was granted while the bank answered.
  const connection = await findConnection(database, connectionId);
  if (connection?.consentExpiresAt.getTime() !== consentExpiresAt.getTime()) return;
  // Nor about a single-use token that another process has refreshed meanwhile.
  if (!connection.credentials?.equals(credentials)) return;

  if (connection.lastSyncAt === null) {
    await failFirstLink(dependencies, connection, problemCode);
  } else if (problemCode === "consent_expired") {
    await markConsentEnded(database, { connectionId, endedAt: now });
  } else {
    const retryAfterSeconds = error.details?.retryAfterSeconds;
    const failure = {
      failedSyncCount: connection.failedSyncCount + 1,
      rateLimitedUntil: retryAfterSeconds
        ? addMilliseconds(now, retryAfterSeconds * SECOND_MS)
        : null,
    };
    const nextSyncAt = getNextSyncAt({ ...connection, ...failure }, now);
    await markSyncFailed(database, { ...failure, connectionId, problemCode, nextSyncAt });
  }
}

function isReadable({ credentials, consentExpiresAt, rateLimitedUntil }, now) {
  return credentials !== null && consentExpiresAt > now && (rateLimitedUntil ?? now) <= now;
}

/** Returns true when an unattended read is due, after counting it toward the daily limit. */
async function beginUnattendedRead(dependencies, connection, now) {
  const unattendedReadTimes = [...connection.unattendedReadTimes, now].slice(-MAX_UNATTENDED_READS);
  const nextSyncAt = getNextSyncAt({ ...connection, unattendedReadTimes }, now);
  const claim = { connectionId: connection.id, now, nextSyncAt, unattendedReadTimes };
  return (
    (await claimUnattendedRead(dependencies.database, claim)) &&
    hasFeature(dependencies, { userId: connection.userId, feature: "money" })
  );
}

/**
 * Reads one bank, and records a failure on its connection instead of throwing. Without
 * userIpAddress the read is unattended, and happens only when it is due.
 */
export async function syncConnection(dependencies, { connectionId, userIpAddress }) {
  const readAt = dependencies.clock.getNow();
  const connection = await findConnection(dependencies.database, connectionId);
  if (!connection || !isReadable(connection, readAt)) return;
  if (!userIpAddress && !(await beginUnattendedRead(dependencies, connection, readAt))) return;

  try {
    const bankAccounts = await fetchBankAccounts(dependencies, connection, userIpAddress);
    await runWithUserLock(dependencies, connection.userId, (lockedDependencies) =>
      storeSyncResult(lockedDependencies, { connection, bankAccounts, readAt }),
    );
  } catch (error) {
    await recordSyncFailure(dependencies, connection, error);
  }
  dependencies.realtime.emitToUser(connection.userId, CONNECTION_UPDATE_EVENT, {});
}
