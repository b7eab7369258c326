import { AppError } from "@bideworth/domain/errors";
import { useNavigation } from "@react-navigation/native";
import { useAppLockStore } from "../../stores/appLockStore";
import { promptForBiometrics, saveLockSetting } from "../../sync/appLock";
import { getAdapters } from "../../utils/adapterRegistry";
import useAction from "../useAction";
import useCurrentUser from "../useCurrentUser";

/** The lock goes on only after one successful prompt, which proves that the user can open it. */
async function enableLock() {
  if (!(await getAdapters().biometrics.isAvailable())) {
    throw new AppError("biometrics_unavailable", "No face or fingerprint is enrolled");
  }
  if (await promptForBiometrics()) await saveLockSetting(true);
}

export default function useSecurity() {
  const navigation = useNavigation();
  const enableLockAction = useAction(enableLock);

  return {
    user: useCurrentUser(),
    isLockEnabled: useAppLockStore((state) => state.isEnabled),
    changeLock: (isOn) =>
      isOn ? enableLockAction.runAction() : navigation.navigate("DisableLock"),
    changeTwoStep: (isOn) => navigation.navigate(isOn ? "TwoStepSetup" : "DisableTwoStep"),
  };
}
