import { memo } from "react";
import { getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from "../../constants/layout";
import useThemeColors from "../../hooks/useThemeColors";
import { formatDate } from "../../utils/dates";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { getDayAppearance } from "./dayAppearance";

function DayCell({ day: { date, dayRecord, kind, isToday }, onSelectDate }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const appearance = getDayAppearance(kind, colors);
  const descriptions =
    kind === "planned" || kind === "unassigned"
      ? [t(`residency.legend.${kind}`)]
      : (dayRecord?.countryCodes.map(getCountryName) ?? []);

  return (
    <Touchable
      aria-label={[formatDate(date, "D MMMM"), ...descriptions].join(", ")}
      style={styles.target}
      onPress={() => onSelectDate(date)}
    >
      <View
        style={[
          styles.cell,
          appearance.style,
          isToday && { borderWidth: 1.5, borderColor: colors.text },
        ]}
      >
        <Text
          variant="rowTitle"
          color={appearance.textColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

export default memo(DayCell);

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, padding: 2 },
  cell: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 12 },
});
