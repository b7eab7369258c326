import { subscribeToNewAlerts } from "@bideworth/mobile/src/services/alertReceiver";
import { saveAlertPreferences } from "@bideworth/mobile/src/services/alertService";

/**
 * Receives the server's alerts and logs them in `notifications` instead of showing them.
 * `promptAnswer` is what the user answers to the permission prompt.
 */
export function createFakePush() {
  let receiveListener = null;
  let tapListener = null;

  const push = {
    permission: "undetermined",
    promptAnswer: "granted",
    notifications: [],
    defineHandlers() {},
    getPermission: async () => push.permission,
    async register() {
      if (push.permission === "undetermined") push.permission = push.promptAnswer;
      return push.permission;
    },
    async clearRegistration() {
      push.notifications = [];
    },
    onReceive(listener) {
      receiveListener = listener;
      return subscribeToNewAlerts(push.replayNotification);
    },
    onTap(listener) {
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
    setPrefs: saveAlertPreferences,
    replayNotification(alert) {
      if (push.permission === "granted") push.notifications.push(alert);
      receiveListener(alert);
    },
    tapNotification: (alert) => tapListener(alert),
  };
  return push;
}
