import { create } from "zustand";
import { readJson, USER_KEY_PREFIX, writeJson } from "../storage/jsonStorage";

const STORAGE_KEY = `${USER_KEY_PREFIX}tracking`;

/**
 * deviceId names this phone to the server. stopReason is "denied" or "moved" when tracking is off
 * without the user having switched it off here.
 */
export const INITIAL_TRACKING = {
  deviceId: null,
  isEnabled: false,
  observations: [],
  stopReason: null,
};

let lastUpdate = Promise.resolve();

/** `tracking` mirrors storage. permission and isServiceEnabled are the system's last answers. */
export const useTrackingStore = create(() => ({
  tracking: INITIAL_TRACKING,
  permission: null,
  isServiceEnabled: true,
}));

/** Reads storage, because a background launch hydrates no store. */
export async function readTracking() {
  return (await readJson(STORAGE_KEY)) ?? INITIAL_TRACKING;
}

/** Stores the result of getNextTracking(tracking), which may be async. Updates run one at a time. */
export function updateTracking(getNextTracking) {
  async function runUpdate() {
    const tracking = await readTracking();
    const nextTracking = await getNextTracking(tracking);
    if (nextTracking !== tracking) await writeJson(STORAGE_KEY, nextTracking);
    useTrackingStore.setState({ tracking: nextTracking });
  }
  lastUpdate = lastUpdate.then(runUpdate, runUpdate);
  return lastUpdate;
}

export function loadTracking() {
  return updateTracking((tracking) => tracking);
}
