import { useEffect, useRef, useState } from "react";
import { verifyPassword } from "../../services/securityService";
import { useAppLockStore } from "../../stores/appLockStore";
import { promptForBiometrics, unlockApp } from "../../sync/appLock";
import { getAdapters } from "../../utils/adapterRegistry";
import useDisclosure from "../useDisclosure";
import useCredentialForm from "./useCredentialForm";

async function unlockWithPassword({ password }) {
  await verifyPassword(password);
  unlockApp();
}

export default function useLockScreen() {
  const isActive = useAppLockStore((state) => state.isActive);
  const hasPromptedRef = useRef(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  async function unlockWithBiometrics() {
    if (!(await getAdapters().biometrics.isAvailable())) setIsPasswordShown(true);
    else if (await promptForBiometrics()) unlockApp();
  }

  // The prompt itself makes iOS inactive and then active, so it opens unasked only once.
  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlockWithBiometrics();
  }, [isActive]);

  return {
    unlockWithBiometrics,
    isPasswordShown,
    showPassword: () => setIsPasswordShown(true),
    passwordForm: useCredentialForm({ password: "" }, unlockWithPassword),
    signOutDisclosure: useDisclosure(),
  };
}
