import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler } from "react-native";
import useDisclosure from "./useDisclosure";

/**
 * Handles Back on a form. It calls onStepBack when there is one, asks before discarding when
 * isDirty, and otherwise leaves. Pass the result as Screen's `backGuard` prop.
 */
export default function useBackGuard({ isDirty, onStepBack }) {
  const navigation = useNavigation();
  const discardDisclosure = useDisclosure();
  const isGuarded = Boolean(onStepBack) || (isDirty && navigation.canGoBack());
  const onGuardedBack = onStepBack ?? discardDisclosure.onOpen;

  useEffect(() => navigation.setOptions({ gestureEnabled: !isGuarded }), [navigation, isGuarded]);

  useFocusEffect(() => {
    if (!isGuarded) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onGuardedBack();
      return true;
    });
    return () => subscription.remove();
  });

  return { discardDisclosure, onBack: isGuarded ? onGuardedBack : undefined };
}
