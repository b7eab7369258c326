import { groupItems } from "@bideworth/domain/money";
import { useEffect, useState } from "react";
import { appendTransactionPage, TRANSACTIONS_RESOURCE } from "../../services/transactionService";
import { updateCachedData } from "../../stores/responseCacheStore";
import { getToday } from "../../utils/dates";
import { showErrorToast } from "../../utils/toasts";
import useBankRefresh from "./useBankRefresh";
import useMoneyResource from "./useMoneyResource";
import useMoneyScope from "./useMoneyScope";

const SEARCH_DELAY_MS = 250;

function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}

export default function useTransactions({
  accountId,
  query: initialQuery = "",
  isFlaggedOnly: opensFlagged = false,
  ...scopeParams
} = {}) {
  const fullScope = useMoneyScope(scopeParams);
  const scope = accountId ? { ...fullScope, ownerFilter: undefined } : fullScope;
  const [queryText, setQueryText] = useState(initialQuery);
  const [isFlaggedOnly, setIsFlaggedOnly] = useState(opensFlagged);
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const query = useDebouncedText(queryText.trim());
  const resource = useMoneyResource(TRANSACTIONS_RESOURCE, scope, {
    accountId,
    query,
    isFlaggedOnly,
  });
  const list = resource.data;

  async function loadNextPage() {
    if (!list?.nextCursor || resource.isFetching || resource.isPlaceholder || isLoadingMore) return;
    setIsLoadingMore(true);
    try {
      const longerList = await appendTransactionPage(list, resource.params);
      // A refetch that finished meanwhile holds newer rows, so it stays.
      await updateCachedData(TRANSACTIONS_RESOURCE, resource.params, (cachedList) =>
        cachedList === list ? longerList : cachedList,
      );
    } catch (error) {
      showErrorToast(error);
    }
    setIsLoadingMore(false);
  }

  const transactionsByDate = groupItems(list?.transactions ?? [], ({ date }) => date);
  return {
    scope,
    resource,
    refreshable: useBankRefresh(resource, scope),
    sections: [...transactionsByDate].map(([date, data]) => ({ key: date, date, data })),
    today: getToday(),
    hasMore: Boolean(list?.nextCursor),
    isLoadingMore,
    loadNextPage,
    queryText,
    setQueryText,
    isFlaggedOnly,
    setIsFlaggedOnly,
  };
}
