import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useAlerts from "../../hooks/settings/useAlerts";
import useThemeColors from "../../hooks/useThemeColors";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";

const MAX_SHOWN_COUNT = 9;

export default function AlertBell() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { unreadCount } = useAlerts();

  return (
    <IconButton
      isOutlined
      icon="notifications-outline"
      label={unreadCount > 0 ? t("alerts.unreadBell", { unreadCount }) : t("alerts.title")}
      onPress={() => navigation.navigate("Alerts")}
    >
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="caption" color="onPrimary" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 4,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
});
