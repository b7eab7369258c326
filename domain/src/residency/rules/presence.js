// presence: { records, recordsByCountry }. Each list has one record per date, in ascending order.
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

/** Returns the presence of the observed days, and `projected`, which adds the upcoming plans. */
export function indexPresence({ dayRecords, today }) {
  const records = sortRecords(dayRecords).filter(
    (record) => record.source !== "planned" || record.date >= today,
  );
  const observedRecords = records.filter(isObserved);
  const observed = indexByCountry(observedRecords);
  const hasPlans = records.length > observedRecords.length;
  return { observed, projected: hasPlans ? indexByCountry(records) : observed };
}

/** Returns the records that include any of countryCodes. */
export function selectRecords({ recordsByCountry }, countryCodes) {
  const recordLists = countryCodes.map((code) => recordsByCountry[code]).filter(Boolean);
  return recordLists.length === 1 ? recordLists[0] : sortRecords(recordLists.flat());
}

export function listRecordDates(records) {
  return records.map((record) => record.date);
}
