import { MAX_WAVEFORM_LEVEL } from "@bideworth/domain/advisor";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

/** Dims the bars after playedFraction. `color` is a palette token. */
export default function Waveform({ waveform, color, playedFraction = 1 }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.waveform}>
      {waveform.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (level / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT),
              backgroundColor: colors[color],
            },
            index / waveform.length >= playedFraction && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    overflow: "hidden",
  },
  bar: { width: 3, borderRadius: 2 },
  unplayed: { opacity: 0.4 },
});
