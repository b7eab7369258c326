import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/**
 * Calls onBack for Android's back button while isHandled() is true. The newest listener runs first,
 * so this subscribes only on mount, which keeps an open sheet ahead of its screen.
 */
export default function useHardwareBack(onBack, isHandled = () => true) {
  const handleBackPress = useEffectEvent(() => {
    if (!isHandled()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
