import { useWindowDimensions } from "react-native";
import { COMPACT_FONT_SCALE } from "../constants/layout";

/** Returns true when the system's text size leaves no room for two texts side by side. */
export default function useIsLargeText() {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
