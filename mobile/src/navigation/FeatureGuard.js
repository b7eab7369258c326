import useFeature from "../hooks/plans/useFeature";
import PlansScreen from "../screens/plans/PlansScreen";

/** Shows Plans in place of children until the member's plan includes feature. */
export default function FeatureGuard({ feature, children }) {
  return useFeature(feature) ? children : <PlansScreen route={{ params: { feature } }} />;
}
