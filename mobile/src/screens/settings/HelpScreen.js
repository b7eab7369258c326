import { useTranslation } from "react-i18next";
import HelpAnswer from "../../components/settings/HelpAnswer";
import MenuGroup from "../../components/settings/MenuGroup";
import SupportRow from "../../components/settings/SupportRow";
import Card from "../../components/ui/Card";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import useHelp from "../../hooks/settings/useHelp";

export default function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const { topics, restoreTips } = useHelp();

  return (
    <Screen title={t("help.title")}>
      <Card isGroup>
        <Row
          icon="compass"
          tone="secondary"
          title={t("help.replayTour")}
          onPress={() => navigation.navigate("Tour")}
        />
        <Row
          icon="bulb"
          tone="warning"
          title={t("help.restoreTips")}
          hasChevron={false}
          onPress={restoreTips}
        />
        <SupportRow title={t("help.contactSupport")} />
      </Card>
      {topics.map(({ title, answers }) => (
        <MenuGroup key={title} title={title}>
          {answers.map(({ question, answer }) => (
            <HelpAnswer key={question} question={question} answer={answer} />
          ))}
        </MenuGroup>
      ))}
    </Screen>
  );
}
