import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import usePlanReminder from "../../hooks/plans/usePlanReminder";
import useTourOffer from "../../hooks/settings/useTourOffer";
import useDismissibleNotice from "../../hooks/useDismissibleNotice";
import SubscriptionNotice from "../plans/SubscriptionNotice";
import Notice from "../ui/Notice";
import PushPermissionNotice from "./PushPermissionNotice";

/** At most one inline card: the plan's state, then the tour, then the notification permission. */
export default function HomeNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planReminder = usePlanReminder();
  const { isTourOffered, closeTourOffer } = useTourOffer();
  const pushNotice = useDismissibleNotice("pushPermission");

  function startTour() {
    navigation.navigate("Tour");
    closeTourOffer();
  }

  if (planReminder) {
    return (
      <SubscriptionNotice
        subscription={planReminder.subscription}
        links={[{ label: t("plans.seePlans"), onPress: () => navigation.navigate("Plans") }]}
        onDismiss={planReminder.dismissReminder}
      />
    );
  }
  if (isTourOffered) {
    return (
      <Notice
        tone="secondary"
        icon="compass"
        title={t("help.tour.offer")}
        link={{ label: t("help.tour.start"), onPress: startTour }}
        onDismiss={closeTourOffer}
      />
    );
  }
  return pushNotice.isVisible && <PushPermissionNotice onDismiss={pushNotice.dismissNotice} />;
}
