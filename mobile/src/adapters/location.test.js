import * as BackgroundTask from "expo-background-task";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { location } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true };
const DENIED = { status: "denied", granted: false };
const POSITION = {
  coords: { latitude: 40.4, longitude: -3.7, altitude: 650, speed: -1 },
  timestamp: 1791800000000,
};
const FIX = {
  latitude: 40.4,
  longitude: -3.7,
  altitudeMeters: 650,
  speedMetersPerSecond: -1,
  timestampMs: 1791800000000,
};

function defineTestTasks() {
  const handlers = { onFixes: jest.fn(), onInterval: jest.fn() };
  location.defineTasks(handlers);
  const [[movementTaskName, runMovementTask], [periodicTaskName, runPeriodicTask]] =
    defineTask.mock.calls;
  return { ...handlers, movementTaskName, runMovementTask, periodicTaskName, runPeriodicTask };
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test.each([
  ["before any prompt", { status: "undetermined", granted: false }, DENIED, "undetermined"],
  ["after a refusal", DENIED, DENIED, "denied"],
  ["for iOS scope whenInUse", { ...GRANTED, ios: { scope: "whenInUse" } }, GRANTED, "while_using"],
  ["for iOS scope always", { ...GRANTED, ios: { scope: "always" } }, GRANTED, "always"],
  ["for Android foreground access", GRANTED, DENIED, "while_using"],
  ["for Android background access", GRANTED, GRANTED, "always"],
])("getPermission %s", async (_name, foreground, background, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  expect(await location.getPermission()).toBe(expectedPermission);
});

test("requestPermission does not ask for background access after a refusal", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
  await location.requestPermission();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test("the movement task passes its batch on as fixes", async () => {
  const { runMovementTask, onFixes } = defineTestTasks();
  await runMovementTask({ data: { locations: [POSITION] }, error: null });
  expect(onFixes).toHaveBeenCalledWith([FIX]);
});

test("the movement task ignores an error event", async () => {
  const { runMovementTask, onFixes } = defineTestTasks();
  await runMovementTask({ data: null, error: { code: 0, message: "kCLErrorDomain" } });
  expect(onFixes).not.toHaveBeenCalled();
});

test("the periodic task calls onInterval", async () => {
  const { runPeriodicTask, onInterval } = defineTestTasks();
  await runPeriodicTask({ data: null, error: null });
  expect(onInterval).toHaveBeenCalledTimes(1);
});

test("startBackgroundUpdates asks for low accuracy without automatic pauses", async () => {
  const { movementTaskName } = defineTestTasks();
  await location.startBackgroundUpdates();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    movementTaskName,
    expect.objectContaining({ accuracy: 2, pausesUpdatesAutomatically: false }),
  );
});

test("startBackgroundUpdates registers the periodic task", async () => {
  const { periodicTaskName } = defineTestTasks();
  await location.startBackgroundUpdates();
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(periodicTaskName, {
    minimumInterval: 15,
  });
});

test.each([
  [true, 1],
  [false, 0],
])("stopBackgroundUpdates with hasStarted %s stops %i tasks", async (hasStarted, stopCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await location.stopBackgroundUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stopCount);
});

test("getCurrentFix uses the last known position after the timeout", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  const fixPromise = location.getCurrentFix();
  jest.runAllTimers();
  expect(await fixPromise).toEqual(FIX);
});

test("getCurrentFix resolves with null when no position is available", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Current location is unavailable"));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await location.getCurrentFix()).toBeNull();
});
