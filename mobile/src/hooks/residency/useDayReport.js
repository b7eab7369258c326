import { getYear } from "@bideworth/domain/calendar";
import {
  getLimitPeriod,
  getReportFileName,
  getReportYearStart,
  MAX_YEARS_BACK,
  previewDayReport,
} from "@bideworth/domain/residency";
import { useMemo, useState } from "react";
import { shareRemoteFile } from "../../services/fileTransferService";
import { getDayReportPath } from "../../services/residencyService";
import { useDayQueueStore } from "../../sync/dayQueue";
import { getToday } from "../../utils/dates";
import useAction from "../useAction";
import useResidencyData from "./useResidencyData";

function buildPreview(residency, { countryCode, year }) {
  const yearStart = getReportYearStart({ ...residency, countryCode });
  const period = getLimitPeriod({ yearStart, year, today: residency.today });
  const startYear = getYear(period.firstDate);
  const getFile = (format) => ({
    path: getDayReportPath({ countryCode, startYear, format }),
    fileName: getReportFileName({ countryCode, period, format }),
  });
  return {
    ...previewDayReport({ ...residency, countryCode, startYear }),
    pdfFile: getFile("pdf"),
    csvFile: getFile("csv"),
  };
}

export default function useDayReport({ countryCode, year: initialYear }) {
  const resource = useResidencyData();
  const currentYear = getYear(getToday());
  const [year, setYear] = useState(Math.min(initialYear ?? currentYear, currentYear));
  const preview = useMemo(
    () => resource.data && buildPreview(resource.data, { countryCode, year }),
    [resource.data, countryCode, year],
  );
  const shareFile = ({ path, fileName }) => shareRemoteFile(path, fileName);

  return {
    resource: { ...resource, data: preview },
    shiftYear: (yearCount) => setYear(year + yearCount),
    hasPreviousYear: year > currentYear - MAX_YEARS_BACK,
    hasNextYear: year < currentYear,
    // The server writes the report, so it lacks the edits that are still queued.
    hasUnsentDays: useDayQueueStore((state) => state.items.length > 0),
    sharePdfAction: useAction(() => shareFile(preview.pdfFile)),
    shareCsvAction: useAction(() => shareFile(preview.csvFile)),
  };
}
