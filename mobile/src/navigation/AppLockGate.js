import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AuthLayout from "../components/auth/AuthLayout";
import WindowOverlay from "../components/auth/WindowOverlay";
import useAppLock from "../hooks/auth/useAppLock";
import LockScreen from "../screens/auth/LockScreen";

/** Hides children behind the lock. They stay mounted, so half-typed forms survive. */
export default function AppLockGate({ children }) {
  const { t } = useTranslation();
  const { isLocked, isCovered } = useAppLock();

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          {isLocked ? (
            <LockScreen />
          ) : (
            <AuthLayout title={t("common.appName")} text={t("auth.tagline")} />
          )}
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: "none" },
});
