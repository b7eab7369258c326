import { useEffect, useState } from "react";
import { getCacheKey, useResponseCacheStore } from "../../stores/responseCacheStore";
import { endPartnerView } from "../../sync/partnerUpdates";
import useResource from "../useResource";

/**
 * useResource for the money of `scope`. While a changed filter loads, the same person's previous
 * data stays on screen with isPlaceholder set. One person's data never stands in for another's.
 */
export default function useMoneyResource(moneyResource, { ownerId, ownerFilter }, extraParams) {
  const params = { ownerId, owner: ownerFilter, ...extraParams };
  const resource = { ...useResource(moneyResource, params), params };
  const key = getCacheKey(moneyResource, params);

  const [loadedKey, setLoadedKey] = useState(null);
  if (resource.data && loadedKey !== key) setLoadedKey(key);
  const loadedEntry = useResponseCacheStore((state) => state.entries[loadedKey]);

  const isShareEnded = resource.error?.code === "share_not_found";
  useEffect(() => {
    if (isShareEnded) endPartnerView(ownerId);
  }, [isShareEnded, ownerId]);

  if (resource.data || resource.error || !loadedEntry || loadedEntry.ownerId !== ownerId)
    return resource;
  const { data, updatedAtMs } = loadedEntry;
  return { ...resource, data, updatedAtMs, isPlaceholder: true };
}
