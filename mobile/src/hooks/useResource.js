import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { isOfflineError } from "../services/httpClient";
import { useNetworkStore } from "../stores/networkStore";
import { getCacheKey, loadResource, useResponseCacheStore } from "../stores/responseCacheStore";

/** Returns a resource's cached response, and refetches it on focus and after a write. */
export default function useResource(resource, params = {}) {
  const isFocused = useIsFocused();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const revision = useResponseCacheStore((state) => state.revision);
  const entry = useResponseCacheStore((state) => state.entries[getCacheKey(resource, params)]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Callers pass a new params object on each render, so the dependency is its JSON.
  const paramsJson = JSON.stringify(params);
  const loadData = useCallback(
    () => loadResource(resource, JSON.parse(paramsJson)),
    [resource, paramsJson],
  );

  useEffect(() => {
    if (isFocused) loadData();
  }, [isFocused, loadData, revision]);

  async function refreshData() {
    setIsRefreshing(true);
    await loadData();
    setIsRefreshing(false);
  }

  return {
    data: entry?.data,
    error: entry?.error,
    updatedAtMs: entry?.updatedAtMs,
    isFetching: Boolean(entry?.requestId),
    isOffline: !isOnline || isOfflineError(entry?.error),
    isRefreshing,
    refreshData,
  };
}
