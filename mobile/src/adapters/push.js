// Alerts arrive over the app's own socket, or by a background fetch, and show as local
// notifications. No device token is requested, and no push service sees them.
import { ALERT_TYPES } from "@bideworth/domain/alerts";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { i18n } from "../i18n";
import { fetchNewAlerts, subscribeToNewAlerts } from "../services/alertReceiver";
import { saveAlertPreferences } from "../services/alertService";

const FETCH_TASK_NAME = "fetch-alerts";
const FETCH_INTERVAL_MINUTES = 15;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** The identifier makes a notification replace the previous one of its type. */
function showNotification({ id, type, title, body, target }) {
  return Notifications.scheduleNotificationAsync({
    identifier: type,
    content: { title, body, sound: true, data: { id, target } },
    trigger: { channelId: type },
  });
}

/** Channels exist only on Android, where the permission prompt needs one first. */
function createChannel(type) {
  return Notifications.setNotificationChannelAsync(type, {
    name: i18n.t(`alerts.types.${type}.title`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports "denied" before its first prompt, so canAskAgain decides instead of status. */
function convertPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function runFetchTask() {
  try {
    await Promise.all((await fetchNewAlerts()).map(showNotification));
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
}

export const push = {
  /** Must run while the entry module loads. */
  defineHandlers() {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    TaskManager.defineTask(FETCH_TASK_NAME, runFetchTask);
  },

  /** Resolves with "granted", "denied" or "undetermined", without a prompt. */
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  /** Asks for permission if needed, schedules the background fetch, and resolves like getPermission. */
  async register() {
    await Promise.all(ALERT_TYPES.map(createChannel));
    const permission = await Notifications.requestPermissionsAsync();
    if (permission.granted) {
      await BackgroundTask.registerTaskAsync(FETCH_TASK_NAME, {
        minimumInterval: FETCH_INTERVAL_MINUTES,
      });
    }
    return convertPermission(permission);
  },

  async clearRegistration() {
    await BackgroundTask.unregisterTaskAsync(FETCH_TASK_NAME);
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Shows each new alert and calls listener with it. Returns the unsubscriber. */
  onReceive(listener) {
    return subscribeToNewAlerts(async (alert) => {
      listener(alert);
      if ((await push.getPermission()) === "granted") await showNotification(alert);
    });
  },

  /** Calls listener with `{ id, target }` of each tapped notification, the launching one included. */
  onTap(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setPrefs: saveAlertPreferences,
};
