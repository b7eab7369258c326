import { waitFor } from "@testing-library/react-native";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { httpClient } from "../services/httpClient";
import { subscribeToSocketEvent } from "../services/socket";
import { listKeys, USER_KEY_PREFIX } from "../storage/jsonStorage";
import { readSecret } from "../storage/secretStorage";
import { push } from "./push";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("../services/httpClient", () => ({ httpClient: { get: jest.fn() } }));
jest.mock("../services/socket");
jest.mock("../storage/secretStorage");

const ALERT = {
  id: "2",
  type: "reconnect",
  title: "Title",
  body: "Body",
  target: "accounts",
  isRead: false,
};

beforeEach(() => {
  jest.clearAllMocks();
  readSecret.mockResolvedValue("token");
  httpClient.get.mockResolvedValue({ alerts: [ALERT] });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  push.defineHandlers();
});

function runBackgroundTask() {
  const [, runTask] = defineTask.mock.lastCall;
  return runTask();
}

function listShownAlertIds() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.data.id);
}

test("the background task shows a new alert on its type's channel", async () => {
  await runBackgroundTask();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reconnect",
    content: { title: "Title", body: "Body", sound: true, data: { id: "2", target: "accounts" } },
    trigger: { channelId: "reconnect" },
  });
});

test("concurrent fetches show an alert once", async () => {
  await Promise.all([runBackgroundTask(), runBackgroundTask()]);
  expect(listShownAlertIds()).toEqual(["2"]);
});

test("only the newest alert of a type is shown", async () => {
  httpClient.get.mockResolvedValue({ alerts: [ALERT, { ...ALERT, id: "1" }] });
  await runBackgroundTask();
  expect(listShownAlertIds()).toEqual(["2"]);
});

test("an alert read on another phone is not shown", async () => {
  httpClient.get.mockResolvedValue({ alerts: [{ ...ALERT, isRead: true }] });
  await runBackgroundTask();
  expect(listShownAlertIds()).toEqual([]);
});

test("an alert is shown by the run after a failed one", async () => {
  httpClient.get.mockRejectedValueOnce({ code: "offline" });
  expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  await runBackgroundTask();
  expect(listShownAlertIds()).toEqual(["2"]);
});

test("a response that arrives after sign-out is neither shown nor stored", async () => {
  readSecret.mockResolvedValueOnce("token").mockResolvedValue(null);
  await runBackgroundTask();
  expect(listShownAlertIds()).toEqual([]);
  expect(await listKeys(USER_KEY_PREFIX)).toEqual([]);
});

test("onReceive shows an alert that the socket announces", async () => {
  const listener = jest.fn();
  push.onReceive(listener);
  await new Map(subscribeToSocketEvent.mock.calls).get("alert:new")();
  expect(listener).toHaveBeenCalledWith(ALERT);
  await waitFor(() => expect(listShownAlertIds()).toEqual(["2"]));
});

test("register schedules the background task once permission is granted", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await push.register()).toBe("granted");
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test("register schedules nothing when permission is refused", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await push.register()).toBe("denied");
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test("getPermission returns undetermined for Android's status before the first prompt", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  });
  expect(await push.getPermission()).toBe("undetermined");
});

test("onTap consumes the notification that launched the app", () => {
  const data = { id: "2", target: "accounts" };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();
  push.onTap(listener);
  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("clearRegistration stops the task and removes the shown notifications", async () => {
  await push.clearRegistration();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
