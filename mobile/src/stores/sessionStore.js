import { create } from "zustand";
import { fetchProfile, saveProfileChanges } from "../services/profileService";
import { readJson, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { PENDING_SIGNUP_KEY, removeSecret, writeSecret } from "../storage/secretStorage";

const PROFILE_KEY = `${USER_KEY_PREFIX}profile`;

/** `user` is null when signed out. pendingSignup: `{ signupToken, email, codeSentAtMs }` or null. */
export const useSessionStore = create(() => ({ user: null, pendingSignup: null }));

/** Returns the profile of the user whose data this phone holds, or null. */
export function readStoredProfile() {
  return readJson(PROFILE_KEY);
}

export async function saveProfile(user) {
  await writeJson(PROFILE_KEY, user);
  useSessionStore.setState({ user });
}

export async function refreshProfile() {
  const user = await fetchProfile();
  if (user.id === useSessionStore.getState().user?.id) await saveProfile(user);
}

export async function changeProfile(changes) {
  await saveProfileChanges(changes);
  await refreshProfile();
}

export async function savePendingSignup(pendingSignup) {
  await writeSecret(PENDING_SIGNUP_KEY, pendingSignup);
  useSessionStore.setState({ pendingSignup });
}

export async function clearPendingSignup() {
  await removeSecret(PENDING_SIGNUP_KEY);
  useSessionStore.setState({ pendingSignup: null });
}
