import { browser } from "@bideworth/mobile/src/adapters/browser";
import { createURL } from "expo-linking";
import { maybeCompleteAuthSession } from "expo-web-browser";

// In the browser preview, the dev server's page redirects its pop-up back to this app.
maybeCompleteAuthSession();

/** The real browser, with a return address that Expo Go and the browser preview can open. */
export const previewBrowser = {
  ...browser,
  openAuthSession(url) {
    const returnUrl = createURL("/");
    return browser.openAuthSession(`${url}&returnUrl=${encodeURIComponent(returnUrl)}`, returnUrl);
  },
};
