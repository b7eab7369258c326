import { useTranslation } from "react-i18next";
import MenuGroup from "../../components/settings/MenuGroup";
import MenuRow from "../../components/settings/MenuRow";
import Screen from "../../components/ui/Screen";
import SwitchRow from "../../components/ui/SwitchRow";
import useSecurity from "../../hooks/settings/useSecurity";

export default function SecurityScreen() {
  const { t } = useTranslation();
  const { user, isLockEnabled, changeLock, changeTwoStep } = useSecurity();

  return (
    <Screen title={t("security.title")}>
      <MenuGroup title={t("security.groups.phone")}>
        <SwitchRow
          icon="finger-print"
          tone="success"
          title={t("security.lock.switch")}
          detail={t("security.lock.detail")}
          isOn={isLockEnabled}
          onChange={changeLock}
        />
      </MenuGroup>
      <MenuGroup title={t("security.groups.signIn")}>
        <SwitchRow
          icon="shield-checkmark"
          title={t("security.twoStep.title")}
          detail={t("security.twoStep.detail")}
          isOn={user.twoStepOn}
          onChange={changeTwoStep}
        />
        {user.twoStepOn && (
          <MenuRow
            routeName="RenewRecoveryCodes"
            icon="grid"
            title={t("security.recoveryCodes.title")}
            value={t("security.recoveryCodes.remaining", { count: user.recoveryCodeCount })}
          />
        )}
        <MenuRow
          routeName="ChangePassword"
          icon="key"
          tone="warning"
          title={t("security.changePassword.title")}
        />
        <MenuRow
          routeName="ChangeEmail"
          icon="mail"
          tone="info"
          title={t("security.changeEmail.title")}
          detail={user.email}
        />
        <MenuRow
          routeName="Devices"
          icon="phone-portrait"
          tone="secondary"
          title={t("security.devices.title")}
        />
      </MenuGroup>
    </Screen>
  );
}
