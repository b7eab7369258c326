// The wording that the PDF and the CSV share.
import { getDayDifference, getUtcDate } from "@bideworth/domain/calendar";
import { getCountryName } from "@bideworth/domain/countries";

export const SOURCE_LABELS = {
  manual: "Entered by hand",
  location: "Phone location",
  photo: "Photo",
};
export const EXEMPTION_LABELS = {
  transit: "Transit",
  exceptional: "Exceptional circumstances",
  visa_status: "Visa status",
};

const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" });

export function formatDate(date) {
  return DATE_FORMAT.format(new Date(date));
}

export function formatDateRange({ firstDate, lastDate }) {
  return DATE_FORMAT.formatRange(new Date(firstDate), new Date(lastDate));
}

export function formatBoolean(value) {
  return value ? "Yes" : "No";
}

export function describeCountries(countryCodes) {
  if (countryCodes === null) return "No record";
  return countryCodes.map(getCountryName).join(" → ") || "At sea or in the air";
}

/** A UTC date can be one day after the local date at the same instant. */
export function describeRecordedDate({ date, recordedDate }) {
  if (!recordedDate) return "";
  return getDayDifference(date, recordedDate) <= 1 ? "Within a day" : formatDate(recordedDate);
}

function describeRecord(countryCodes, source, exemption) {
  const details = [SOURCE_LABELS[source], EXEMPTION_LABELS[exemption]].filter(Boolean).join(", ");
  const countries = describeCountries(countryCodes);
  return details ? `${countries} (${details.toLowerCase()})` : countries;
}

export function describeEdit(revision) {
  return {
    editedDate: getUtcDate(revision.createdAt),
    before: describeRecord(revision.oldCountryCodes, revision.oldSource, revision.oldExemption),
    after: describeRecord(revision.newCountryCodes, revision.newSource, revision.newExemption),
  };
}
