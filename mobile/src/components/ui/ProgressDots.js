import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";

export default function ProgressDots({ activeIndex, dotCount }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const activeStyle = { width: 22, backgroundColor: colors.primary };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.stepProgress", { step: activeIndex + 1, stepCount: dotCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.primarySoft },
            index === activeIndex && activeStyle,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, paddingVertical: 4 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
