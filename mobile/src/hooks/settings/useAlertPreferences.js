import { ALERT_PREFERENCES_RESOURCE } from "../../services/alertService";
import useResource from "../useResource";

export default function useAlertPreferences() {
  return useResource(ALERT_PREFERENCES_RESOURCE);
}
