import { isLockDue } from "@bideworth/domain/auth";
import { AppState, Keyboard } from "react-native";
import { i18n } from "../i18n";
import { readJson, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { useAppLockStore } from "../stores/appLockStore";
import { getAdapters } from "../utils/adapterRegistry";
import { getNowMs } from "../utils/dates";

const STORAGE_KEY = `${USER_KEY_PREFIX}biometricLock`;

export async function saveLockSetting(isEnabled) {
  await writeJson(STORAGE_KEY, isEnabled);
  useAppLockStore.setState({ isEnabled });
}

/** Shows the system's face or fingerprint prompt. Resolves with true when the user passes it. */
export function promptForBiometrics() {
  return getAdapters().biometrics.authenticate({
    promptText: i18n.t("security.lock.prompt"),
    cancelLabel: i18n.t("common.cancel"),
  });
}

export function unlockApp() {
  useAppLockStore.setState({ isLocked: false });
}

function lockApp() {
  // A field under the lock screen would otherwise keep the keyboard and its suggestions.
  Keyboard.dismiss();
  useAppLockStore.setState({ isLocked: true });
}

async function loadLockState() {
  const isEnabled = (await readJson(STORAGE_KEY)) === true;
  useAppLockStore.setState({ isEnabled, isLocked: isEnabled });
}

/** The timeout counts from "background", because iOS is "inactive" during every system prompt. */
function startLockTimeout() {
  let backgroundedAtMs = null;
  useAppLockStore.setState({ isActive: AppState.currentState !== "background" });
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") backgroundedAtMs ??= getNowMs();
    if (appState === "active" && backgroundedAtMs !== null) {
      const { isEnabled } = useAppLockStore.getState();
      if (isEnabled && isLockDue({ backgroundedAtMs, nowMs: getNowMs() })) lockApp();
      backgroundedAtMs = null;
    }
    useAppLockStore.setState({ isActive: appState === "active" });
  });
  return () => subscription.remove();
}

export const appLockModule = {
  loadState: loadLockState,
  start: startLockTimeout,
  clearUserData: () => useAppLockStore.setState({ isEnabled: false, isLocked: false }),
};
