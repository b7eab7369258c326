import { isObserved } from "./dayRecords.js";
import { listLimitCodes } from "./rules/countryRules.js";
import { indexPresence, selectRecords } from "./rules/presence.js";

/** Counts a country's days from firstDate to lastDate inclusive, as its limit counts them. */
export function countDaysInPeriod({ countryCode, firstDate, lastDate, dayRecords, today }) {
  const countryCodes = listLimitCodes(countryCode);
  const { projected } = indexPresence({ dayRecords, today });
  const records = selectRecords(projected, countryCodes).filter(
    ({ date }) => date >= firstDate && date <= lastDate,
  );
  const observedRecords = records.filter(isObserved);
  const midnightRecords = observedRecords.filter((record) =>
    countryCodes.includes(record.countryCodes.at(-1)),
  );
  return {
    countryCode,
    dayCount: observedRecords.length,
    midnightCount: midnightRecords.length,
    plannedDayCount: records.length - observedRecords.length,
  };
}
