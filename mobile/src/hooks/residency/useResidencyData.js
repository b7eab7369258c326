import { applyDayWrites } from "@bideworth/domain/residency";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { RESIDENCY_RESOURCE } from "../../services/residencyService";
import { useDayQueueStore } from "../../sync/dayQueue";
import { getToday } from "../../utils/dates";
import useResource from "../useResource";

/** Returns the residency resource. Its data includes `today` and the day edits that are still queued. */
export default function useResidencyData() {
  const { data: serverData, ...resource } = useResource(RESIDENCY_RESOURCE);
  const uploads = useDayQueueStore(useShallow((state) => state.items));
  const today = getToday();

  const data = useMemo(() => {
    if (!serverData) return undefined;
    const dayWrites = uploads.flatMap((upload) => upload.dayWrites);
    const { dayRecords } =
      dayWrites.length > 0
        ? applyDayWrites({ dayRecords: serverData.dayRecords, dayWrites, today })
        : serverData;
    return { ...serverData, dayRecords, today };
  }, [serverData, uploads, today]);

  return { ...resource, data };
}
