import { SUPPORT_RESOURCE } from "../services/authService";
import { getAdapters } from "../utils/adapterRegistry";
import useAction from "./useAction";
import useResource from "./useResource";

/** supportEmail is undefined until it has loaded. */
export default function useSupportContact() {
  const supportEmail = useResource(SUPPORT_RESOURCE).data?.email;
  const contactAction = useAction(() => getAdapters().browser.openUrl(`mailto:${supportEmail}`));
  return { supportEmail, contactSupport: contactAction.runAction };
}
