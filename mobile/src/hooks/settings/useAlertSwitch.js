import { useState } from "react";
import { ALERT_PREFERENCES_RESOURCE } from "../../services/alertService";
import { updateCachedData } from "../../stores/responseCacheStore";
import { getAdapters } from "../../utils/adapterRegistry";
import useAction from "../useAction";

/** The switch moves at once, and moves back if saving fails. */
export default function useAlertSwitch({ type, isEnabled }) {
  const saveAction = useAction(async (enabled) => {
    const change = { [type]: enabled };
    await getAdapters().push.setPrefs(change);
    await updateCachedData(ALERT_PREFERENCES_RESOURCE, {}, (saved) => ({ ...saved, ...change }));
  });
  const [requestedValue, setRequestedValue] = useState(isEnabled);

  function changeSwitch(enabled) {
    if (saveAction.isPending) return;
    setRequestedValue(enabled);
    saveAction.runAction(enabled);
  }

  return { isOn: saveAction.isPending ? requestedValue : isEnabled, onChange: changeSwitch };
}
