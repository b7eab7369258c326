import { useTranslation } from "react-i18next";
import AlertSwitchRow from "../../components/settings/AlertSwitchRow";
import MenuGroup from "../../components/settings/MenuGroup";
import PushPermissionNotice from "../../components/settings/PushPermissionNotice";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useAlertPreferences from "../../hooks/settings/useAlertPreferences";

const TYPE_GROUPS = {
  tax: ["residency_limit", "checkup"],
  money: ["reconnect", "unexpected_charge"],
  advisor: ["advisor_message", "task"],
};

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const resource = useAlertPreferences();

  return (
    <Screen title={t("alerts.settingsTitle")} refreshable={resource}>
      <PushPermissionNotice />
      <ResourceView resource={resource}>
        {(preferences) =>
          Object.entries(TYPE_GROUPS).map(([group, types]) => (
            <MenuGroup key={group} title={t(`alerts.groups.${group}`)}>
              {types.map((type) => (
                <AlertSwitchRow key={type} type={type} isEnabled={preferences[type]} />
              ))}
            </MenuGroup>
          ))
        }
      </ResourceView>
      <Text variant="detail" isCentered>
        {t("alerts.deliveryNote")}
      </Text>
    </Screen>
  );
}
