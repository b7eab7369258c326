import { useTranslation } from "react-i18next";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";

export default function AssistantScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.Assistant")}>
      <StateMessage icon="sparkles" title={t("common.unavailable")} />
    </Screen>
  );
}
