import { addDays, clampDate, getDayDifference, listDates } from "@bideworth/domain/calendar";
import {
  classifyDay,
  indexByDate,
  listStays,
  planTripRemoval,
  summarizeCountry,
} from "@bideworth/domain/residency";
import { useMemo, useState } from "react";
import { enqueueDayWrites } from "../../sync/dayQueue";
import { getMonthStart } from "../../utils/dates";
import useAction from "../useAction";
import useResidencyData from "./useResidencyData";

function countStayDays({ firstDate, lastDate }, period) {
  return getDayDifference(clampDate(firstDate, period), clampDate(lastDate, period)) + 1;
}

function buildDetail(residency, { countryCode, year }) {
  const summary = summarizeCountry({ ...residency, countryCode, year });
  const stays = listStays({ ...residency, countryCode })
    .filter((stay) => stay.lastDate >= summary.firstDate && stay.firstDate <= summary.lastDate)
    .map((stay) => ({ ...stay, periodDayCount: countStayDays(stay, summary) }))
    .reverse();
  const initialDate = clampDate(residency.today, summary);
  return { summary, stays, initialDate, recordsByDate: indexByDate(residency.dayRecords) };
}

function buildMonth(residency, { summary, recordsByDate, initialDate }, monthOffset) {
  const firstDate = getMonthStart(initialDate, monthOffset);
  const lastDate = addDays(getMonthStart(firstDate, 1), -1);
  const days = listDates(firstDate, lastDate).map((date) => {
    const dayRecord = recordsByDate.get(date);
    return {
      date,
      dayRecord,
      kind: classifyDay({ ...residency, date, dayRecord, countryCode: summary.countryCode }),
      isToday: date === residency.today,
    };
  });
  return { days, hasPrevious: firstDate > summary.firstDate, hasNext: lastDate < summary.lastDate };
}

export default function useCountryDetail({ countryCode, year }) {
  const { data: residency, ...resource } = useResidencyData();
  const [monthOffset, setMonthOffset] = useState(0);
  const detail = useMemo(
    () => residency && buildDetail(residency, { countryCode, year }),
    [residency, countryCode, year],
  );
  const month = useMemo(
    () => detail && buildMonth(residency, detail, monthOffset),
    [residency, detail, monthOffset],
  );
  const removeAction = useAction((stay) =>
    enqueueDayWrites(
      planTripRemoval({ trip: { ...stay, countryCode }, dayRecords: residency.dayRecords }),
    ),
  );

  return {
    resource: {
      ...resource,
      data: detail && { ...detail, month },
    },
    shiftMonth: (monthCount) => setMonthOffset(monthOffset + monthCount),
    removeStay: removeAction.runAction,
  };
}
