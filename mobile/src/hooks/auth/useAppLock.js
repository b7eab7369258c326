import { useEffect } from "react";
import { useAppLockStore } from "../../stores/appLockStore";
import { useSessionStore } from "../../stores/sessionStore";
import { getAdapters } from "../../utils/adapterRegistry";

/** isCovered is true while the app is locked, and whenever an app with the lock on is not in front. */
export default function useAppLock() {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const { isEnabled, isLocked, isActive } = useAppLockStore();
  const isProtected = isSignedIn && isEnabled;

  useEffect(() => {
    if (!isProtected) return;
    const { device } = getAdapters();
    device.setAppSwitcherProtection(true);
    return () => {
      device.setAppSwitcherProtection(false);
    };
  }, [isProtected]);

  return { isLocked, isCovered: isProtected && (isLocked || !isActive) };
}
