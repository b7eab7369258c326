// Signing out erases the token at once, even offline. The session's logoutKey, which can end the
// session but read nothing, stays here until the server has received it.
import { AppState } from "react-native";
import { requestLogout } from "../services/authService";
import {
  PENDING_LOGOUTS_KEY,
  readSecret,
  removeSecret,
  writeSecret,
} from "../storage/secretStorage";
import { useNetworkStore } from "../stores/networkStore";

async function readLogoutKeys() {
  return (await readSecret(PENDING_LOGOUTS_KEY)) ?? [];
}

export async function addPendingLogout(logoutKey) {
  await writeSecret(PENDING_LOGOUTS_KEY, [...(await readLogoutKeys()), logoutKey]);
}

async function removePendingLogout(logoutKey) {
  const remainingKeys = (await readLogoutKeys()).filter((otherKey) => otherKey !== logoutKey);
  if (remainingKeys.length > 0) await writeSecret(PENDING_LOGOUTS_KEY, remainingKeys);
  else await removeSecret(PENDING_LOGOUTS_KEY);
}

export async function sendPendingLogouts() {
  try {
    for (const logoutKey of await readLogoutKeys()) {
      await requestLogout(logoutKey);
      await removePendingLogout(logoutKey);
    }
  } catch {
    // The remaining keys wait for the next retry.
  }
}

/** Sends pending logouts now, on reconnect and on return to the app. Returns the function that stops. */
export function startLogoutRetries() {
  const unsubscribeFromNetwork = useNetworkStore.subscribe(sendPendingLogouts);
  const appStateSubscription = AppState.addEventListener("change", sendPendingLogouts);
  sendPendingLogouts();
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
