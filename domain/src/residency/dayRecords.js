// dayRecord: { date, countryCodes, source, exemption }. countryCodes is in travel order; an empty
// list means at sea or in the air. A dayWrite is either { date, countryCodes, source }, where
// countryCodes null deletes the record, or { date, exemption }.
import { addDays } from "../calendar/index.js";

export const DAY_EXEMPTIONS = ["transit", "exceptional", "visa_status"];

/** Sources from lowest to highest rank. */
export const DAY_SOURCES = ["planned", "photo", "location", "manual"];

/** Collapses consecutive repeats, so that ES, ES, FR becomes ES, FR. */
export function collapseCountryCodes(countryCodes) {
  return countryCodes.filter((countryCode, index) => countryCode !== countryCodes[index - 1]);
}

/** Returns true when dayRecord exists and states where the user was, as opposed to a plan. */
export function isObserved(dayRecord) {
  return Boolean(dayRecord) && dayRecord.source !== "planned";
}

export function isUpcomingPlan(dayRecord, today) {
  return dayRecord?.source === "planned" && dayRecord.date >= today;
}

export function indexByDate(dayRecords) {
  return new Map(dayRecords.map((dayRecord) => [dayRecord.date, dayRecord]));
}

/** Returns each of countryCodes that otherCodes lacks, once. */
export function subtractCountryCodes(countryCodes, otherCodes) {
  return [...new Set(countryCodes)].filter((countryCode) => !otherCodes.includes(countryCode));
}

/** Returns trackedCodes, preceded by the recordedCodes that tracking did not see. */
export function mergeTrackedCodes(recordedCodes, trackedCodes) {
  return [...subtractCountryCodes(recordedCodes, trackedCodes), ...trackedCodes];
}

/** A write to a future date is a plan, but a fix or photo from further east can be dated tomorrow. */
function resolveSource({ date, source }, today) {
  if (date <= today) return source;
  return source !== "manual" && date === addDays(today, 1) ? source : "planned";
}

function resolveCountryCodes(existingRecord, { countryCodes, source }) {
  if (existingRecord?.source !== source) return countryCodes;
  // Photos only fill empty days, and a phone that starts tracking at noon has not seen the morning.
  if (source === "photo") return existingRecord.countryCodes;
  if (source === "location") return mergeTrackedCodes(existingRecord.countryCodes, countryCodes);
  return countryCodes;
}

function resolveCountryWrite(existingRecord, dayWrite) {
  const { date, source } = dayWrite;
  if (existingRecord && DAY_SOURCES.indexOf(source) < DAY_SOURCES.indexOf(existingRecord.source)) {
    return existingRecord;
  }
  if (dayWrite.countryCodes === null) return null;

  const countryCodes = collapseCountryCodes(resolveCountryCodes(existingRecord, dayWrite));
  if (
    existingRecord?.source === source &&
    existingRecord.countryCodes.join() === countryCodes.join()
  ) {
    return existingRecord;
  }
  const dayRecord = { ...existingRecord, date, countryCodes, source };
  // An exemption claimed for one country must not pass to the country that replaces it.
  const losesExemption =
    dayRecord.exemption &&
    subtractCountryCodes(existingRecord.countryCodes, countryCodes).length > 0;
  return losesExemption ? { ...dayRecord, exemption: null } : dayRecord;
}

function resolveExemptionWrite(existingRecord, { exemption }) {
  if (!existingRecord || (existingRecord.exemption ?? null) === exemption) return existingRecord;
  return { ...existingRecord, exemption };
}

/**
 * Returns the record that results from dayWrite: null for a deletion, or existingRecord itself when
 * the write is outranked or changes nothing.
 */
export function resolveDayWrite(existingRecord, dayWrite, today) {
  return dayWrite.countryCodes === undefined
    ? resolveExemptionWrite(existingRecord, dayWrite)
    : resolveCountryWrite(existingRecord, { ...dayWrite, source: resolveSource(dayWrite, today) });
}

/** Applies dayWrites in order. Returns the records by ascending date, and one revision per change. */
export function applyDayWrites({ dayRecords, dayWrites, today }) {
  const recordsByDate = indexByDate(dayRecords);
  const revisions = [];
  for (const dayWrite of dayWrites) {
    const oldRecord = recordsByDate.get(dayWrite.date) ?? null;
    const newRecord = resolveDayWrite(oldRecord, dayWrite, today);
    if (newRecord === oldRecord) continue;
    revisions.push({ date: dayWrite.date, oldRecord, newRecord });
    recordsByDate.set(dayWrite.date, newRecord);
  }
  const updatedRecords = [...recordsByDate.values()].filter(Boolean);
  return {
    dayRecords: updatedRecords.sort((first, second) => (first.date < second.date ? -1 : 1)),
    revisions,
  };
}
