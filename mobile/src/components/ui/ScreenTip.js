import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TIP_KEY_PREFIX } from "../../constants/tips";
import useDismissibleNotice from "../../hooks/useDismissibleNotice";
import useIsKeyboardVisible from "../../hooks/useIsKeyboardVisible";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";

/** The tip that the locale holds for `name`, or for the current route, until it is dismissed. */
export default function ScreenTip({ name, style }) {
  const { t, i18n } = useTranslation();
  const colors = useThemeColors();
  const route = useRoute();
  const isKeyboardVisible = useIsKeyboardVisible();
  const tipKey = TIP_KEY_PREFIX + (name ?? route.name);
  const { isVisible, dismissNotice } = useDismissibleNotice(tipKey);
  if (!isVisible || isKeyboardVisible || !i18n.exists(tipKey)) return null;

  return (
    <View style={[styles.tip, { borderColor: colors.primarySoft }, style]}>
      <Icon name="bulb-outline" size={18} color="primary" />
      <Text variant="detail" style={styles.text}>
        {t(tipKey)}
      </Text>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t("help.dismissTip")}
        onPress={dismissNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  text: { flex: 1, paddingLeft: 8, paddingVertical: 6 },
});
