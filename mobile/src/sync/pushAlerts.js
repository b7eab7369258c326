import { subscribeToSocketEvent } from "../services/socket";
import { invalidateResources } from "../stores/responseCacheStore";
import { getAdapters } from "../utils/adapterRegistry";
import { showErrorToast } from "../utils/toasts";

/** The permission outlasts a sign-out and the registration does not. This never prompts. */
async function restoreRegistration(push) {
  if ((await push.getPermission()) === "granted") await push.register();
}

function startPushAlerts() {
  const { push } = getAdapters();
  restoreRegistration(push).catch(showErrorToast);
  const unsubscribeFromAlerts = push.onReceive(invalidateResources);
  const unsubscribeFromPlan = subscribeToSocketEvent("subscription:update", invalidateResources);
  return () => {
    unsubscribeFromAlerts();
    unsubscribeFromPlan();
  };
}

export const pushAlertsModule = {
  defineBackgroundTasks: () => getAdapters().push.defineHandlers(),
  start: startPushAlerts,
  clearUserData: () => getAdapters().push.clearRegistration(),
};
