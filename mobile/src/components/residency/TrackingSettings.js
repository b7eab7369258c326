import { useTranslation } from "react-i18next";
import useTrackingSettings from "../../hooks/residency/useTrackingSettings";
import { formatShortDate, getLocalDate } from "../../utils/dates";
import Card from "../ui/Card";
import ConfirmSheet from "../ui/ConfirmSheet";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";
import SwitchRow from "../ui/SwitchRow";
import TrackingProblemNotice from "./TrackingProblemNotice";

function getTrackingDetail(t, { status, lastRecordedDate }) {
  if (status.isOnElsewhere) return t("days.settings.onElsewhere");
  if (lastRecordedDate) {
    return t("days.settings.lastRecorded", { date: formatShortDate(lastRecordedDate) });
  }
  return t(status.isOn ? "days.settings.nothingRecorded" : "days.settings.trackingDetail");
}

export default function TrackingSettings() {
  const { t } = useTranslation();
  const settings = useTrackingSettings();
  const { status, lastImport, undoAction, undoDisclosure } = settings;

  return (
    <>
      <SectionTitle title={t("days.settings.title")} />
      <Card isGroup>
        <SwitchRow
          icon="navigate"
          tone="info"
          title={t("days.settings.tracking")}
          detail={getTrackingDetail(t, settings)}
          isOn={status.isOn}
          onChange={(isOn) => (isOn ? status.openSetup() : status.disableTracking())}
        />
        <Row
          icon="images"
          tone="secondary"
          title={t("days.photos.title")}
          detail={t("days.settings.photosDetail")}
          onPress={settings.openPhotoImport}
        />
        {lastImport && (
          <Row
            icon="arrow-undo"
            title={t("days.settings.undoImport")}
            detail={t("days.settings.lastImport", {
              count: lastImport.dayCount,
              date: formatShortDate(getLocalDate(lastImport.importedAtMs)),
            })}
            onPress={undoDisclosure.onOpen}
          />
        )}
      </Card>
      {status.problem && <TrackingProblemNotice status={status} />}
      <ConfirmSheet
        disclosure={undoDisclosure}
        title={t("days.settings.undoQuestion")}
        text={t("days.settings.undoText")}
        confirmLabel={t("days.settings.undoConfirm")}
        isDestructive
        isPending={undoAction.isPending}
        onConfirm={undoAction.runAction}
      />
    </>
  );
}
