import { StyleSheet, View } from "react-native";
import { Polyline, Svg } from "react-native-svg";
import useThemeColors from "../../hooks/useThemeColors";

const WIDTH = 100;
const HEIGHT = 40;
const STROKE_WIDTH = 2.5;

function getPoints(totals) {
  const minTotal = Math.min(...totals);
  const span = Math.max(...totals) - minTotal;
  const scaleToLength = (fraction, length) => STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH);
  return totals
    .map((total, index) => [
      scaleToLength(index / (totals.length - 1), WIDTH),
      scaleToLength(span === 0 ? 0.5 : 1 - (total - minTotal) / span, HEIGHT),
    ])
    .join(" ");
}

/** A decorative line of two or more totals, which takes the width that its neighbour leaves. */
export default function Sparkline({ history }) {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polyline
          points={getPoints(history.map(({ total }) => Number(total)))}
          fill="none"
          stroke={colors.onGradient}
          strokeWidth={STROKE_WIDTH}
          vectorEffect="non-scaling-stroke"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, maxWidth: WIDTH } });
