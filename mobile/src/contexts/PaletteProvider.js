import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE } from "../constants/palettes";
import { usePreferencesStore } from "../stores/preferencesStore";
import { PaletteContext } from "./PaletteContext";

export default function PaletteProvider({ children }) {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}
