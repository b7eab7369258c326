import { useTranslation } from "react-i18next";
import useAdvisorIntroduction from "../../hooks/advisor/useAdvisorIntroduction";
import useFeature from "../../hooks/plans/useFeature";
import LockedFeature from "../plans/LockedFeature";
import Card from "../ui/Card";
import StateMessage from "../ui/StateMessage";
import AdvisorAccessCard from "./AdvisorAccessCard";
import AdvisorInvites from "./AdvisorInvites";

export default function NoAdvisorSection({ invites }) {
  const { t } = useTranslation();
  const hasMessaging = useFeature("advisor");
  const { email, shareEmail } = useAdvisorIntroduction();
  return (
    <>
      <AdvisorInvites invites={invites} />
      {invites.length === 0 && (
        <Card>
          <StateMessage
            icon="briefcase"
            title={t("advisor.none.title")}
            text={t("advisor.none.text", { email })}
            button={{
              label: t("advisor.none.share"),
              icon: "share-outline",
              variant: "tinted",
              onPress: shareEmail,
            }}
          />
        </Card>
      )}
      {!hasMessaging && <LockedFeature feature="advisor" isCompact />}
      <AdvisorAccessCard />
    </>
  );
}
