import { addDays, clampDate, getUtcDate, listDates } from "../calendar/index.js";
import { getCountryName } from "../countries/index.js";
import { indexByDate } from "./dayRecords.js";
import { formatYearPeriod, getLimit, getYearPeriod } from "./limits.js";
import { listCountedDates } from "./rules/countedDates.js";
import { COUNTRY_RULES, listTaxAreaCodes } from "./rules/countryRules.js";
import { evaluateRule } from "./rules/evaluateRule.js";
import { indexPresence, listRecordDates, selectRecords } from "./rules/presence.js";
import { countDatesBetween, groupIntoRanges } from "./rules/sortedDates.js";
import { evaluateMemberRule } from "./ruleSummary.js";
import { countEmptyDates } from "./unassignedDays.js";

/** A report covers the country's tax year, or its limit's year where it has no rule. */
export function getReportYearStart({ countryCode, limits }) {
  return (COUNTRY_RULES[countryCode] ?? getLimit(limits, countryCode)).yearStart;
}

export function getReportPeriod({ countryCode, limits, startYear }) {
  return getYearPeriod(getReportYearStart({ countryCode, limits }), startYear);
}

/** Returns the period and the headline counts of the report that buildDayReport would give. */
export function previewDayReport({ countryCode, startYear, dayRecords, limits, today }) {
  const period = getReportPeriod({ countryCode, limits, startYear });
  const { observed } = indexPresence({ dayRecords, today });
  const dates = listRecordDates(selectRecords(observed, listTaxAreaCodes(countryCode)));
  const lastDate = today > period.lastDate ? period.lastDate : addDays(today, -1);
  return {
    period,
    presentDayCount: countDatesBetween(dates, period),
    gapDayCount: countEmptyDates({ dayRecords, firstDate: period.firstDate, lastDate }),
  };
}

export function getReportFileName({ countryCode, period, format }) {
  return `Days in ${getCountryName(countryCode)} ${formatYearPeriod(period).replace("–", "-")}.${format}`;
}

function isObservedSource(source) {
  return Boolean(source) && source !== "planned";
}

/** Returns true for a change to an observed day, other than tracking that adds to its own record. */
function isLaterEdit({ oldSource, newSource, oldExemption, newExemption }) {
  const isTrackingUpdate =
    oldSource === "location" && newSource === "location" && oldExemption === newExemption;
  return isObservedSource(oldSource) && !isTrackingUpdate;
}

/** Maps each date to the UTC date on which its current record was first observed. */
function indexRecordedDates(revisions) {
  return new Map(
    revisions
      .filter(
        ({ oldSource, newSource }) => !isObservedSource(oldSource) && isObservedSource(newSource),
      )
      .map(({ date, createdAt }) => [date, getUtcDate(createdAt)]),
  );
}

/** Returns the rule's results, and a function that gives one date's isCounted and testDayCount. */
function evaluateReportRule({ countryCode, records, period, ...inputs }) {
  const rule = COUNTRY_RULES[countryCode];
  if (!rule) return { results: [], getDayCounts: () => ({}) };
  const evaluation = evaluateMemberRule(rule, { ...inputs, sinceDate: period.firstDate });
  const { ukStatus } = evaluation;
  const countedDates = new Set(listCountedDates(rule, { records, taxYear: period, ukStatus }));
  return {
    ...evaluation,
    getDayCounts(date) {
      const [{ dayCount }] = evaluateRule(rule, {
        records,
        ukStatus,
        asOfDate: date,
        sinceDate: date,
      });
      return { isCounted: countedDates.has(date), testDayCount: dayCount };
    },
  };
}

/** Groups days into runs of consecutive dates: `{ firstDate, lastDate, days }`. */
function groupDays(days) {
  return groupIntoRanges(listRecordDates(days)).map((range) => ({
    ...range,
    days: days.filter(({ date }) => date >= range.firstDate && date <= range.lastDate),
  }));
}

/**
 * Returns one country's record for one tax year up to today. Planned days are left out, and so are
 * the notes and documents of days spent elsewhere.
 * A day's countryCodes are null when it has no record.
 */
export function buildDayReport({
  countryCode,
  startYear,
  revisions,
  notes,
  documents,
  ...residency
}) {
  const { limits, today } = residency;
  const period = getReportPeriod({ countryCode, limits, startYear });
  const asOfDate = clampDate(today, period);
  const presence = indexPresence(residency).observed;
  const records = selectRecords(presence, listTaxAreaCodes(countryCode));
  const { getDayCounts, ...evaluation } = evaluateReportRule({
    ...residency,
    countryCode,
    presence,
    records,
    period,
    asOfDate,
  });

  const recordsByDate = indexByDate(presence.records);
  const presentDates = new Set(listRecordDates(records));
  const [notesByDate, documentsByDate] = [notes, documents].map((entries) =>
    indexByDate(entries.filter(({ date }) => presentDates.has(date))),
  );
  const recordedDates = indexRecordedDates(revisions);
  const days = listDates(period.firstDate, asOfDate)
    .filter((date) => date < today || recordsByDate.has(date))
    .map((date) => ({
      date,
      countryCodes: null,
      ...recordsByDate.get(date),
      ...getDayCounts(date),
      isPresent: presentDates.has(date),
      note: notesByDate.get(date)?.note,
      documentName: documentsByDate.get(date)?.name,
      recordedDate: recordsByDate.has(date) ? recordedDates.get(date) : undefined,
    }));

  return {
    ...evaluation,
    countryCode,
    period,
    asOfDate,
    today,
    days,
    presentDayCount: days.filter((day) => day.isPresent).length,
    stays: groupDays(days.filter((day) => day.isPresent)),
    gaps: groupDays(days.filter((day) => day.countryCodes === null)),
    edits: revisions.filter(isLaterEdit),
  };
}
