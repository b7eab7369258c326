import { useTranslation } from "react-i18next";
import MenuRow from "../../components/settings/MenuRow";
import Card from "../../components/ui/Card";
import ErrorText from "../../components/ui/ErrorText";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import useDataExport from "../../hooks/settings/useDataExport";

export default function YourDataScreen() {
  const { t } = useTranslation();
  const exportAction = useDataExport();

  return (
    <Screen title={t("settings.yourData")}>
      <Card>
        <StateMessage
          icon="archive"
          title={t("settings.export.title")}
          text={t("settings.export.text")}
          button={{
            icon: "download-outline",
            label: t("settings.export.start"),
            isLoading: exportAction.isPending,
            onPress: exportAction.runAction,
          }}
        >
          <ErrorText text={exportAction.errorText} isCentered />
        </StateMessage>
      </Card>
      <Card isGroup>
        <MenuRow
          routeName="DeleteAccount"
          icon="trash"
          tone="danger"
          title={t("settings.deleteAccount.title")}
          detail={t("settings.deleteAccount.summary")}
        />
      </Card>
    </Screen>
  );
}
