import { useTranslation } from "react-i18next";
import AttentionList from "../../components/home/AttentionList";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import StateMessage from "../../components/ui/StateMessage";
import Text from "../../components/ui/Text";
import useTaxCheckup from "../../hooks/home/useTaxCheckup";

export default function TaxCheckupScreen() {
  const { t } = useTranslation();
  const { resource } = useTaxCheckup();

  return (
    <Screen title={t("home.checkup.title")} refreshable={resource}>
      <ResourceView resource={resource}>
        {({ taxCheckup: { issues, issueCount } }) =>
          issueCount === 0 ? (
            <StateMessage
              icon="shield-checkmark"
              tone="success"
              title={t("home.checkup.clear")}
              text={t("home.checkup.explanation")}
            />
          ) : (
            <>
              <SectionTitle title={t("home.checkup.issues", { count: issueCount })} />
              <AttentionList items={issues} />
              <Text variant="detail">{t("home.checkup.explanation")}</Text>
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
