import { getDayDifference } from "../calendar/index.js";
import { isObserved, isUpcomingPlan } from "./dayRecords.js";

/**
 * Groups ascending dayRecords into runs of consecutive days in countryCode, oldest first. Planned
 * days form their own stays. stay: `{ firstDate, lastDate, dayCount, isPlanned, sources }`.
 */
export function listStays({ dayRecords, countryCode, today }) {
  const stays = [];
  for (const record of dayRecords) {
    const isPlanned = isUpcomingPlan(record, today);
    if (!record.countryCodes.includes(countryCode) || !(isPlanned || isObserved(record))) continue;

    const stay = stays.at(-1);
    if (stay?.isPlanned === isPlanned && getDayDifference(stay.lastDate, record.date) === 1) {
      stay.lastDate = record.date;
      stay.dayCount += 1;
      if (!stay.sources.includes(record.source)) stay.sources.push(record.source);
    } else {
      stays.push({
        firstDate: record.date,
        lastDate: record.date,
        dayCount: 1,
        isPlanned,
        sources: [record.source],
      });
    }
  }
  return stays;
}

/**
 * Returns how a date appears in countryCode's month grid: "present", "travel", "elsewhere",
 * "planned", "unassigned" or "empty".
 */
export function classifyDay({ date, dayRecord, countryCode, trackingStartDate, today }) {
  const includesCountry = dayRecord?.countryCodes.includes(countryCode);
  if (isObserved(dayRecord)) {
    if (!includesCountry) return "elsewhere";
    return dayRecord.countryCodes.length > 1 ? "travel" : "present";
  }
  if (date >= today) return includesCountry ? "planned" : "empty";
  return date >= trackingStartDate ? "unassigned" : "empty";
}
