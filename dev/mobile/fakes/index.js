import { createFakeBrowser } from "./fakeBrowser";
import { createFakeNetwork } from "./fakeNetwork";
import { fakeSecureStorage } from "./fakeSecureStorage";

/** Returns a new set of scriptable fakes. The caller adds `clock` and `ids`. */
export function createFakeAdapters() {
  return {
    browser: createFakeBrowser(),
    network: createFakeNetwork(),
    secureStorage: fakeSecureStorage,
  };
}
