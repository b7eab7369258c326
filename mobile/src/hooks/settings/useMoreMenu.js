import { saveProfileChanges } from "../../services/profileService";
import { savePreferences, usePreferencesStore } from "../../stores/preferencesStore";
import { refreshProfile } from "../../stores/sessionStore";
import { signOut } from "../../sync/sessionLifecycle";
import { SYNC_MODULES } from "../../sync/syncModules";
import useAction from "../useAction";
import useCurrentUser from "../useCurrentUser";
import useDisclosure from "../useDisclosure";

async function saveBaseCurrency(baseCurrency) {
  await saveProfileChanges({ baseCurrency });
  await refreshProfile();
}

export default function useMoreMenu() {
  return {
    user: useCurrentUser(),
    appearance: usePreferencesStore((state) => state.appearance),
    changeAppearance: (appearance) => savePreferences({ appearance }),
    changeBaseCurrency: useAction(saveBaseCurrency).runAction,
    unsentItemCount: SYNC_MODULES.reduce(
      (sum, syncModule) => sum + (syncModule.countUnsentItems?.() ?? 0),
      0,
    ),
    signOutAction: useAction(signOut),
    appearanceDisclosure: useDisclosure(),
    currencyDisclosure: useDisclosure(),
    signOutDisclosure: useDisclosure(),
  };
}
