import { SUBSCRIPTION_RESOURCE } from "../../services/planService";
import useResource from "../useResource";

/** Returns the member's subscription, or undefined until it has loaded. */
export default function useSubscription() {
  return useResource(SUBSCRIPTION_RESOURCE).data;
}
