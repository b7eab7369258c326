import { MINUTE_MS } from "@bideworth/domain/calendar";
import {
  assertCountryCode,
  assertRecordablePeriod,
  buildDayReport,
  getReportFileName,
  getReportPeriod,
} from "@bideworth/domain/residency";
import { renderDayReportCsv } from "../../reports/dayReportCsv.js";
import { findUser } from "../../repositories/auth/userRepository.js";
import { listDayDocuments } from "../../repositories/residency/dayDocumentRepository.js";
import { listDayNotes, listDayRevisions } from "../../repositories/residency/dayRepository.js";
import { runInWorker } from "../../utils/workerPool.js";
import { getResidency } from "./residencyService.js";

// Text layout and font subsetting would block other requests.
async function renderPdfInWorker(report) {
  const bytes = await runInWorker({
    moduleUrl: new URL("../../reports/dayReportPdf.js", import.meta.url),
    exportName: "renderDayReportPdf",
    input: report,
    timeoutMs: MINUTE_MS,
  });
  return Buffer.from(bytes);
}

const FORMATS = {
  pdf: { mimeType: "application/pdf", renderReport: renderPdfInWorker },
  csv: { mimeType: "text/csv; charset=utf-8", renderReport: renderDayReportCsv },
};

/** Returns `{ name, mimeType, bytes }`. A member can export their own days on any plan. */
export async function createDayReportFile(
  dependencies,
  { userId, countryCode, startYear, format, today },
) {
  const { database } = dependencies;
  assertCountryCode(countryCode);
  const residency = await getResidency(dependencies, { userId });
  const period = getReportPeriod({ countryCode, limits: residency.limits, startYear });
  assertRecordablePeriod(period, today);

  const [{ displayName, email }, revisions, notes, documents] = await Promise.all([
    findUser(database, userId),
    listDayRevisions(database, { userId, ...period }),
    listDayNotes(database, { userId, ...period }),
    listDayDocuments(database, { userId, ...period }),
  ]);
  const report = buildDayReport({
    ...residency,
    countryCode,
    startYear,
    revisions,
    notes,
    documents,
    today,
  });
  const { mimeType, renderReport } = FORMATS[format];
  return {
    name: getReportFileName({ countryCode, period, format }),
    mimeType,
    bytes: await renderReport({ ...report, member: { displayName, email } }),
  };
}
