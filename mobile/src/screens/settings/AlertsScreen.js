import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import AlertCard from "../../components/settings/AlertCard";
import IconButton from "../../components/ui/IconButton";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import ScrollContainer from "../../components/ui/ScrollContainer";
import SectionTitle from "../../components/ui/SectionTitle";
import StateMessage from "../../components/ui/StateMessage";
import useAlerts from "../../hooks/settings/useAlerts";

export default function AlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const { resource, alerts, unreadCount, openAlert, markAllRead } = useAlerts();

  function renderSummary() {
    if (alerts.length === 0) {
      return (
        <StateMessage
          icon="notifications"
          title={t("alerts.empty.title")}
          text={t("alerts.empty.text")}
        />
      );
    }
    if (unreadCount === 0) return <SectionTitle title={t("alerts.allRead")} />;
    return (
      <SectionTitle
        title={t("alerts.unreadCount", { unreadCount })}
        link={{ label: t("alerts.markAllRead"), onPress: markAllRead }}
      />
    );
  }

  return (
    <Screen
      title={t("alerts.title")}
      hasOwnScroll
      actions={
        <IconButton
          icon="options-outline"
          label={t("alerts.openSettings")}
          onPress={() => navigation.navigate("Notifications")}
        />
      }
    >
      <ScrollContainer
        component={FlatList}
        refreshable={resource}
        data={alerts}
        renderItem={({ item }) => <AlertCard alert={item} onOpen={openAlert} />}
        ListHeaderComponent={<ResourceView resource={resource}>{renderSummary}</ResourceView>}
      />
    </Screen>
  );
}
