import {
  registerTrackingDevice,
  TRACKING_RESOURCE,
  unregisterTrackingDevice,
} from "../services/dayService";
import {
  readTracking,
  INITIAL_TRACKING,
  updateTracking,
  useTrackingStore,
} from "../stores/trackingStore";
import { getAdapters } from "../utils/adapterRegistry";

export function isLocationGranted(permission) {
  return permission === "always" || permission === "while_using";
}

/** Starts or stops background updates to match the permission, which can change in Settings. */
export function applyLocationPermission() {
  const { location } = getAdapters();
  return updateTracking(async (tracking) => {
    if (!tracking.isEnabled && !tracking.stopReason) return tracking;
    const permission = await location.getPermission();
    useTrackingStore.setState({ permission, isServiceEnabled: await location.isServiceEnabled() });
    if (tracking.isEnabled && permission === "always") await location.startBackgroundUpdates();
    else await location.stopBackgroundUpdates();
    return tracking;
  });
}

async function getDeviceId() {
  await updateTracking((tracking) =>
    tracking.deviceId ? tracking : { ...tracking, deviceId: getAdapters().ids.createUuid() },
  );
  return (await readTracking()).deviceId;
}

/** Makes this phone the user's tracking device. Needs the location permission and a connection. */
export async function activateTracking() {
  const deviceId = await getDeviceId();
  await registerTrackingDevice(deviceId);
  await updateTracking((tracking) => ({ ...tracking, isEnabled: true, stopReason: null }));
  await applyLocationPermission();
}

/** Stops tracking on this phone without a request. */
export function stopTracking(stopReason = null) {
  return updateTracking(async ({ deviceId, isEnabled }) => {
    if (isEnabled) await getAdapters().location.stopBackgroundUpdates();
    return { ...INITIAL_TRACKING, deviceId, stopReason };
  });
}

export async function disableTracking(stopReason = null) {
  const { deviceId, isEnabled } = await readTracking();
  await stopTracking(stopReason);
  // Switching off must work offline. The next phone to start tracking replaces the registration.
  if (isEnabled) await unregisterTrackingDevice(deviceId).catch(() => {});
}

export async function handleTrackingMoved() {
  if ((await readTracking()).isEnabled) await stopTracking("moved");
}

/** Stops when another phone has taken over, and registers again when the server has no device. */
export async function confirmTrackingDevice() {
  const { deviceId, isEnabled } = await readTracking();
  if (!isEnabled) return;
  const { deviceId: registeredDeviceId } = await TRACKING_RESOURCE.fetchData();
  if (!registeredDeviceId) await registerTrackingDevice(deviceId);
  else if (registeredDeviceId !== deviceId) await handleTrackingMoved();
}
