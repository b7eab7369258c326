import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { startNetworkMonitor } from "../stores/networkStore";
import { useSessionStore } from "../stores/sessionStore";
import { startForegroundSync } from "../sync/foregroundSync";
import { startLogoutRetries } from "../sync/pendingLogouts";
import { restoreAppState } from "../sync/sessionLifecycle";
import { getAdapters } from "../utils/adapterRegistry";

/** iOS also mounts the app for a background task, when the keychain may be unreadable. */
async function waitForForeground() {
  if (AppState.currentState !== "background") return;
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") return;
      subscription.remove();
      resolve();
    });
  });
}

/** Restores stored state and runs the sync while a user is signed in. Returns true once restored. */
export default function useAppStartup() {
  const [isReady, setIsReady] = useState(false);
  const userId = useSessionStore((state) => state.user?.id);

  useEffect(() => {
    waitForForeground()
      .then(restoreAppState)
      .finally(() => setIsReady(true));
    return startNetworkMonitor();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    getAdapters().device.hideSplashScreen();
    return startLogoutRetries();
  }, [isReady]);

  useEffect(() => {
    if (userId) return startForegroundSync();
  }, [userId]);

  return isReady;
}
