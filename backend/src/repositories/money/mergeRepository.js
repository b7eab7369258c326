import { queryRows } from "../../database/queries.js";

/** Returns the ids of accountId and of the accounts merged with it, the kept account first. */
export async function listMergeGroupIds(database, accountId) {
  const rows = await queryRows(
    database,
    `SELECT member.id FROM accounts AS account
     JOIN accounts AS member ON member.user_id = account.user_id
      AND coalesce(member.merged_into_id, member.id) = coalesce(account.merged_into_id, account.id)
     WHERE account.id = $1 ORDER BY member.merged_into_id NULLS FIRST, member.creation_order`,
    [accountId],
  );
  return rows.map(({ id }) => id);
}

/** Merges accountId, and the accounts already merged into it, into keptAccountId. */
export async function updateMergeTarget(database, { accountId, keptAccountId }) {
  await database.query(
    "UPDATE accounts SET merged_into_id = $2 WHERE id = $1 OR merged_into_id = $1",
    [accountId, keptAccountId],
  );
}

export async function clearMergeTargets(database, accountIds) {
  await database.query("UPDATE accounts SET merged_into_id = NULL WHERE id = ANY($1)", [
    accountIds,
  ]);
  await database.query(
    "UPDATE transactions SET is_duplicate = false WHERE account_id = ANY($1) AND is_duplicate",
    [accountIds],
  );
}

export async function addDistinctAccount(database, { accountId, otherAccountId }) {
  await database.query(
    `UPDATE accounts SET distinct_from_ids = array_append(array_remove(distinct_from_ids, $2), $2)
     WHERE id = $1`,
    [accountId, otherAccountId],
  );
}
