import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, GUTTER, MIN_TARGET_SIZE } from "../../constants/layout";
import IconButton from "./IconButton";
import Text from "./Text";

/** A tab's large title, or a stack screen's centred title with a back button. */
export default function Header({ title, subtitle, isTab, actions, onBack }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <View style={styles.buttons}>
          {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
        </View>
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTab ? "tabTitle" : "headerTitle"}
          isCentered={!isTab}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="detail"
            isCentered={!isTab}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6,
  },
  tabHeader: { paddingHorizontal: GUTTER },
  titles: { flex: 1 },
  buttons: { minWidth: MIN_TARGET_SIZE, flexDirection: "row", gap: 10 },
});
