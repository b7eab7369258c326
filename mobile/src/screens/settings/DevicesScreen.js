import { useTranslation } from "react-i18next";
import DeviceRow from "../../components/settings/DeviceRow";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useDevices from "../../hooks/settings/useDevices";

export default function DevicesScreen() {
  const { t } = useTranslation();
  const { resource, selectedSession, askToRevoke, confirmDisclosure, revokeAction } = useDevices();
  const getDeviceName = (session) => session.deviceName ?? t("security.devices.unnamed");
  const selectedName = selectedSession
    ? getDeviceName(selectedSession)
    : t("security.devices.others");

  return (
    <Screen title={t("security.devices.title")} refreshable={resource}>
      <ResourceView resource={resource}>
        {({ sessions }) => (
          <>
            <Card isGroup>
              {sessions.map((session) => (
                <DeviceRow
                  key={session.id}
                  session={session}
                  name={getDeviceName(session)}
                  onSignOut={() => askToRevoke(session)}
                />
              ))}
            </Card>
            {sessions.length > 1 && (
              <>
                <Text variant="detail" isCentered>
                  {t("security.devices.text")}
                </Text>
                <Button
                  variant="danger"
                  label={t("security.devices.signOutOthers")}
                  onPress={() => askToRevoke(null)}
                />
              </>
            )}
          </>
        )}
      </ResourceView>
      <ConfirmSheet
        disclosure={confirmDisclosure}
        title={t("security.devices.confirmTitle", { name: selectedName })}
        text={t("security.devices.confirmText")}
        confirmLabel={t("settings.signOut.confirm")}
        isDestructive
        isPending={revokeAction.isPending}
        onConfirm={revokeAction.runAction}
      />
    </Screen>
  );
}
