import Ionicons from "@expo/vector-icons/Ionicons";
import useThemeColors from "../../hooks/useThemeColors";

/** A decorative Ionicon. `color` is a palette token. */
export default function Icon({ name, size = 20, color = "text" }) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
