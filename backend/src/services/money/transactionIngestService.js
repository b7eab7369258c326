import { matchDuplicateTransactions } from "@bideworth/domain/money";
import {
  insertTransactions,
  listAccountTransactions,
} from "../../repositories/money/transactionRepository.js";

/** Stores the transactions of one source that the account does not already have. */
export async function ingestTransactions({ database }, { accountId, transactions }) {
  const existingTransactions = await listAccountTransactions(database, accountId);
  const incomingTransactions = transactions.map((transaction, index) => ({
    ...transaction,
    id: index,
  }));
  const knownIds = new Set(
    matchDuplicateTransactions(existingTransactions, incomingTransactions).map(
      (match) => match.incomingId,
    ),
  );
  await insertTransactions(database, {
    accountId,
    transactions: incomingTransactions.filter(({ id }) => !knownIds.has(id)),
  });
}
