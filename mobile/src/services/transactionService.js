import { httpClient } from "./httpClient";

const MIN_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 500;

/** Returns `list` with its next page appended. */
export async function appendTransactionPage(list, params) {
  const page = await httpClient.get("/transactions", {
    params: { ...params, cursor: list.nextCursor },
  });
  return { ...page, transactions: [...list.transactions, ...page.transactions] };
}

/** Refetches as many rows as are cached, so that a scrolled list keeps its position. */
async function fetchTransactionList(params, cachedList) {
  const rowCount = cachedList?.transactions.length ?? 0;
  const pageSize = Math.min(Math.max(rowCount, MIN_PAGE_SIZE), MAX_PAGE_SIZE);
  let list = { transactions: [] };
  do {
    list = await appendTransactionPage(list, { ...params, pageSize });
  } while (list.nextCursor && list.transactions.length < rowCount);
  return list;
}

export const TRANSACTIONS_RESOURCE = { name: "transactions", fetchData: fetchTransactionList };

export function saveTransactionReview(transactionId, review) {
  return httpClient.put(`/transactions/${transactionId}/review`, { review });
}

export function deleteTransactionAction(transactionId) {
  return httpClient.delete(`/transactions/${transactionId}/action`);
}
