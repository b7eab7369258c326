import { changeProfile } from "../../stores/sessionStore";
import useAction from "../useAction";
import useCurrentUser from "../useCurrentUser";

export default function useTourOffer() {
  const isTourOffered = !useCurrentUser()?.tourSeen;
  const closeAction = useAction(() => changeProfile({ tourSeen: true }));
  return { isTourOffered, closeTourOffer: closeAction.runAction };
}
