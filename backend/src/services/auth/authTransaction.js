import { runInTransaction } from "../../database/queries.js";
import { lockUser } from "../../repositories/auth/userRepository.js";

/**
 * Calls callback with the dependencies of a transaction. Sessions that it revokes lose their
 * sockets after the commit, because until then their tokens could connect again.
 */
export async function runAuthTransaction(dependencies, callback) {
  const revokedSessionIds = [];
  const realtime = {
    ...dependencies.realtime,
    disconnectSessions: (sessionIds) => revokedSessionIds.push(...sessionIds),
  };
  const result = await runInTransaction(dependencies.database, (database) =>
    callback({ ...dependencies, database, realtime }),
  );
  if (revokedSessionIds.length > 0) dependencies.realtime.disconnectSessions(revokedSessionIds);
  return result;
}

/** Like runAuthTransaction, and serialized with the user's sign-ins and credential changes. */
export async function runUserTransaction(dependencies, userId, callback) {
  return runAuthTransaction(dependencies, async (transaction) => {
    await lockUser(transaction.database, userId);
    return callback(transaction);
  });
}
