import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useTourOffer from "../../hooks/settings/useTourOffer";
import useDismissibleNotice from "../../hooks/useDismissibleNotice";
import Notice from "../ui/Notice";
import PushPermissionNotice from "./PushPermissionNotice";

/** At most one inline card: the tour, then the notification permission. */
export default function HomeNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTourOffered, closeTourOffer } = useTourOffer();
  const pushNotice = useDismissibleNotice("pushPermission");

  function startTour() {
    navigation.navigate("Tour");
    closeTourOffer();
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
