import { buffer } from "node:stream/consumers";
import {
  explainResidencyRule,
  formatYearPeriod,
  getCountryPhrase,
  getTestName,
  UK_LOWEST_MAX_DAYS,
} from "@bideworth/domain/residency";
import {
  createDayTable,
  createEditTable,
  createGapTable,
  createStayTable,
  createTestTable,
} from "./dayReportTables.js";
import { formatDate, formatDateRange } from "./dayReportText.js";
import {
  createDocument,
  drawFigures,
  drawFooters,
  drawHeading,
  drawTable,
  drawText,
} from "./pdfLayout.js";

const TIE_LABELS = {
  hasFamilyTie: "family",
  hasAccommodationTie: "accommodation",
  hasWorkTie: "work",
  hasNinetyDayTie: "90-day",
  hasCountryTie: "country",
};

const TABLE_SECTIONS = [
  { heading: "Stays", createTable: createStayTable, emptyText: "No stay is recorded." },
  { heading: "Days with no record", createTable: createGapTable, emptyText: "None." },
  {
    heading: "Later edits",
    createTable: createEditTable,
    emptyText: "No day was changed after it was recorded.",
  },
  {
    heading: "Every day and its source",
    createTable: createDayTable,
    emptyText: "This period has not started.",
  },
];

function listFigures({ countryCode, presentDayCount, results, gaps }) {
  const testFigures = results.slice(0, 1).map(({ dayCount }) => ({
    value: dayCount,
    label: `Count under the ${getTestName(countryCode)}`,
  }));
  return [
    { value: presentDayCount, label: "Days present, in whole or in part" },
    ...testFigures,
    { value: gaps.flatMap((gap) => gap.days).length, label: "Days with no record" },
  ];
}

function describeUkStatus(ukStatus) {
  if (!ukStatus) {
    return `No UK ties were given for this tax year. With ties, the test can be met at as few as ${UK_LOWEST_MAX_DAYS + 1} days.`;
  }
  const ties = ukStatus.tieNames.map((name) => TIE_LABELS[name]).join(", ") || "none";
  const yearCount = ukStatus.wasResidentInPriorThreeYears ? "at least one" : "none";
  return `UK ties: ${ties}. Stated to have been UK resident in ${yearCount} of the three previous tax years.`;
}

function drawTestSection(document, report, explanation) {
  drawHeading(document, `The ${explanation.testName}`);
  drawText(document, `${explanation.test} ${explanation.day}`);
  if (report.countryCode === "GB") drawText(document, describeUkStatus(report.ukStatus));
  drawTable(document, createTestTable(report));
}

function drawBasisSection(document, explanation) {
  drawHeading(document, "About this report");
  const paragraphs = [
    "Dates are local to each place. Countries are in travel order. Planned days are left out. Recording and edit dates come from the server’s clock, in UTC.",
    ...explanation.notes,
    explanation.evidenceText,
    explanation.disclaimer,
  ];
  for (const paragraph of paragraphs.filter(Boolean)) drawText(document, paragraph, "detail");
  for (const { title, url } of explanation.sources) {
    drawText(document, `Source: ${title}, ${url}`, "detail", { link: url });
  }
}

/** Resolves with the PDF bytes of a buildDayReport result that also has `member`. */
export function renderDayReportPdf(report) {
  const { countryCode, period, member, today } = report;
  const explanation = explainResidencyRule(countryCode);
  const title = `Days in ${getCountryPhrase(countryCode)}, ${formatYearPeriod(period)}`;
  const document = createDocument(title);

  drawText(document, "Bideworth day report", "brand");
  drawText(document, title, "title");
  if (member.displayName) drawText(document, member.displayName);
  drawText(document, member.email);
  drawText(document, `${formatDateRange(period)} · Prepared on ${formatDate(today)}`, "detail");
  drawFigures(document, listFigures(report));
  if (report.results.length > 0) drawTestSection(document, report, explanation);

  for (const { heading, createTable, emptyText } of TABLE_SECTIONS) {
    const table = createTable(report);
    drawHeading(document, heading);
    if (table.rows.length > 0) drawTable(document, table);
    else drawText(document, emptyText);
  }
  drawBasisSection(document, explanation);
  drawFooters(document, `${title} · Not tax advice`);

  document.end();
  return buffer(document);
}
