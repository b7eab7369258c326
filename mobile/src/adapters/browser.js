import * as WebBrowser from "expo-web-browser";
import { Linking } from "react-native";

export const browser = {
  /** Opens url and resolves with the address that it redirected to, or null if the user closed it. */
  async openAuthSession(url, returnUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
    return result.type === "success" ? result.url : null;
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
