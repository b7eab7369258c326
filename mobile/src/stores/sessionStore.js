import { create } from "zustand";
import { fetchProfile, saveProfileChanges } from "../services/profileService";
import { readJson, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";
import { PENDING_SIGNUP_KEY, removeSecret, writeSecret } from "../storage/secretStorage";

const PROFILE_KEY = `${USER_KEY_PREFIX}profile`;

// Increments with each refresh and change, so that a late response cannot undo a newer one.
let profileRevision = 0;

/** `user` is null when signed out. pendingSignup: `{ signupToken, email, codeSentAtMs }` or null. */
export const useSessionStore = create(() => ({ user: null, pendingSignup: null }));

/** Returns the profile of the user whose data this phone holds, or null. */
export function readStoredProfile() {
  return readJson(PROFILE_KEY);
}

export async function saveProfile(user) {
  // The state comes first, so that a sign-out during the write is not undone after it.
  useSessionStore.setState({ user });
  await writeJson(PROFILE_KEY, user);
}

export async function refreshProfile() {
  const revision = ++profileRevision;
  const user = await fetchProfile();
  const isCurrent = revision === profileRevision && user.id === useSessionStore.getState().user?.id;
  if (isCurrent) await saveProfile(user);
}

/** Applies changes that the server has accepted, without a request that could fail after them. */
export async function applyProfileChanges(changes) {
  const { user } = useSessionStore.getState();
  profileRevision += 1;
  if (user) await saveProfile({ ...user, ...changes });
}

export async function changeProfile(changes) {
  await saveProfileChanges(changes);
  await applyProfileChanges(changes);
}

export async function savePendingSignup(pendingSignup) {
  await writeSecret(PENDING_SIGNUP_KEY, pendingSignup);
  useSessionStore.setState({ pendingSignup });
}

export async function clearPendingSignup() {
  await removeSecret(PENDING_SIGNUP_KEY);
  useSessionStore.setState({ pendingSignup: null });
}
