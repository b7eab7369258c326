import { mergeObservations } from "@bideworth/domain/residency";
import { AppState } from "react-native";
import { loadPersistedResponses } from "../stores/responseCacheStore";
import { useSessionStore } from "../stores/sessionStore";
import {
  loadTracking,
  readTracking,
  updateTracking,
  useTrackingStore,
} from "../stores/trackingStore";
import { getAdapters } from "../utils/adapterRegistry";
import { loadLocationModule } from "../utils/locationModule";
import { enqueueTrackedDays, flushDayQueue } from "./dayQueue";
import {
  activateTracking,
  applyLocationPermission,
  confirmTrackingDevice,
  disableTracking,
  isLocationGranted,
  stopTracking,
} from "./trackingControl";

/** Reduces fixes to countries and dates, stores the days that they change, then uploads them. */
async function recordFixes(fixes) {
  await updateTracking(async (tracking) => {
    if (!tracking.isEnabled) return tracking;
    const newObservations = fixes.map(loadLocationModule().resolveObservation).filter(Boolean);
    const { dayWrites, observations } = mergeObservations(tracking.observations, newObservations);
    // The queue is written first, so a process that ends between the two writes loses no day.
    await enqueueTrackedDays(dayWrites, tracking.deviceId);
    return { ...tracking, observations };
  });
  // A background launch has loaded no cache, and uploaded days must reach its offline copy.
  if (!useSessionStore.getState().user) await loadPersistedResponses();
  await flushDayQueue();
}

async function recordCurrentFix() {
  const { location } = getAdapters();
  const { isEnabled } = await readTracking();
  if (!isEnabled || !isLocationGranted(await location.getPermission())) return;
  const fix = (await location.isServiceEnabled()) ? await location.getCurrentFix() : null;
  await recordFixes(fix ? [fix] : []);
}

async function resumeTracking() {
  await applyLocationPermission();
  const { tracking, permission } = useTrackingStore.getState();
  const wasGrantedInSettings = tracking.stopReason === "denied" && isLocationGranted(permission);
  if (wasGrantedInSettings) await activateTracking();
  await Promise.all([recordCurrentFix(), confirmTrackingDevice()]);
}

function refreshTracking() {
  // The next opening tries again, and Residency flags any day that was missed.
  resumeTracking().catch(() => {});
}

/** Asks for permission, and resolves with whether tracking is on. The first fix follows later. */
export async function requestTracking() {
  const isGranted = isLocationGranted(await getAdapters().location.requestPermission());
  if (isGranted) await activateTracking();
  else await disableTracking("denied");
  refreshTracking();
  return isGranted;
}

export const dayTrackingModule = {
  defineBackgroundTasks() {
    getAdapters().location.defineTasks({ onFixes: recordFixes, onInterval: recordCurrentFix });
  },
  loadState: loadTracking,
  start() {
    refreshTracking();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshTracking();
    });
    return () => subscription.remove();
  },
  clearUserData: () => stopTracking(),
};
