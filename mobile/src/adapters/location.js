import { MINUTE_MS, SECOND_MS } from "@bideworth/domain/calendar";
import * as BackgroundTask from "expo-background-task";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

const MOVEMENT_TASK_NAME = "day-tracking-movement";
const PERIODIC_TASK_NAME = "day-tracking-periodic";
const PERIODIC_INTERVAL_MINUTES = 15;
const FIX_TIMEOUT_MS = 20 * SECOND_MS;

const MOVEMENT_OPTIONS = {
  accuracy: Location.Accuracy.Low,
  distanceInterval: 1000,
  timeInterval: 5 * MINUTE_MS,
  // iOS pauses by default when the phone is at rest, and does not resume in the background.
  pausesUpdatesAutomatically: false,
};

function convertToFix({ coords, timestamp }) {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    altitudeMeters: coords.altitude,
    speedMetersPerSecond: coords.speed,
    timestampMs: timestamp,
  };
}

/** Resolves with null when the system fails or has no position within FIX_TIMEOUT_MS. */
function requestPosition() {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

export const location = {
  /** Must run while the entry module loads. The system waits for the promises of both handlers. */
  defineTasks({ onFixes, onInterval }) {
    defineTask(MOVEMENT_TASK_NAME, async ({ data }) => {
      if (data?.locations) await onFixes(data.locations.map(convertToFix));
    });
    defineTask(PERIODIC_TASK_NAME, async () => {
      await onInterval();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  /** Resolves with "undetermined", "denied", "while_using" or "always". */
  async getPermission() {
    const foreground = await Location.getForegroundPermissionsAsync();
    if (!foreground.granted) return foreground.status;
    const isAlways = foreground.ios
      ? foreground.ios.scope === "always"
      : (await Location.getBackgroundPermissionsAsync()).granted;
    return isAlways ? "always" : "while_using";
  },

  /** Both systems grant background access only after foreground access. Resolves like getPermission. */
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return "denied";
    await Location.requestBackgroundPermissionsAsync();
    return location.getPermission();
  },

  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  /** Resolves with a new fix, or else the last known one with its own timestamp, or else null. */
  async getCurrentFix() {
    const position = (await requestPosition()) ?? (await Location.getLastKnownPositionAsync());
    return position && convertToFix(position);
  },

  /** Needs the "always" permission. */
  async startBackgroundUpdates() {
    await Location.startLocationUpdatesAsync(MOVEMENT_TASK_NAME, MOVEMENT_OPTIONS);
    await BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
      minimumInterval: PERIODIC_INTERVAL_MINUTES,
    });
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(MOVEMENT_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(MOVEMENT_TASK_NAME);
    }
    await BackgroundTask.unregisterTaskAsync(PERIODIC_TASK_NAME);
  },
};
