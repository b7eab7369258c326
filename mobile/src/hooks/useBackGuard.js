import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import useDisclosure from "./useDisclosure";
import useHardwareBack from "./useHardwareBack";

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

  useHardwareBack(onGuardedBack, () => isGuarded && navigation.isFocused());

  return { discardDisclosure, onBack: isGuarded ? onGuardedBack : undefined };
}
