import { savePreferences, usePreferencesStore } from "../../stores/preferencesStore";
import { changeProfile } from "../../stores/sessionStore";
import useAction from "../useAction";
import useCurrentUser from "../useCurrentUser";
import useDisclosure from "../useDisclosure";

export default function useMoreMenu() {
  return {
    user: useCurrentUser(),
    appearance: usePreferencesStore((state) => state.appearance),
    changeAppearance: (appearance) => savePreferences({ appearance }),
    changeBaseCurrency: useAction((baseCurrency) => changeProfile({ baseCurrency })).runAction,
    appearanceDisclosure: useDisclosure(),
    currencyDisclosure: useDisclosure(),
    signOutDisclosure: useDisclosure(),
  };
}
