import { useTranslation } from "react-i18next";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import CurrencyList from "../../components/ui/CurrencyList";
import OptionSheet from "../../components/ui/OptionSheet";
import PickerModal from "../../components/ui/PickerModal";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import useMoreMenu from "../../hooks/settings/useMoreMenu";

const APPEARANCES = ["system", "light", "dark"];

export default function MoreMenuScreen() {
  const { t } = useTranslation();
  const menu = useMoreMenu();
  const { user, unsentItemCount } = menu;
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    title: t(`settings.appearances.${value}`),
  }));

  return (
    <Screen title={t("common.tabs.More")}>
      <Card isGroup>
        <Row
          icon="person"
          title={user.displayName ?? t("settings.yourAccount")}
          detail={user.email}
        />
      </Card>
      <Card isGroup>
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
      </Card>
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
      <ConfirmSheet
        disclosure={menu.signOutDisclosure}
        title={t("settings.signOut.title")}
        text={
          unsentItemCount > 0
            ? t("settings.signOut.unsent", { count: unsentItemCount })
            : t("settings.signOut.text")
        }
        confirmLabel={t("settings.signOut.confirm")}
        isDestructive
        isPending={menu.signOutAction.isPending}
        onConfirm={menu.signOutAction.runAction}
      />
    </Screen>
  );
}
