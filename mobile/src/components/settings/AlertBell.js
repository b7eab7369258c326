import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import useAlerts from "../../hooks/settings/useAlerts";
import CountBadge from "../ui/CountBadge";
import IconButton from "../ui/IconButton";

export default function AlertBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useAlerts();

  return (
    <IconButton
      isOutlined
      icon="notifications-outline"
      label={unreadCount > 0 ? t("alerts.unreadBell", { unreadCount }) : t("alerts.title")}
      onPress={() => navigation.navigate("Alerts")}
    >
      {unreadCount > 0 && <CountBadge count={unreadCount} style={styles.badge} />}
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { top: -3, right: -3 } });
