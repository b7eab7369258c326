import { needsPlanReminder } from "@bideworth/domain/plans";
import { getNowMs } from "../../utils/dates";
import useDismissibleNotice from "../useDismissibleNotice";
import useSubscription from "./useSubscription";

/** Returns `{ subscription, dismissReminder }` while the plan needs attention, or null. */
export default function usePlanReminder() {
  const subscription = useSubscription();
  // The id names the period and status, so that a dismissal does not hide the next reminder.
  const { isVisible, dismissNotice } = useDismissibleNotice(
    `plan:${subscription?.status}:${subscription?.renewsAt}`,
  );
  if (!subscription || !isVisible || !needsPlanReminder(subscription, getNowMs())) return null;
  return { subscription, dismissReminder: dismissNotice };
}
