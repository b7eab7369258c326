import { useWindowDimensions } from "react-native";
import useIsKeyboardVisible from "./useIsKeyboardVisible";

const MIN_FULL_SIZE_HEIGHT = 700;

/** Returns true on a short screen, with large text, and while the keyboard is open. */
export default function useIsCompactHeight() {
  const { height, fontScale } = useWindowDimensions();
  return useIsKeyboardVisible() || height / fontScale < MIN_FULL_SIZE_HEIGHT;
}
