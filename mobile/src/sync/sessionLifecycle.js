import { requestLogout } from "../services/authService";
import { fetchProfile } from "../services/profileService";
import { removeKeys, USER_KEY_PREFIX } from "../storage/jsonStorage";
import {
  PENDING_SIGNUP_KEY,
  readSecret,
  removeSecret,
  SESSION_TOKEN_KEY,
  writeSecret,
} from "../storage/secretStorage";
import { loadPreferences } from "../stores/preferencesStore";
import { clearResponseCache, loadPersistedResponses } from "../stores/responseCacheStore";
import {
  clearPendingSignup,
  readStoredProfile,
  saveProfile,
  useSessionStore,
} from "../stores/sessionStore";
import { showErrorToast } from "../utils/toasts";
import { SYNC_MODULES } from "./syncModules";

/** Loads everything that the first render needs from storage. Makes no request. */
export async function restoreAppState() {
  const [token, user, pendingSignup] = await Promise.all([
    readSecret(SESSION_TOKEN_KEY),
    readStoredProfile(),
    readSecret(PENDING_SIGNUP_KEY),
    loadPreferences(),
    loadPersistedResponses(),
    ...SYNC_MODULES.map((syncModule) => syncModule.loadState?.()),
  ]);
  useSessionStore.setState({ user: token ? user : null, pendingSignup });
}

async function closeSession() {
  await removeSecret(SESSION_TOKEN_KEY);
  useSessionStore.setState({ user: null });
  await clearResponseCache();
}

async function clearUserData() {
  await Promise.all(SYNC_MODULES.map((syncModule) => syncModule.clearUserData?.()));
  await removeKeys(USER_KEY_PREFIX);
}

/** Signs in with token. Another user's data is removed first, so it is never sent with this token. */
export async function beginSession(token) {
  const user = await fetchProfile(token);
  const previousUser = await readStoredProfile();
  if (previousUser?.id !== user.id) await clearUserData();
  await writeSecret(SESSION_TOKEN_KEY, token);
  await saveProfile(user);
  await clearPendingSignup();
}

export async function signOut() {
  // Signing out must work offline. The server then expires the idle session.
  await requestLogout().catch(() => {});
  await closeSession();
  await clearUserData();
}

/** Handles a 401. An expired session keeps unsent items for the same user's next sign-in. */
export async function handleSessionEnd(code) {
  await closeSession();
  if (code !== "session_expired") await clearUserData();
  showErrorToast({ code });
}
