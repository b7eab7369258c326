import { registerAdapters } from "../utils/adapterRegistry";
import {
  clearResponseCache,
  getCacheKey,
  loadResource,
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
