import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, Path, Pattern, Rect, Svg } from "react-native-svg";
import useThemeColors from "../../hooks/useThemeColors";

const BAR_HEIGHT = 8;
const COLOR_TOKENS_BY_STATUS = {
  within: "accent",
  near: "warningBar",
  over: "danger",
  target: "success",
};

/** Days against a limit. Planned days are hatched. */
export default function LimitBar({ dayCount, plannedDayCount = 0, maxDays, status }) {
  const colors = useThemeColors();
  const patternId = `hatch${useId().replace(/\W/g, "")}`;
  const color = colors[COLOR_TOKENS_BY_STATUS[status]];
  const getWidth = (count) => (count >= maxDays ? "100%" : `${(count / maxDays) * 100}%`);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.cardBorder }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <Pattern id={patternId} width={6} height={BAR_HEIGHT} patternUnits="userSpaceOnUse">
            <Path d="M0 8L6 0" stroke={color} strokeWidth={1.6} />
          </Pattern>
        </Defs>
        <Rect
          width={getWidth(dayCount + plannedDayCount)}
          height={BAR_HEIGHT}
          fill={`url(#${patternId})`}
        />
        <Rect width={getWidth(dayCount)} height={BAR_HEIGHT} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: BAR_HEIGHT / 2, overflow: "hidden" } });
