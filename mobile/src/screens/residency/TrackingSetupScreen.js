import { useTranslation } from "react-i18next";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ErrorText from "../../components/ui/ErrorText";
import Notice from "../../components/ui/Notice";
import QuestionHeading from "../../components/ui/QuestionHeading";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useTrackingSetup from "../../hooks/residency/useTrackingSetup";

const FACTS = [
  { id: "privacy", icon: "lock-closed", tone: "success" },
  { id: "flights", icon: "airplane", tone: "info" },
  { id: "always", icon: "time", tone: "secondary" },
];

export default function TrackingSetupScreen() {
  const { t } = useTranslation();
  const { isOnElsewhere, requestAction } = useTrackingSetup();

  return (
    <Screen
      title={t("days.settings.tracking")}
      footer={
        <>
          <ErrorText text={requestAction.errorText} isCentered />
          <Button
            label={t("common.continue")}
            isLoading={requestAction.isPending}
            onPress={requestAction.runAction}
          />
        </>
      }
    >
      <QuestionHeading icon="navigate" title={t("days.setup.title")} text={t("days.setup.text")} />
      {isOnElsewhere && <Notice icon="phone-portrait" title={t("days.setup.takesOver")} />}
      <Card isGroup>
        {FACTS.map(({ id, icon, tone }) => (
          <Row
            key={id}
            icon={icon}
            tone={tone}
            title={t(`days.setup.${id}.title`)}
            detail={t(`days.setup.${id}.text`)}
          />
        ))}
      </Card>
      <Text variant="detail" isCentered>
        {t("days.setup.dataCredit")}
      </Text>
    </Screen>
  );
}
