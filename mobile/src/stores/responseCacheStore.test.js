import { registerAdapters } from "../utils/adapterRegistry";
import {
  clearResponseCache,
  getCacheKey,
  invalidateResources,
  loadResource,
  revalidateResource,
  useResponseCacheStore,
} from "./responseCacheStore";

registerAdapters({ clock: { getNow: () => new Date(0) } });

/** Starts a request, and returns the function that completes it with data. */
function startRequest() {
  let resolveRequest;
  const loading = loadResource({
    name: "test",
    fetchData: () => new Promise((resolve) => (resolveRequest = resolve)),
  });
  return (data) => {
    resolveRequest(data);
    return loading;
  };
}

function getCachedData() {
  return useResponseCacheStore.getState().entries[getCacheKey({ name: "test" })]?.data;
}

test("a late response does not replace a newer one", async () => {
  const completeOlderRequest = startRequest();
  await startRequest()("newer");
  await completeOlderRequest("older");
  expect(getCachedData()).toBe("newer");
});

test("a response that arrives after the cache was cleared is dropped", async () => {
  const completeRequest = startRequest();
  await clearResponseCache();
  await completeRequest("previous user");
  expect(getCachedData()).toBeUndefined();
});

test("a failed request keeps the cached data", async () => {
  await startRequest()("cached");
  await startRequest()(Promise.reject(new Error("Request failed")));
  expect(getCachedData()).toBe("cached");
});

test("an unchanged response keeps the cached object", async () => {
  const cachedData = { total: "10.00" };
  await startRequest()(cachedData);
  await startRequest()({ total: "10.00" });
  expect(getCachedData()).toBe(cachedData);
});

test("revalidateResource sends no request while a current one is in flight", async () => {
  const fetchData = jest.fn();
  startRequest();
  await revalidateResource({ name: "test", fetchData });
  expect(fetchData).not.toHaveBeenCalled();
});

test("revalidateResource replaces a request that started before a write", async () => {
  const completeOlderRequest = startRequest();
  invalidateResources();
  await revalidateResource({ name: "test", fetchData: async () => "after the write" });
  await completeOlderRequest("before the write");
  expect(getCachedData()).toBe("after the write");
});
