import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { isOfflineError } from "../services/httpClient";
import { useNetworkStore } from "../stores/networkStore";
import {
  getCacheKey,
  loadResource,
  revalidateResource,
  useResponseCacheStore,
} from "../stores/responseCacheStore";

/** Returns a resource's cached response, and refetches it on focus and after a write. */
export default function useResource(resource, params = {}) {
  const isFocused = useIsFocused();
  const isOnline = useNetworkStore((state) => state.isOnline);
  // A hidden screen ignores the revision, so that a write does not render it.
  const revision = useResponseCacheStore((state) => (isFocused ? state.revision : null));
  const entry = useResponseCacheStore((state) => state.entries[getCacheKey(resource, params)]);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Callers pass a new params object on each render, so the dependency is its JSON.
  const paramsJson = JSON.stringify(params);
  useEffect(() => {
    if (isFocused) revalidateResource(resource, JSON.parse(paramsJson));
  }, [isFocused, resource, paramsJson, revision]);

  async function refreshData() {
    setIsRefreshing(true);
    await loadResource(resource, params);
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
