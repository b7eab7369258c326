import { create } from "zustand";
import { readJson, writeJson } from "../storage/jsonStorage";

const STORAGE_KEY = "device:preferences";

/** Preferences of this phone. They outlast a sign-out, so they hold nothing about a user. */
export const usePreferencesStore = create(() => ({
  hideBalances: false,
  appearance: "system",
  dismissedNoticeIds: [],
}));

export async function loadPreferences() {
  usePreferencesStore.setState({ ...(await readJson(STORAGE_KEY)) });
}

export async function savePreferences(changes) {
  usePreferencesStore.setState(changes);
  await writeJson(STORAGE_KEY, usePreferencesStore.getState());
}
