import { addDays, getYear } from "@bideworth/domain/calendar";
import {
  countEmptyDates,
  isWarningStatus,
  listUnassignedDates,
  MAX_YEARS_AHEAD,
  MAX_YEARS_BACK,
  summarizeCountries,
  summarizeSchengen,
} from "@bideworth/domain/residency";
import { useMemo, useState } from "react";
import { getToday } from "../../utils/dates";
import useDismissibleNotice from "../useDismissibleNotice";
import useResidencyData from "./useResidencyData";

function needsUkTies({ countryCode, isTarget, rule }) {
  return countryCode === "GB" && !isTarget && !rule.ukStatus;
}

function moveWarningsFirst(summaries) {
  return [
    ...summaries.filter(({ status }) => isWarningStatus(status)),
    ...summaries.filter(({ status }) => !isWarningStatus(status)),
  ];
}

function buildOverview(residency, year) {
  const { dayRecords, trackingStartDate, today } = residency;
  const summaries = moveWarningsFirst(summarizeCountries({ ...residency, year }));
  return {
    summaries,
    unansweredUkRule: summaries.find(needsUkTies)?.rule,
    schengenSummary: residency.isSchengenShown ? summarizeSchengen({ ...residency, year }) : null,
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
    shiftYear: (yearCount) => setYear(year + yearCount),
    hasPreviousYear: year > currentYear - MAX_YEARS_BACK,
    hasNextYear: year < currentYear + MAX_YEARS_AHEAD,
    earlierDaysNotice: useDismissibleNotice("earlierDays"),
    ukTiesNotice: useDismissibleNotice(`ukTies:${overview?.unansweredUkRule?.firstDate}`),
  };
}
