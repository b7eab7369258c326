import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AdvisorInvites from "../advisor/AdvisorInvites";
import SyncDelayNotice from "../money/SyncDelayNotice";
import HomeNotice from "../settings/HomeNotice";
import Notice from "../ui/Notice";
import SectionTitle from "../ui/SectionTitle";
import AttentionList from "./AttentionList";
import TaxCheckupCard from "./TaxCheckupCard";

/** Everything on Home that needs the member. A partner's view has none of it. */
export default function AttentionSection({ home, partnerInvites }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <TaxCheckupCard taxCheckup={home.taxCheckup} />
      <HomeNotice />
      <AdvisorInvites invites={home.advisorInvites} />
      {partnerInvites.map(({ id, ownerName }) => (
        <Notice
          key={id}
          icon="people"
          title={t("sharing.invite.title", { name: ownerName })}
          link={{ label: t("home.viewInvite"), onPress: () => navigation.navigate("Sharing") }}
        />
      ))}
      {home.priorityActions.length > 0 && (
        <>
          <SectionTitle title={t("home.priorityActions")} />
          <AttentionList items={home.priorityActions} />
        </>
      )}
      {home.flaggedChargeCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={t("home.chargesToCheck", { count: home.flaggedChargeCount })}
          link={{
            label: t("home.reviewCharges"),
            onPress: () => navigation.navigate("Transactions", { isFlaggedOnly: true }),
          }}
        />
      )}
      {home.delayedConnections.map((connection) => (
        <SyncDelayNotice key={connection.id} connection={connection} />
      ))}
    </>
  );
}
