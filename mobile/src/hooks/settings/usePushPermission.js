import { getAdapters } from "../../utils/adapterRegistry";
import useAction from "../useAction";
import useResource from "../useResource";

// As a resource, the permission is read again when the user returns from the system's settings.
const PERMISSION_RESOURCE = {
  name: "pushPermission",
  fetchData: () => getAdapters().push.getPermission(),
};

export default function usePushPermission() {
  const { push, browser } = getAdapters();
  return {
    permission: useResource(PERMISSION_RESOURCE).data,
    requestPermission: useAction(() => push.register()).runAction,
    openSystemSettings: useAction(() => browser.openSystemSettings()).runAction,
  };
}
