import { useTranslation } from "react-i18next";
import { signOut } from "../../sync/sessionLifecycle";
import { SYNC_MODULES } from "../../sync/syncModules";
import useAction from "../useAction";

export default function useSignOut() {
  const { t } = useTranslation();
  const unsentItemCount = SYNC_MODULES.reduce(
    (sum, syncModule) => sum + (syncModule.countUnsentItems?.() ?? 0),
    0,
  );
  return {
    warningText:
      unsentItemCount > 0
        ? t("settings.signOut.unsent", { count: unsentItemCount })
        : t("settings.signOut.text"),
    signOutAction: useAction(signOut),
  };
}
