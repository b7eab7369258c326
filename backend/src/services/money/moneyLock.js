import pg from "pg";
import { runInTransaction } from "../../database/queries.js";
import { lockUser } from "../../repositories/auth/userRepository.js";

/**
 * Calls callback with dependencies whose database is a transaction that holds the user's lock.
 * Joins the caller's transaction when dependencies.database is already one.
 */
export async function runWithUserLock(dependencies, userId, callback) {
  async function lockAndRun(database) {
    await lockUser(database, userId);
    return callback({ ...dependencies, database });
  }
  const { database } = dependencies;
  return database instanceof pg.Pool
    ? runInTransaction(database, lockAndRun)
    : lockAndRun(database);
}
