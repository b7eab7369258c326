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
