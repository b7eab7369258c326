import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { GAP } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";

const BLOCK_HEIGHTS = [116, 64, 180];
const PULSE_DURATION_MS = 700;

export default function Skeleton() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, pulseStyle]}
    >
      {BLOCK_HEIGHTS.map((height) => (
        <View key={height} style={[styles.block, { height, backgroundColor: colors.cardBorder }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP },
  block: { borderRadius: 16 },
});
