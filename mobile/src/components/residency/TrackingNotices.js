import { useTranslation } from "react-i18next";
import useTrackingStatus from "../../hooks/residency/useTrackingStatus";
import useDismissibleNotice from "../../hooks/useDismissibleNotice";
import Notice from "../ui/Notice";
import DayConflictNotice from "./DayConflictNotice";
import TrackingProblemNotice from "./TrackingProblemNotice";

function StatusNotice() {
  const { t } = useTranslation();
  const status = useTrackingStatus();
  const offerNotice = useDismissibleNotice("trackingOffer");
  const whileUsingNotice = useDismissibleNotice("trackingWhileUsing");

  if (status.problem === "while_using") {
    if (!whileUsingNotice.isVisible) return null;
    return <TrackingProblemNotice status={status} onDismiss={whileUsingNotice.dismissNotice} />;
  }
  if (status.problem) {
    // Dismissing accepts that tracking is off.
    const onDismiss = status.isOn ? undefined : status.disableTracking;
    return <TrackingProblemNotice status={status} onDismiss={onDismiss} />;
  }
  if (!status.isOffEverywhere || !offerNotice.isVisible) return null;
  return (
    <Notice
      icon="navigate"
      title={t("days.offer.title")}
      link={{ label: t("days.offer.link"), onPress: status.openSetup }}
      onDismiss={offerNotice.dismissNotice}
    />
  );
}

export default function TrackingNotices() {
  return (
    <>
      <StatusNotice />
      <DayConflictNotice />
    </>
  );
}
