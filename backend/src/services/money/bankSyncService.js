import { getUtcDate } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { runInTransaction } from "../../database/queries.js";
import { lockUser } from "../../repositories/auth/userRepository.js";
import { upsertAccount, upsertDailyBalance } from "../../repositories/money/accountRepository.js";
import {
  findConnection,
  updateConnectionCredentials,
  updateConnectionStatus,
} from "../../repositories/money/connectionRepository.js";
import { enqueueJob } from "../../repositories/system/jobRepository.js";
import { decryptJson, encryptJson } from "../../utils/encryption.js";
import { ingestTransactions } from "./transactionIngestService.js";

export const SYNC_CONNECTION_JOB = "sync_connection";

export async function enqueueConnectionSync(database, payload) {
  await enqueueJob(database, {
    name: SYNC_CONNECTION_JOB,
    payload,
    jobKey: `${SYNC_CONNECTION_JOB}:${payload.connectionId}`,
  });
}

function fetchBankAccounts({ database, config, bankProvider }, connection, userIpAddress) {
  return bankProvider.fetchAccounts({
    institutionId: connection.institutionId,
    credentials: decryptJson(config.encryptionKey, connection.credentials),
    fromDate: null,
    userIpAddress,
    saveCredentials: (credentials) =>
      updateConnectionCredentials(database, {
        connectionId: connection.id,
        credentials: encryptJson(config.encryptionKey, credentials),
      }),
  });
}

async function storeBankAccounts(dependencies, { id: connectionId, userId }, bankAccounts) {
  const now = dependencies.clock.getNow();
  await runInTransaction(dependencies.database, async (database) => {
    await lockUser(database, userId);
    for (const { transactions, ...account } of bankAccounts) {
      const accountId = await upsertAccount(database, {
        ...account,
        userId,
        connectionId,
        balanceUpdatedAt: now,
      });
      await upsertDailyBalance(database, {
        accountId,
        date: getUtcDate(now),
        balance: account.balance,
      });
      await ingestTransactions(
        { ...dependencies, database },
        { userId, accountId, transactions, today: getUtcDate(now) },
      );
    }
    await updateConnectionStatus(database, { connectionId, status: "active", lastSyncAt: now });
  });
}

function getStatusAfterFailure(connection, problemCode) {
  if (problemCode === "consent_expired") return "needs_reconnect";
  return connection.lastSyncAt === null ? "failed" : "active";
}

export async function syncConnection(dependencies, { connectionId, userIpAddress }) {
  const connection = await findConnection(dependencies.database, connectionId);
  if (!connection) return;
  try {
    await storeBankAccounts(
      dependencies,
      connection,
      await fetchBankAccounts(dependencies, connection, userIpAddress),
    );
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const status = getStatusAfterFailure(connection, error.code);
    await updateConnectionStatus(dependencies.database, {
      connectionId,
      status,
      problemCode: error.code,
    });
  }
}
