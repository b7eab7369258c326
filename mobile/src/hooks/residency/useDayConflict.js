import { findDayConflicts, planConflictResolution } from "@bideworth/domain/residency";
import { dismissDayConflict, TRACKING_RESOURCE } from "../../services/dayService";
import { enqueueDayWrites } from "../../sync/dayQueue";
import useAction from "../useAction";
import useResource from "../useResource";
import useResidencyData from "./useResidencyData";

/** Returns the newest manual day on which tracking saw another country, and the two answers to it. */
export default function useDayConflict() {
  const { dayRecords = [] } = useResidencyData().data ?? {};
  const { conflicts = [] } = useResource(TRACKING_RESOURCE).data ?? {};
  // dayRecords includes queued edits, which can resolve a conflict before the server knows.
  const conflict = conflicts.length > 0 ? findDayConflicts(dayRecords, conflicts).at(-1) : null;

  return {
    conflict,
    addAction: useAction(() => enqueueDayWrites([planConflictResolution(conflict)])),
    dismissAction: useAction(() => dismissDayConflict(conflict.date)),
  };
}
