// presence: { records, recordsByCountry }. Each list has one record per date, in ascending order.
import { addDays } from "../../calendar/index.js";
import { indexByDate, isObserved } from "../dayRecords.js";

/** Returns records in ascending order, with the last record of each date. */
export function sortRecords(records) {
  const isSorted = records.every(
    (record, index) => index === 0 || records[index - 1].date < record.date,
  );
  if (isSorted) return records;
  return [...indexByDate(records).values()].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
}

function indexByCountry(records) {
  const recordsByCountry = {};
  for (const record of records) {
    for (const countryCode of record.countryCodes) {
      const countryRecords = (recordsByCountry[countryCode] ??= []);
      if (countryRecords.at(-1) !== record) countryRecords.push(record);
    }
  }
  return { records, recordsByCountry };
}

/** Sets isDeparture on the last day of each planned stay that names no next country. */
function markPlannedDepartures(records) {
  return records.map((record, index) => {
    if (isObserved(record) || record.countryCodes.length !== 1) return record;
    const nextRecord = records[index + 1];
    const isStayContinued =
      nextRecord?.date === addDays(record.date, 1) &&
      nextRecord.countryCodes.includes(record.countryCodes[0]);
    return isStayContinued ? record : { ...record, isDeparture: true };
  });
}

/** Returns the country in which the record's day ends, or undefined when it names none. */
export function getMidnightCountryCode(record) {
  return record.isDeparture ? undefined : record.countryCodes.at(-1);
}

/** Returns the presence of the observed days, and `projected`, which adds the upcoming plans. */
export function indexPresence({ dayRecords, today }) {
  const records = sortRecords(dayRecords).filter(
    (record) => record.source !== "planned" || record.date >= today,
  );
  const observedRecords = records.filter(isObserved);
  const observed = indexByCountry(observedRecords);
  const hasPlans = records.length > observedRecords.length;
  return {
    observed,
    projected: hasPlans ? indexByCountry(markPlannedDepartures(records)) : observed,
  };
}

/** Returns the records that include any of countryCodes. */
export function selectRecords({ recordsByCountry }, countryCodes) {
  const recordLists = countryCodes.map((code) => recordsByCountry[code]).filter(Boolean);
  return recordLists.length === 1 ? recordLists[0] : sortRecords(recordLists.flat());
}

export function listRecordDates(records) {
  return records.map((record) => record.date);
}
