import { useContext } from "react";
import { PaletteContext } from "../contexts/PaletteContext";

export default function useThemeColors() {
  return useContext(PaletteContext);
}
