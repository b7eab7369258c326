import { addMonths } from "@bideworth/domain/calendar";
import { MAX_YEARS_AHEAD, planSchengenStay, summarizeSchengen } from "@bideworth/domain/residency";
import { useMemo, useState } from "react";
import useResidencyData from "./useResidencyData";

function buildCalculator(residency, entryDate) {
  return {
    summary: summarizeSchengen(residency),
    stay: planSchengenStay({ ...residency, entryDate }),
    entryDate,
    minDate: residency.today,
    maxDate: addMonths(residency.today, 12 * MAX_YEARS_AHEAD),
  };
}

export default function useSchengen() {
  const { data: residency, ...resource } = useResidencyData();
  const [entryDate, setEntryDate] = useState(null);
  const data = useMemo(
    () => residency && buildCalculator(residency, entryDate ?? residency.today),
    [residency, entryDate],
  );
  return { resource: { ...resource, data }, setEntryDate };
}
