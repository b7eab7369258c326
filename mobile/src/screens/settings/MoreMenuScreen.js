import { useTranslation } from "react-i18next";
import AdvisorMenuRow from "../../components/advisor/AdvisorMenuRow";
import PlanMenuRow from "../../components/plans/PlanMenuRow";
import MenuGroup from "../../components/settings/MenuGroup";
import MenuRow from "../../components/settings/MenuRow";
import ProfileCard from "../../components/settings/ProfileCard";
import SignOutSheet from "../../components/settings/SignOutSheet";
import SharingMenuRow from "../../components/sharing/SharingMenuRow";
import Button from "../../components/ui/Button";
import CurrencyList from "../../components/ui/CurrencyList";
import Notice from "../../components/ui/Notice";
import OptionSheet from "../../components/ui/OptionSheet";
import PickerModal from "../../components/ui/PickerModal";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import VaultMenuRow from "../../components/vault/VaultMenuRow";
import useMoreMenu from "../../hooks/settings/useMoreMenu";

const APPEARANCES = ["system", "light", "dark"];

export default function MoreMenuScreen({ navigation }) {
  const { t } = useTranslation();
  const menu = useMoreMenu();
  const { user } = menu;
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    title: t(`settings.appearances.${value}`),
  }));

  return (
    <Screen title={t("common.tabs.More")}>
      <ProfileCard user={user} onPress={() => navigation.navigate("Profile")} />
      {!user.twoStepOn && (
        <Notice
          tone="warning"
          icon="lock-open"
          title={t("settings.twoStepReminder.title")}
          text={t("settings.twoStepReminder.text")}
          link={{
            label: t("settings.twoStepReminder.open"),
            onPress: () => navigation.navigate("TwoStepSetup"),
          }}
        />
      )}
      <MenuGroup title={t("settings.groups.people")}>
        <AdvisorMenuRow />
        <VaultMenuRow />
        <SharingMenuRow />
      </MenuGroup>
      <MenuGroup title={t("settings.groups.settings")}>
        <MenuRow
          routeName="Notifications"
          icon="notifications"
          tone="danger"
          title={t("settings.notifications")}
        />
        <MenuRow
          routeName="Security"
          icon="finger-print"
          tone="success"
          title={t("settings.security")}
        />
        <PlanMenuRow />
        <MenuRow
          routeName="YourData"
          icon="archive"
          tone="warning"
          title={t("settings.yourData")}
        />
        <MenuRow routeName="Help" icon="help-buoy" tone="info" title={t("settings.help")} />
      </MenuGroup>
      <MenuGroup title={t("settings.groups.display")}>
        <Row
          icon="cash"
          tone="success"
          title={t("settings.baseCurrency")}
          value={user.baseCurrency}
          onPress={menu.currencyDisclosure.onOpen}
        />
        <Row
          icon="contrast"
          tone="secondary"
          title={t("settings.appearance")}
          value={t(`settings.appearances.${menu.appearance}`)}
          onPress={menu.appearanceDisclosure.onOpen}
        />
      </MenuGroup>
      <Button
        variant="danger"
        label={t("settings.signOut.open")}
        onPress={menu.signOutDisclosure.onOpen}
      />

      <PickerModal
        disclosure={menu.currencyDisclosure}
        title={t("settings.baseCurrency")}
        list={CurrencyList}
        selectedValues={[user.baseCurrency]}
        onSelect={menu.changeBaseCurrency}
      />
      <OptionSheet
        disclosure={menu.appearanceDisclosure}
        title={t("settings.appearance")}
        options={appearanceOptions}
        value={menu.appearance}
        onChange={menu.changeAppearance}
      />
      <SignOutSheet disclosure={menu.signOutDisclosure} />
    </Screen>
  );
}
