import { includesFeature } from "@bideworth/domain/plans";
import useSubscription from "./useSubscription";

/** Returns false once the plan is known to lack feature. The server enforces it in any case. */
export default function useFeature(feature) {
  const subscription = useSubscription();
  return !subscription || includesFeature(subscription.activePlan, feature);
}
