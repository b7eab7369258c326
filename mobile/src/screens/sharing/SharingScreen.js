import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import GivenShareRow from "../../components/sharing/GivenShareRow";
import ReceivedShareRow from "../../components/sharing/ReceivedShareRow";
import ShareInviteCard from "../../components/sharing/ShareInviteCard";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import StateMessage from "../../components/ui/StateMessage";
import Text from "../../components/ui/Text";
import useShares from "../../hooks/sharing/useShares";

export default function SharingScreen({ navigation }) {
  const { t } = useTranslation();
  const { resource, invites, givenShares, partnerShares } = useShares();
  const groups = [
    { titleKey: "sharing.given", shares: givenShares, ShareRow: GivenShareRow },
    { titleKey: "sharing.received", shares: partnerShares, ShareRow: ReceivedShareRow },
  ].filter(({ shares }) => shares.length > 0);

  return (
    <Screen
      title={t("sharing.title")}
      refreshable={resource}
      footer={
        <Button
          icon="person-add"
          label={t("sharing.form.inviteTitle")}
          onPress={() => navigation.navigate("ShareForm")}
        />
      }
    >
      <ResourceView resource={resource}>
        {() => (
          <>
            {invites.map((share) => (
              <ShareInviteCard key={share.id} share={share} />
            ))}
            {groups.map(({ titleKey, shares, ShareRow }) => (
              <Fragment key={titleKey}>
                <SectionTitle title={t(titleKey)} />
                <Card isGroup>
                  {shares.map((share) => (
                    <ShareRow key={share.id} share={share} />
                  ))}
                </Card>
              </Fragment>
            ))}
            {groups.length + invites.length === 0 && (
              <StateMessage
                icon="people"
                title={t("sharing.empty.title")}
                text={t("sharing.empty.text")}
              />
            )}
            <Text variant="detail">{t("sharing.privacy")}</Text>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
