import { getYear } from "@bideworth/domain/calendar";
import {
  getYearPeriod,
  isWarningStatus,
  listEmptyDates,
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

/** Returns the empty dates of `year` from before the member joined. */
function listEarlierEmptyDates({ dayRecords, trackingStartDate }, year) {
  return listEmptyDates({ dayRecords, ...getYearPeriod("01-01", year) }).filter(
    (date) => date < trackingStartDate,
  );
}

function buildOverview(residency, year) {
  const summaries = moveWarningsFirst(summarizeCountries({ ...residency, year }));
  return {
    summaries,
    unansweredUkRule: summaries.find(needsUkTies)?.rule,
    schengenSummary: residency.isSchengenShown ? summarizeSchengen({ ...residency, year }) : null,
    unassignedDayCount: listUnassignedDates(residency).length,
    earlierEmptyDates: listEarlierEmptyDates(residency, year),
    isNewYear: residency.today.startsWith(`${year}-01`),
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
    visibleDate: year === currentYear ? getToday() : `${year}-01-01`,
    shiftYear: (yearCount) => setYear(year + yearCount),
    hasPreviousYear: year > currentYear - MAX_YEARS_BACK,
    hasNextYear: year < currentYear + MAX_YEARS_AHEAD,
    earlierDaysNotice: useDismissibleNotice(`earlierDays:${year}`),
    newYearNotice: useDismissibleNotice(`newYear:${year}`),
    ukTiesNotice: useDismissibleNotice(`ukTies:${overview?.unansweredUkRule?.firstDate}`),
  };
}
