import { useTranslation } from "react-i18next";
import AdvisorAccessCard from "../../components/advisor/AdvisorAccessCard";
import AdvisorIdentity from "../../components/advisor/AdvisorIdentity";
import NoAdvisorSection from "../../components/advisor/NoAdvisorSection";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useAdvisorProfile from "../../hooks/advisor/useAdvisorProfile";
import { formatDate, getLocalDate } from "../../utils/dates";

export default function AdvisorProfileScreen() {
  const { t } = useTranslation();
  const { resource, activeLink, endDisclosure, endAction, openThread } = useAdvisorProfile();

  function renderProfile({ advisor, acceptedAt }) {
    return (
      <>
        <Card>
          <AdvisorIdentity advisor={advisor} />
          <Text variant="detail">
            {t("advisor.profile.since", { date: formatDate(getLocalDate(acceptedAt)) })}
          </Text>
          <Button icon="chatbubbles" label={t("advisor.profile.openThread")} onPress={openThread} />
        </Card>
        <AdvisorAccessCard />
        <Button variant="danger" label={t("advisor.end.open")} onPress={endDisclosure.onOpen} />
        <ConfirmSheet
          disclosure={endDisclosure}
          title={t("advisor.end.title", { name: advisor.displayName })}
          text={t("advisor.end.text")}
          confirmLabel={t("advisor.end.confirm")}
          isDestructive
          isPending={endAction.isPending}
          onConfirm={endAction.runAction}
        />
      </>
    );
  }

  return (
    <Screen
      title={t("advisor.profile.title")}
      tipName={activeLink ? "AdvisorProfile" : "NoAdvisor"}
      refreshable={resource}
    >
      <ResourceView resource={resource}>
        {({ invites }) =>
          activeLink ? renderProfile(activeLink) : <NoAdvisorSection invites={invites} />
        }
      </ResourceView>
    </Screen>
  );
}
