import * as WebBrowser from "expo-web-browser";
import { Linking, Platform } from "react-native";

export const browser = {
  /** Opens url and resolves with the address that it redirected to, or null if the user closed it. */
  async openAuthSession(url, returnUrl) {
    let linkedUrl = null;
    // A bank's own app returns by a link, which an iOS session does not see, so it would stay open.
    const subscription = Linking.addEventListener("url", (event) => {
      if (!event.url.startsWith(returnUrl)) return;
      linkedUrl = event.url;
      if (Platform.OS === "ios") WebBrowser.dismissAuthSession();
    });
    try {
      const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
      return result.type === "success" ? result.url : linkedUrl;
    } finally {
      subscription.remove();
    }
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
