import { useTranslation } from "react-i18next";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";

export default function AdvisorScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.Advisor")}>
      <StateMessage icon="chatbubbles" title={t("common.unavailable")} />
    </Screen>
  );
}
