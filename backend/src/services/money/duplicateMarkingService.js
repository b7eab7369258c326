import { findMergeDuplicates } from "@bideworth/domain/money";
import {
  copyDuplicateReviews,
  listStoredTransactions,
  updateDuplicateMarks,
} from "../../repositories/money/transactionIngestRepository.js";

/**
 * Recomputes the duplicate marks of one merge group, from firstDate on when that is given.
 * accountIds starts with the kept account.
 */
export async function markDuplicateTransactions({ database }, accountIds, firstDate) {
  const transactions = await listStoredTransactions(database, { accountIds, firstDate });
  const duplicates = findMergeDuplicates(
    accountIds.map((id) => transactions.filter(({ accountId }) => accountId === id)),
  );
  const duplicateIds = new Set(duplicates.map(({ duplicateId }) => duplicateId));
  const markedIds = new Set(
    transactions.filter(({ isDuplicate }) => isDuplicate).map(({ id }) => id),
  );
  const newDuplicates = duplicates.filter(({ duplicateId }) => !markedIds.has(duplicateId));

  await copyDuplicateReviews(database, newDuplicates);
  // The duplicate gets the flag too, because a sync or an import's undo can delete the kept row.
  await copyDuplicateReviews(
    database,
    newDuplicates.map(({ keptId, duplicateId }) => ({ keptId: duplicateId, duplicateId: keptId })),
  );
  await updateDuplicateMarks(database, {
    transactionIds: newDuplicates.map(({ duplicateId }) => duplicateId),
    isDuplicate: true,
  });
  await updateDuplicateMarks(database, {
    transactionIds: [...markedIds].filter((id) => !duplicateIds.has(id)),
    isDuplicate: false,
  });
}
