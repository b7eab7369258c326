// resource: { name, fetchData(params, cachedData), isPersisted? }. One entry is cached per name and
// params. params.ownerId marks a partner's data, which is never persisted.
// entry: { data, updatedAtMs, error, requestId, requestRevision, ownerId }. requestId is set during
// a request, and requestRevision is the store's revision when that request started.
import { create } from "zustand";
import { listKeys, readJson, removeKeys, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { getNowMs } from "../utils/dates";

// Increment the version when the shape of a persisted response changes.
const STORAGE_PREFIX = `${USER_KEY_PREFIX}cache:1:`;

let lastRequestId = 0;

/** `revision` increments whenever cached responses may be outdated. */
export const useResponseCacheStore = create(() => ({ entries: {}, revision: 0 }));

export function getCacheKey(resource, params = {}) {
  return `${resource.name}:${JSON.stringify(params)}`;
}

function getEntry(key) {
  return useResponseCacheStore.getState().entries[key];
}

function getRevision() {
  return useResponseCacheStore.getState().revision;
}

function updateEntry(key, changes) {
  useResponseCacheStore.setState(({ entries }) => ({
    entries: { ...entries, [key]: { ...entries[key], ...changes } },
  }));
}

async function storeData(resource, params, { data, updatedAtMs }) {
  const key = getCacheKey(resource, params);
  const cachedData = getEntry(key).data;
  // Unchanged data keeps its identity, so memoized rows and day counts are not computed again.
  const isUnchanged = JSON.stringify(data) === JSON.stringify(cachedData);
  updateEntry(key, {
    data: isUnchanged ? cachedData : data,
    updatedAtMs,
    error: null,
    requestId: null,
  });
  if (resource.isPersisted && !params?.ownerId)
    await writeJson(STORAGE_PREFIX + key, { data, updatedAtMs });
}

/** Fetches the resource into the cache. The result is dropped if the entry has since been replaced. */
export async function loadResource(resource, params) {
  const key = getCacheKey(resource, params);
  const requestId = ++lastRequestId;
  const isCurrentRequest = () => getEntry(key)?.requestId === requestId;
  updateEntry(key, { requestId, requestRevision: getRevision(), ownerId: params?.ownerId });
  try {
    const data = await resource.fetchData(params, getEntry(key).data);
    if (isCurrentRequest()) await storeData(resource, params, { data, updatedAtMs: getNowMs() });
  } catch (error) {
    if (isCurrentRequest()) updateEntry(key, { error, requestId: null });
  }
}

/** Like loadResource, unless a request that started after the last invalidation is in flight. */
export async function revalidateResource(resource, params) {
  const entry = getEntry(getCacheKey(resource, params));
  if (entry?.requestId && entry.requestRevision === getRevision()) return;
  await loadResource(resource, params);
}

/** Replaces the cached data, if any, with updateData(data), for a write that the server accepted. */
export async function updateCachedData(resource, params, updateData) {
  const key = getCacheKey(resource, params);
  const entry = getEntry(key);
  if (entry?.data) await storeData(resource, params, { ...entry, data: updateData(entry.data) });
}

/** Makes the screens in view refetch. The others refetch when they gain focus. */
export function invalidateResources() {
  useResponseCacheStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Removes a partner's responses, and drops the ones still in flight. */
export function removePartnerResponses(ownerId) {
  useResponseCacheStore.setState(({ entries }) => ({
    entries: Object.fromEntries(
      Object.entries(entries).filter(([, entry]) => entry.ownerId !== ownerId),
    ),
  }));
}

/** Skips an entry that storage cannot read; its screen fetches it again. */
export async function loadPersistedResponses() {
  const storageKeys = await listKeys(STORAGE_PREFIX);
  await Promise.allSettled(
    storageKeys.map(async (storageKey) =>
      updateEntry(storageKey.slice(STORAGE_PREFIX.length), await readJson(storageKey)),
    ),
  );
}

export async function clearResponseCache() {
  useResponseCacheStore.setState({ entries: {} });
  await removeKeys(STORAGE_PREFIX);
}
