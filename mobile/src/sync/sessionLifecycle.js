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
import { removeStoredMessages } from "../stores/threadStore";
import { showErrorToast } from "../utils/toasts";
import { unlockApp } from "./appLock";
import { addPendingLogout, sendPendingLogouts } from "./pendingLogouts";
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
  // The iOS keychain outlasts an uninstall, so a new install can find a token without its user.
  if (token && !user) await removeSecret(SESSION_TOKEN_KEY);
  useSessionStore.setState({ user: token ? user : null, pendingSignup });
}

async function closeSession() {
  await removeSecret(SESSION_TOKEN_KEY);
  useSessionStore.setState({ user: null });
  await Promise.all([clearResponseCache(), removeStoredMessages()]);
}

async function clearUserData() {
  // One module's failure must not leave the rest of the data on the phone.
  await Promise.allSettled(SYNC_MODULES.map(async (syncModule) => syncModule.clearUserData?.()));
  await removeKeys(USER_KEY_PREFIX);
}

/** Signs in with token. Another user's data is removed first, so it is never sent with this token. */
export async function beginSession(token, profile) {
  const user = profile ?? (await fetchProfile(token));
  const previousUser = await readStoredProfile();
  if (previousUser?.id !== user.id) await clearUserData();
  await writeSecret(SESSION_TOKEN_KEY, token);
  unlockApp();
  await saveProfile(user);
  await clearPendingSignup();
}

/** Removes the session and the user's data from the phone, without telling the server. */
export async function eraseLocalSession() {
  await closeSession();
  await clearUserData();
}

export async function signOut() {
  await addPendingLogout(useSessionStore.getState().user.logoutKey);
  await Promise.all([sendPendingLogouts(), eraseLocalSession()]);
}

/** Handles a 401. An expired session keeps unsent items for the same user's next sign-in. */
export async function handleSessionEnd(code) {
  await closeSession();
  if (code !== "session_expired") await clearUserData();
  showErrorToast({ code });
}
