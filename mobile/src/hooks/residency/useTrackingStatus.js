import { useNavigation } from "@react-navigation/native";
import { TRACKING_RESOURCE } from "../../services/dayService";
import { useTrackingStore } from "../../stores/trackingStore";
import { disableTracking, isLocationGranted } from "../../sync/trackingControl";
import useAction from "../useAction";
import useResource from "../useResource";

/** Returns why days may be missed: a stopReason, a permission below "always", "service_off" or null. */
function getProblem({ tracking, permission, isServiceEnabled }) {
  if (!tracking.isEnabled) return tracking.stopReason;
  if (!isServiceEnabled) return "service_off";
  return permission === "always" ? null : permission;
}

export default function useTrackingStatus() {
  const navigation = useNavigation();
  const state = useTrackingStore();
  const { data } = useResource(TRACKING_RESOURCE);
  const disableAction = useAction(() => disableTracking());
  const { deviceId, isEnabled, observations } = state.tracking;

  return {
    isOn: isEnabled && isLocationGranted(state.permission),
    isOnElsewhere: !isEnabled && Boolean(data?.deviceId) && data.deviceId !== deviceId,
    isOffEverywhere: !isEnabled && data?.deviceId === null,
    problem: getProblem(state),
    lastObservedDate: observations.at(-1)?.date,
    openSetup: () => navigation.navigate("TrackingSetup"),
    disableTracking: disableAction.runAction,
  };
}
