import { getCountryPhrase, getTestName } from "@bideworth/domain/residency";
import Papa from "papaparse";
import {
  describeCountries,
  describeEdit,
  EXEMPTION_LABELS,
  formatBoolean,
  SOURCE_LABELS,
} from "./dayReportText.js";

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function getStayNumber(stays, date) {
  const stayIndex = stays.findIndex((stay) => date >= stay.firstDate && date <= stay.lastDate);
  return stayIndex === -1 ? "" : stayIndex + 1;
}

function describeEdits(edits, date) {
  return edits
    .filter((edit) => edit.date === date)
    .map(describeEdit)
    .map(({ editedDate, before, after }) => `${editedDate}: from ${before} to ${after}`)
    .join("; ");
}

/** Returns a buildDayReport result as one row per date. */
export function renderDayReportCsv({ countryCode, days, stays, edits }) {
  const testName = getTestName(countryCode);
  const gettersByColumn = {
    Date: (day) => day.date,
    Countries: (day) => describeCountries(day.countryCodes),
    [`In ${getCountryPhrase(countryCode)}`]: (day) => formatBoolean(day.isPresent),
    Stay: (day) => getStayNumber(stays, day.date),
    ...(testName && {
      [`Counts under the ${testName}`]: (day) => formatBoolean(day.isCounted),
      [`${testName} count`]: (day) => day.testDayCount,
    }),
    Source: (day) => SOURCE_LABELS[day.source],
    "Recorded (UTC)": (day) => day.recordedDate,
    "Exemption claimed": (day) => EXEMPTION_LABELS[day.exemption],
    Note: (day) => day.note,
    Document: (day) => day.documentName,
    "Later edits": (day) => describeEdits(edits, day.date),
  };
  const data = days.map((day) => Object.values(gettersByColumn).map((getValue) => getValue(day)));
  const text = Papa.unparse(
    { fields: Object.keys(gettersByColumn), data },
    { escapeFormulae: FORMULA_PATTERN },
  );
  return Buffer.from(BYTE_ORDER_MARK + text);
}
