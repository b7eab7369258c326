import { useEffect, useState } from "react";
import { startNetworkMonitor } from "../stores/networkStore";
import { useSessionStore } from "../stores/sessionStore";
import { startForegroundSync } from "../sync/foregroundSync";
import { startLogoutRetries } from "../sync/pendingLogouts";
import { restoreAppState } from "../sync/sessionLifecycle";

/** Restores stored state and runs the sync while a user is signed in. Returns true once restored. */
export default function useAppStartup() {
  const [isReady, setIsReady] = useState(false);
  const userId = useSessionStore((state) => state.user?.id);

  useEffect(() => {
    restoreAppState().finally(() => setIsReady(true));
    return startNetworkMonitor();
  }, []);

  useEffect(() => startLogoutRetries(), []);

  useEffect(() => {
    if (userId) return startForegroundSync();
  }, [userId]);

  return isReady;
}
