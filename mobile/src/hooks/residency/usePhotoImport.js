import {
  getPhotoImportRange,
  groupPhotoTrips,
  PHOTO_IMPORT_YEAR_COUNTS,
  planPhotoImport,
} from "@bideworth/domain/photoImport";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { importPhotoDays, undoPhotoImport } from "../../sync/photoImport";
import { getToday } from "../../utils/dates";
import { toggleItem } from "../../utils/lists";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import usePhotoScan from "./usePhotoScan";
import useResidencyData from "./useResidencyData";

const DEFAULT_YEAR_COUNT = 2;

function getStep({ progressPercent, result }, importedDayCount) {
  if (importedDayCount > 0) return "done";
  if (progressPercent !== null) return "progress";
  if (!result) return "range";
  return result.days.length > 0 ? "preview" : "empty";
}

export default function usePhotoImport() {
  const { t } = useTranslation();
  const resource = useResidencyData();
  const scan = usePhotoScan();
  const [yearCount, setYearCount] = useState(DEFAULT_YEAR_COUNT);
  const [excludedTripIds, setExcludedTripIds] = useState([]);
  const [importedDayCount, setImportedDayCount] = useState(0);

  const today = getToday();
  const dayRecords = resource.data?.dayRecords;
  const days = scan.result?.days;
  const step = getStep(scan, importedDayCount);
  const trips = useMemo(() => groupPhotoTrips(days ?? []), [days]);
  const plan = useMemo(() => {
    const excludedTrips = trips.filter((trip) => excludedTripIds.includes(trip.id));
    return planPhotoImport({ days: days ?? [], excludedTrips, dayRecords: dayRecords ?? [] });
  }, [days, trips, excludedTripIds, dayRecords]);

  const importAction = useAction(async () => {
    await importPhotoDays(plan);
    setImportedDayCount(plan.dayWrites.length);
  });
  const undoAction = useAction(async () => {
    await undoPhotoImport();
    setImportedDayCount(0);
    showSuccessToast(t("days.photos.undone"));
  });

  return {
    step,
    resource,
    ranges: PHOTO_IMPORT_YEAR_COUNTS.map((count) => ({
      ...getPhotoImportRange(count, today),
      yearCount: count,
    })),
    yearCount,
    setYearCount,
    scan,
    startScan() {
      scan.startScan({ ...getPhotoImportRange(yearCount, today), dayRecords });
    },
    trips,
    excludedTripIds,
    toggleTrip: (tripId) => setExcludedTripIds(toggleItem(excludedTripIds, tripId)),
    selectedDayCount: plan.dayWrites.length,
    importedDayCount,
    importAction,
    undoAction,
    backGuard: useBackGuard({
      onStepBack: step === "range" || step === "done" ? undefined : scan.resetScan,
    }),
  };
}
