import { useTranslation } from "react-i18next";
import PhotoRangeOptions from "../../components/residency/PhotoRangeOptions";
import PhotoScanMessage from "../../components/residency/PhotoScanMessage";
import PhotoScanProgress from "../../components/residency/PhotoScanProgress";
import PhotoTripList from "../../components/residency/PhotoTripList";
import Button from "../../components/ui/Button";
import QuestionHeading from "../../components/ui/QuestionHeading";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import usePhotoImport from "../../hooks/residency/usePhotoImport";

export default function PhotoImportScreen({ navigation }) {
  const { t } = useTranslation();
  const photoImport = usePhotoImport();
  const { step, resource, scan, startScan, selectedDayCount, importAction, undoAction } =
    photoImport;

  const views = {
    range: {
      content: (
        <ResourceView resource={resource}>
          {() => (
            <PhotoRangeOptions
              ranges={photoImport.ranges}
              selectedYearCount={photoImport.yearCount}
              onSelect={photoImport.setYearCount}
            />
          )}
        </ResourceView>
      ),
      footer: (
        <Button label={t("days.photos.start")} disabled={!resource.data} onPress={startScan} />
      ),
    },
    progress: {
      content: <PhotoScanProgress percent={scan.progressPercent} />,
      footer: <Button label={t("common.cancel")} variant="outlined" onPress={scan.resetScan} />,
    },
    empty: {
      content: <PhotoScanMessage result={scan.result} />,
      footer: <Button label={t("common.retry")} variant="outlined" onPress={startScan} />,
    },
    preview: {
      content: (
        <PhotoTripList
          trips={photoImport.trips}
          excludedTripIds={photoImport.excludedTripIds}
          isAccessLimited={scan.result?.access === "limited"}
          onToggle={photoImport.toggleTrip}
        />
      ),
      footer: (
        <Button
          label={t("days.photos.add", { count: selectedDayCount })}
          disabled={selectedDayCount === 0}
          isLoading={importAction.isPending}
          onPress={importAction.runAction}
        />
      ),
    },
    done: {
      content: (
        <QuestionHeading
          icon="checkmark"
          tone="success"
          title={t("days.photos.added", { count: photoImport.importedDayCount })}
          text={t("days.photos.addedText")}
        />
      ),
      footer: (
        <>
          <Button label={t("common.done")} onPress={navigation.goBack} />
          <Button
            label={t("common.undo")}
            variant="text"
            isLoading={undoAction.isPending}
            onPress={undoAction.runAction}
          />
        </>
      ),
    },
  };

  return (
    <Screen
      title={t("days.photos.title")}
      backGuard={photoImport.backGuard}
      hasOwnScroll={step === "preview"}
      footer={views[step].footer}
    >
      {views[step].content}
    </Screen>
  );
}
