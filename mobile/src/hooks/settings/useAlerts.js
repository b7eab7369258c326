import { ALERTS_RESOURCE, markAlertsRead } from "../../services/alertService";
import { openAlert } from "../../sync/incomingLinks";
import useAction from "../useAction";
import useResource from "../useResource";

export default function useAlerts() {
  const resource = useResource(ALERTS_RESOURCE);
  const alerts = resource.data?.alerts ?? [];
  const unreadIds = alerts.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const markAllAction = useAction(() => markAlertsRead(unreadIds));
  return {
    resource,
    alerts,
    unreadCount: unreadIds.length,
    openAlert,
    markAllRead: markAllAction.runAction,
  };
}
