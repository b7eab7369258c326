import { saveProfileChanges } from "../../services/profileService";
import { refreshProfile } from "../../stores/sessionStore";
import useAction from "../useAction";
import useCurrentUser from "../useCurrentUser";

export default function useTourOffer() {
  const isTourOffered = !useCurrentUser()?.tourSeen;
  const closeAction = useAction(async () => {
    await saveProfileChanges({ tourSeen: true });
    await refreshProfile();
  });
  return { isTourOffered, closeTourOffer: closeAction.runAction };
}
