import { signOut } from "../../sync/sessionLifecycle";
import { SYNC_MODULES } from "../../sync/syncModules";
import useAction from "../useAction";

export default function useSignOut() {
  return {
    unsentItemCount: SYNC_MODULES.reduce(
      (sum, syncModule) => sum + (syncModule.countUnsentItems?.() ?? 0),
      0,
    ),
    signOutAction: useAction(signOut),
  };
}
