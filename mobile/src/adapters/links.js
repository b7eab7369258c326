import * as Linking from "expo-linking";

export const links = {
  /** Calls listener with each address that opens the app, the launching one included. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
