import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppState } from "react-native";
import { useNetworkStore } from "../stores/networkStore";
import { invalidateResources } from "../stores/responseCacheStore";
import { refreshProfile } from "../stores/sessionStore";
import { SYNC_MODULES } from "./syncModules";

const SYNC_INTERVAL_MS = 30 * SECOND_MS;

function synchronizeModules() {
  for (const syncModule of SYNC_MODULES) syncModule.synchronize?.();
}

function refreshProfileIfReachable() {
  // The stored profile stays in use, and the screens report the failure of their own requests.
  refreshProfile().catch(() => {});
}

function synchronizeAll() {
  synchronizeModules();
  refreshProfileIfReachable();
  invalidateResources();
}

/** Keeps a signed-in app in step with the server. Returns the function that stops. */
export function startForegroundSync() {
  const stopFunctions = SYNC_MODULES.map((syncModule) => syncModule.start?.());
  const intervalId = setInterval(synchronizeModules, SYNC_INTERVAL_MS);
  const unsubscribeFromNetwork = useNetworkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) synchronizeAll();
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") synchronizeAll();
  });
  synchronizeModules();
  refreshProfileIfReachable();

  return () => {
    clearInterval(intervalId);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    for (const stopModule of stopFunctions) stopModule?.();
  };
}
