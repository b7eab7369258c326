import { addDays, getYear } from "@bideworth/domain/calendar";
import {
  countEmptyDates,
  listUnassignedDates,
  MAX_YEARS_AHEAD,
  MAX_YEARS_BACK,
  summarizeCountries,
} from "@bideworth/domain/residency";
import { useMemo, useState } from "react";
import { getToday } from "../../utils/dates";
import useDismissibleNotice from "../useDismissibleNotice";
import useResidencyData from "./useResidencyData";

function buildOverview(residency, year) {
  const { dayRecords, trackingStartDate, today } = residency;
  return {
    summaries: summarizeCountries({ ...residency, year }),
    unassignedDayCount: listUnassignedDates(residency).length,
    earlierEmptyDayCount: countEmptyDates({
      dayRecords,
      firstDate: `${getYear(today)}-01-01`,
      lastDate: addDays(trackingStartDate, -1),
    }),
  };
}

export default function useResidencyOverview() {
  const resource = useResidencyData();
  const currentYear = getYear(getToday());
  const [year, setYear] = useState(currentYear);
  const overview = useMemo(
    () => resource.data && buildOverview(resource.data, year),
    [resource.data, year],
  );

  return {
    resource: { ...resource, data: overview },
    year,
    setYear,
    hasPreviousYear: year > currentYear - MAX_YEARS_BACK,
    hasNextYear: year < currentYear + MAX_YEARS_AHEAD,
    earlierDaysNotice: useDismissibleNotice("earlierDays"),
  };
}
