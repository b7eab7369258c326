import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, MIN_BOTTOM_MARGIN, TAB_BAR_HEIGHT } from "../constants/layout";
import useIsKeyboardVisible from "./useIsKeyboardVisible";

/** Returns whether the screen is a tab, and the space that clears the tab bar and home indicator. */
export default function useScreenLayout() {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const obstructedHeight =
    Math.max(insets.bottom, MIN_BOTTOM_MARGIN) + (isTab ? TAB_BAR_HEIGHT + GAP : 0);
  return {
    isTab,
    topInset: insets.top,
    bottomClearance: isKeyboardVisible ? GAP : obstructedHeight,
  };
}
