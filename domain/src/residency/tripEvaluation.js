import { addDays, listDates } from "../calendar/index.js";
import { applyDayWrites } from "./dayRecords.js";
import { getLimit, getStartYear, getYearPeriod } from "./limits.js";
import { summarizeCountry } from "./residencySummary.js";
import { COUNTRY_RULES, getTaxCountryCode, listLimitCodes } from "./rules/countryRules.js";
import { evaluateRule, getFirstMetDate } from "./rules/evaluateRule.js";
import { indexPresence, listRecordDates, selectRecords } from "./rules/presence.js";
import {
  countSchengenDays,
  findOverstayDate,
  isInSchengen,
  listSchengenDates,
} from "./rules/schengen.js";
import { evaluateFixedYear } from "./rules/taxYearTests.js";
import { evaluateMemberRule } from "./ruleSummary.js";
import { planTrip, planTripRemoval } from "./trips.js";

const STRICTEST_UK_STATUS = { wasResidentInPriorThreeYears: true, tieCount: 4 };

// Each list…Dates function returns, per year from sinceDate to the last record, the first date
// over its limit or null. context: residency, plus `presence` and `sinceDate`.

function listYearPeriods(yearStart, { presence, sinceDate }) {
  const firstYear = getStartYear(yearStart, sinceDate);
  const lastYear = getStartYear(yearStart, presence.records.at(-1)?.date ?? sinceDate);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) =>
    getYearPeriod(yearStart, firstYear + index),
  );
}

function listLimitDates(countryCode, context) {
  const { maxDays, yearStart } = getLimit(context.limits, countryCode);
  const dates = listRecordDates(selectRecords(context.presence, listLimitCodes(countryCode)));
  return listYearPeriods(yearStart, context).map(
    (taxYear) =>
      evaluateFixedYear({ trigger: maxDays + 1 }, { dates, taxYear, asOfDate: taxYear.lastDate })
        .firstMetDate,
  );
}

function listRuleDates(countryCode, context) {
  const rule = COUNTRY_RULES[countryCode];
  const getMetDate = (asOfDate) =>
    getFirstMetDate(evaluateMemberRule(rule, { ...context, asOfDate }).results);
  return listYearPeriods(rule.yearStart, context).map(({ lastDate }) => {
    const metDate = getMetDate(lastDate);
    // A UK tie that arises later backdates metDate, but the excess is avoidable until it arises.
    return metDate && listDates(metDate, lastDate).find(getMetDate);
  });
}

function listUnknownTiesDates(countryCode, context) {
  const rule = COUNTRY_RULES[countryCode];
  const records = selectRecords(context.presence, [countryCode]);
  return listYearPeriods(rule.yearStart, context).map(({ lastDate: asOfDate }) =>
    evaluateMemberRule(rule, { ...context, asOfDate }).isLimitUnknown
      ? getFirstMetDate(evaluateRule(rule, { records, asOfDate, ukStatus: STRICTEST_UK_STATUS }))
      : null,
  );
}

function listOverstayDates(_countryCode, { presence, sinceDate }) {
  return [findOverstayDate(listSchengenDates(presence.records, sinceDate), sinceDate)];
}

const DATE_LISTERS_BY_KIND = {
  limit: listLimitDates,
  rule: listRuleDates,
  unknownTies: listUnknownTiesDates,
  schengen: listOverstayDates,
};

/** Returns a `{ kind, countryCode }` for each limit and test that days in countryCode count toward. */
function listTaxChecks(countryCode, limits) {
  return [...new Set([countryCode, getTaxCountryCode(countryCode)])]
    .filter((code) => !getLimit(limits, code).isTarget)
    .flatMap((code) =>
      [
        listLimitCodes(code).includes(countryCode) && "limit",
        COUNTRY_RULES[code] && "rule",
        code === "GB" && "unknownTies",
      ]
        .filter(Boolean)
        .map((kind) => ({ kind, countryCode: code })),
    );
}

function locateExcess(date, { trip, existingDates }) {
  if (date > trip.firstDate) return { date, timing: date > trip.lastDate ? "after" : "during" };
  const isOverWithoutTrip = existingDates.some((existingDate) => existingDate <= trip.firstDate);
  // A return adds the absence before it to a continuous stay, so a trip can cause an earlier date.
  return isOverWithoutTrip
    ? { date, timing: "before" }
    : { date: trip.firstDate, timing: "during" };
}

function findExcess({ kind, countryCode }, { trip, withTrip, withoutTrip }) {
  const listExcessDates = DATE_LISTERS_BY_KIND[kind];
  const existingDates = listExcessDates(countryCode, withoutTrip).filter(Boolean);
  // A later excess that the trip does not move is not its effect.
  const excessDate = listExcessDates(countryCode, withTrip)
    .filter(Boolean)
    .find((date) => date <= trip.lastDate || !existingDates.includes(date));
  if (!excessDate) return null;
  return { kind, countryCode, ...locateExcess(excessDate, { trip, existingDates }) };
}

function isSchengenTrip(trip, { isSchengenShown }) {
  return Boolean(isSchengenShown) && isInSchengen(trip.countryCode, trip.lastDate);
}

/** Returns the contexts `withTrip` and `withoutTrip`. Neither has the stay that trip replaces. */
function projectTrip(trip, residency) {
  const createContext = (dayWrites) => {
    const { dayRecords } = applyDayWrites({ ...residency, dayWrites });
    const presence = indexPresence({ ...residency, dayRecords }).projected;
    return { ...residency, presence, sinceDate: trip.firstDate };
  };
  const { replacedStay } = trip;
  return {
    withTrip: createContext(planTrip({ ...residency, trip }).dayWrites),
    withoutTrip: createContext(
      replacedStay ? planTripRemoval({ ...residency, trip: replacedStay }) : [],
    ),
  };
}

function listExcesses(trip, residency) {
  const contexts = projectTrip(trip, residency);
  const findTripExcess = (check) => findExcess(check, { trip, ...contexts });
  const taxExcesses = listTaxChecks(trip.countryCode, residency.limits)
    .map(findTripExcess)
    .filter(Boolean)
    // A test that is passed on the same date as the limit adds nothing.
    .filter((excess, index, excesses) => excess.date !== excesses[index - 1]?.date);
  const schengenExcess =
    isSchengenTrip(trip, residency) &&
    findTripExcess({ kind: "schengen", countryCode: trip.countryCode });
  return [...taxExcesses, schengenExcess]
    .filter(Boolean)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns the latest lastDate that avoids an excess, or null when leaving earlier cannot. */
function getLeaveByDate({ date, timing }, { trip, residency }) {
  if (timing !== "during" || date <= trip.firstDate || date <= residency.today) return null;
  // Where only midnights count, leaving on the date of the excess avoids it.
  const isOverOnDeparture = listExcesses({ ...trip, lastDate: date }, residency).some(
    (excess) => excess.kind !== "unknownTies" && excess.date <= date,
  );
  return isOverOnDeparture ? addDays(date, -1) : date;
}

/** Returns the country's summary as it would be on the trip's last day if every plan were kept. */
function summarizeLastDay(trip, { presence, ...residency }) {
  const today = trip.lastDate > residency.today ? trip.lastDate : residency.today;
  const dayRecords = presence.records.map((record) =>
    record.source === "planned" && record.date <= today ? { ...record, source: "manual" } : record,
  );
  return summarizeCountry({
    ...residency,
    dayRecords,
    today,
    countryCode: getTaxCountryCode(trip.countryCode),
  });
}

/**
 * Returns what saving `trip` would do. Throws an AppError for an invalid trip.
 * excesses: `[{ kind, countryCode, date, timing, leaveByDate }]`, earliest first. `date` is the first
 * day over, and `timing` says whether it is "before", "during" or "after" the trip.
 * summary and schengenDayCount (null where it does not apply) are as of the trip's last day.
 */
export function evaluateTrip({ trip, ...residency }) {
  const { withTrip } = projectTrip(trip, residency);
  return {
    excesses: listExcesses(trip, residency).map((excess) => ({
      ...excess,
      leaveByDate: getLeaveByDate(excess, { trip, residency }),
    })),
    summary: summarizeLastDay(trip, withTrip),
    schengenDayCount: isSchengenTrip(trip, residency)
      ? countSchengenDays(
          listSchengenDates(withTrip.presence.records, trip.lastDate),
          trip.lastDate,
        )
      : null,
  };
}
